import { QueryList } from "@core/components/layout/QueryList";
import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { EmptyState } from "@core/components/ui/EmptyState";
import { IconButton } from "@core/components/ui/IconButton";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { useNow } from "@core/lib/useNow";
import { ConversationRow } from "@core/messages/components/ConversationRow";
import { useConversations } from "@core/messages/hooks";
import { PushPrompt } from "@core/notifications/components/PushPrompt";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export default function ConversationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, items, unreadCounts } = useConversations();
  const now = useNow();
  const newConversationAction = {
    label: t("messages.newConversation"),
    icon: "create-outline",
    onPress: () => navigation.navigate("NewConversation"),
  };

  return (
    <Screen>
      <ScreenHeader title={t("messages.title")} trailing={<IconButton {...newConversationAction} />} />
      <QueryList
        query={query}
        items={items}
        renderItem={({ item }) => (
          <ConversationRow conversation={item} unreadCount={unreadCounts[item.other_user_id]} now={now} />
        )}
        ListHeaderComponent={items.length > 0 ? <PushPrompt topic="messages" style={styles.prompt} /> : null}
        skeleton={<ListSkeleton pictureSize={60} isPictureRound />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t("messages.emptyList.title")}
            message={t("messages.emptyList.message")}
            action={newConversationAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: 10 },
});

import { QueryList } from "@core/components/layout/QueryList";
import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { Card } from "@core/components/ui/Card";
import { EmptyState } from "@core/components/ui/EmptyState";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { useRelatedUsers } from "@core/friends/hooks";
import { ParticipantRow } from "@core/messages/components/ParticipantRow";
import { useListedProfile } from "@core/profiles/hooks";
import { useTranslation } from "react-i18next";

const AVATAR_SIZE = 44;

function FriendRow({ userId, onPress }) {
  return (
    <Card>
      <ParticipantRow participant={useListedProfile(userId)} avatarSize={AVATAR_SIZE} onPress={onPress} />
    </Card>
  );
}

export default function NewConversationScreen({ navigation }) {
  const { t } = useTranslation();
  const { query, items } = useRelatedUsers("friend_ids");
  return (
    <Screen>
      <ScreenHeader isModal title={t("messages.newConversation")} />
      <QueryList
        query={query}
        items={items}
        renderItem={({ item }) => (
          <FriendRow userId={item.id} onPress={() => navigation.replace("Chat", { userId: item.id })} />
        )}
        skeleton={<ListSkeleton pictureSize={AVATAR_SIZE} isPictureRound />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t("messages.noFriends.title")}
            message={t("messages.noFriends.message")}
            action={{ label: t("friends.find"), onPress: () => navigation.replace("Friends", { tab: "suggestions" }) }}
          />
        }
      />
    </Screen>
  );
}

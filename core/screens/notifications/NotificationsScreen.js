import { QueryList } from "@core/components/layout/QueryList";
import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { EmptyState } from "@core/components/ui/EmptyState";
import { IconButton } from "@core/components/ui/IconButton";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { formatPastDay } from "@core/i18n/format";
import { useNow } from "@core/lib/useNow";
import { NotificationRow } from "@core/notifications/components/NotificationRow";
import { PushPrompt } from "@core/notifications/components/PushPrompt";
import { useInbox } from "@core/notifications/hooks";
import { colors, sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const { query, items } = useInbox();

  function renderItem({ item }) {
    return (
      <>
        {item.isFirstOfDay && (
          <Text variant="overline" role="heading" color={colors.accent} style={styles.day}>
            {formatPastDay(item.created_at, now)}
          </Text>
        )}
        <NotificationRow notification={item} now={now} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("notifications.title")}
        trailing={
          <IconButton
            icon="options-outline"
            label={t("notifications.settings.open")}
            onPress={() => navigation.navigate("NotificationSettings")}
          />
        }
      />
      <QueryList
        query={query}
        items={items}
        renderItem={renderItem}
        ListHeaderComponent={items.length > 0 ? <PushPrompt topic="inbox" style={styles.prompt} /> : null}
        skeleton={<ListSkeleton rowCount={8} pictureSize={sizes.touchTarget} isPictureRound />}
        empty={
          <EmptyState
            icon="notifications"
            title={t("notifications.empty.title")}
            message={t("notifications.empty.message")}
            action={{
              label: t("notifications.empty.action"),
              onPress: () => navigation.popTo("Tabs", { screen: "Map" }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: spacing.md },
  day: { marginTop: spacing.xs, marginBottom: spacing.sm },
});

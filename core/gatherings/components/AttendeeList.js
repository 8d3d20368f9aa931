import { EmptyState } from "@core/components/ui/EmptyState";
import { Text } from "@core/components/ui/Text";
import { FriendRowActions } from "@core/friends/components/FriendRowActions";
import { UserList } from "@core/friends/components/UserList";
import { useFriendship } from "@core/friends/useFriendship";
import { useNow } from "@core/lib/useNow";
import { isGatheringActive } from "@pleins-phares/functions/domain/gatherings";
import { colors, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useGathering } from "../hooks";
import { useGatheringSharing } from "../useGatheringSharing";

function NoAttendees({ gatheringId, title }) {
  const { t } = useTranslation();
  const now = useNow();
  const { data: gathering } = useGathering(gatheringId);
  const { shareGathering } = useGatheringSharing(gathering);
  if (!gathering || !isGatheringActive(gathering, now)) {
    return <EmptyState icon="people" title={title} />;
  }
  return (
    <EmptyState
      icon="people"
      title={title}
      message={t("gatherings.attendance.emptyMessage")}
      action={{ label: t("common.share"), icon: "share-outline", onPress: shareGathering }}
    />
  );
}

// Here, the Accept and Decline buttons of a friend request would seem to apply to the attendance.
function AttendeeRowActions({ user }) {
  return useFriendship(user).status === "incoming" ? null : <FriendRowActions user={user} />;
}

/** A UserList of attendees, under the `hint` that says who can see it. */
export function AttendeeList({ gatheringId, hint, emptyTitle, ...listProps }) {
  return (
    <UserList
      RowActions={AttendeeRowActions}
      ListHeaderComponent={
        <Text variant="caption" color={colors.textSecondary} align="center" style={styles.hint}>
          {hint}
        </Text>
      }
      empty={<NoAttendees gatheringId={gatheringId} title={emptyTitle} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.md },
});

import { Avatar } from "@core/components/ui/Avatar";
import { Icon } from "@core/components/ui/Icon";
import { Row } from "@core/components/ui/Row";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { formatCount } from "@core/i18n/format";
import { useSession } from "@core/lib/session";
import { useListedProfile } from "@core/profiles/hooks";
import { useReaction } from "@core/reactions/hooks";
import { useNavigation } from "@react-navigation/native";
import { colors, sizes, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAttendingFriends } from "../../attendanceHooks";

const MAX_AVATAR_COUNT = 3;
const AVATAR_OVERLAP = 10;

function FriendAvatar({ userId }) {
  const user = useListedProfile(userId);
  return <Avatar user={user} size={34} style={styles.avatar} />;
}

/** "38 y vont, dont 3 amis". It opens every attendee for the organiser, and their friends for anyone else. */
export function AttendanceSummary({ gathering, isActive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { count } = useReaction("gathering_attendance", gathering);
  const { data: friends = [] } = useAttendingFriends(gathering.id, gathering.attendee_count > 0);
  const routeName = gathering.organiser_id === userId ? "Attendees" : "AttendingFriends";
  const countKey = isActive ? "gatherings.attendance.count" : "gatherings.attendance.closedCount";

  if (count === 0) {
    return null;
  }
  return (
    <Touchable onPress={() => navigation.push(routeName, { gatheringId: gathering.id })} style={styles.summary}>
      {friends.length > 0 ? (
        <Row gap={0} style={styles.avatars}>
          {friends.slice(0, MAX_AVATAR_COUNT).map(({ id }) => (
            <FriendAvatar key={id} userId={id} />
          ))}
        </Row>
      ) : (
        <Icon name="people" color={colors.accent} />
      )}
      <Text color={colors.textSecondary} style={styles.text}>
        <Text variant="strong">{t(countKey, { count, value: formatCount(count) })}</Text>
        {friends.length > 0 && t("gatherings.attendance.friendCount", { count: friends.length })}
      </Text>
      <Icon name="chevron-forward" size={20} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.md,
  },
  avatars: { paddingRight: AVATAR_OVERLAP },
  avatar: { marginRight: -AVATAR_OVERLAP, borderWidth: 2, borderColor: colors.background },
  text: { flex: 1 },
});

import { useSession } from "@core/lib/session";
import { useNow } from "@core/lib/useNow";
import { useReportAction } from "@core/moderation/useReportAction";
import { isGatheringActive } from "@pleins-phares/functions/domain/gatherings";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

/** Returns the action list of a gathering's "more" menu, which depends on whether the user organises it. */
export function useGatheringActions(gathering) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const isActive = isGatheringActive(gathering, useNow());
  const organiserId = gathering.organiser_id;
  const reportAction = useReportAction({ targetType: "gathering", targetId: gathering.id, ownerId: organiserId });

  function buildAction(labelKey, icon, routeName) {
    return { label: t(labelKey), icon, onPress: () => navigation.push(routeName, { gatheringId: gathering.id }) };
  }

  if (organiserId !== userId) {
    return [
      buildAction("gatherings.attendance.friendsTitle", "people-outline", "AttendingFriends"),
      // The gathering of a deleted account has no organiser.
      organiserId && reportAction,
    ];
  }
  return [
    isActive && buildAction("gatherings.editOrPostpone", "create-outline", "EditGathering"),
    isActive && buildAction("gatherings.announcements.post", "megaphone-outline", "PostAnnouncement"),
    buildAction("gatherings.attendance.showAll", "people-outline", "Attendees"),
    buildAction("gatherings.duplicate", "copy-outline", "DuplicateGathering"),
    isActive && {
      ...buildAction("gatherings.cancel.action", "close-circle-outline", "CancelGathering"),
      isDestructive: true,
    },
  ];
}

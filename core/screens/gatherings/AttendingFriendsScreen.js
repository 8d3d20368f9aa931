import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { useAttendingFriends } from "@core/gatherings/attendanceHooks";
import { AttendeeList } from "@core/gatherings/components/AttendeeList";
import { useTranslation } from "react-i18next";

export default function AttendingFriendsScreen({ route }) {
  const { t } = useTranslation();
  const { gatheringId } = route.params;
  const query = useAttendingFriends(gatheringId);
  return (
    <Screen>
      <ScreenHeader title={t("gatherings.attendance.friendsTitle")} />
      <AttendeeList
        gatheringId={gatheringId}
        query={query}
        hint={t("gatherings.attendance.friendsHint")}
        emptyTitle={t("gatherings.attendance.friendsEmptyTitle")}
      />
    </Screen>
  );
}

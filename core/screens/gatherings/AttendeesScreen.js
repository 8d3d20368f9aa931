import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { useAttendees } from "@core/gatherings/attendanceHooks";
import { AttendeeList } from "@core/gatherings/components/AttendeeList";
import { useTranslation } from "react-i18next";

export default function AttendeesScreen({ route }) {
  const { t } = useTranslation();
  const { gatheringId } = route.params;
  const { query, items } = useAttendees(gatheringId);
  return (
    <Screen>
      <ScreenHeader title={t("gatherings.attendance.title")} />
      <AttendeeList
        gatheringId={gatheringId}
        query={query}
        items={items}
        hint={t("gatherings.attendance.hint")}
        emptyTitle={t("gatherings.attendance.emptyTitle")}
      />
    </Screen>
  );
}

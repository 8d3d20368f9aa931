import { Button } from "@core/components/ui/Button";
import { playHaptic } from "@core/lib/haptics";
import { useReaction } from "@core/reactions/hooks";
import { useTranslation } from "react-i18next";

export function AttendanceButton({ gathering, style }) {
  const { t } = useTranslation();
  const { isActive, setIsActive } = useReaction("gathering_attendance", gathering);
  const appearance = isActive
    ? { variant: "secondary", icon: "checkmark-circle", label: t("gatherings.attendance.confirmed") }
    : { variant: "primary", label: t("gatherings.attendance.action") };

  function toggleAttendance() {
    playHaptic();
    setIsActive(!isActive);
  }

  return <Button role="checkbox" aria-checked={isActive} onPress={toggleAttendance} style={style} {...appearance} />;
}

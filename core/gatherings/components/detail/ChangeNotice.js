import { Notice } from "@core/components/ui/Notice";
import { formatDateTime } from "@core/i18n/format";
import { useTranslation } from "react-i18next";
import { formatRescheduleTitle } from "../../format";

/** Says that the start or the venue is not the one first published. */
export function ChangeNotice({ gathering }) {
  const { t } = useTranslation();
  const { original_starts_at: originalStartsAt, is_moved: isMoved, time_zone: timeZone } = gathering;
  const movedMessage = t("gatherings.changes.movedMessage");

  if (originalStartsAt) {
    const message = t("gatherings.changes.originalStart", { start: formatDateTime(originalStartsAt, { timeZone }) });
    return (
      <Notice
        icon="time-outline"
        title={formatRescheduleTitle(gathering)}
        message={isMoved ? `${message} ${movedMessage}` : message}
      />
    );
  }
  return isMoved ? (
    <Notice icon="location-outline" title={t("gatherings.changes.moved")} message={movedMessage} />
  ) : null;
}

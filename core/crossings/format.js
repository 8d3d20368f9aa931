import { i18n } from "@core/i18n";
import { formatTime } from "@core/i18n/format";

/** "Vers 9 h · Écully", followed by "· 3e fois" for a person crossed before. */
export function formatCrossing({ crossed_at, commune, occurrence_count = 1 }) {
  const parts = [i18n.t("crossings.approximateTime", { time: formatTime(crossed_at) }), commune];
  if (occurrence_count > 1) {
    parts.push(i18n.t("crossings.occurrence", { value: occurrence_count }));
  }
  return parts.join(" · ");
}

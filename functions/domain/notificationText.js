import { METROPOLITAN_TIME_ZONE } from "./areas.js";
import { formatDateTime } from "./dates.js";
import { getTimeZoneName } from "./timeZoneNames.js";

function formatStart({ starts_at, time_zone: timeZone }, language) {
  const start = formatDateTime(starts_at, { language, timeZone });
  return timeZone === METROPOLITAN_TIME_ZONE ? start : `${start} (${getTimeZoneName(timeZone, language)})`;
}

const TEMPLATES = {
  fr: {
    gathering_cancelled: (params) => ({
      title: `Annulé : ${params.title}`,
      body: `Prévu ${formatStart(params, "fr")}. ${params.reason}`,
    }),
  },
  en: {
    gathering_cancelled: (params) => ({
      title: `Cancelled: ${params.title}`,
      body: `Planned for ${formatStart(params, "en")}. ${params.reason}`,
    }),
  },
};

/** Returns the `{ title, body }` of a notification in `language`. */
export function buildNotificationText({ type, params }, language) {
  return TEMPLATES[language][type](params);
}

import { METROPOLITAN_TIME_ZONE } from "./areas.js";
import { formatDateTime } from "./dates.js";
import { ENGLISH_TEMPLATES } from "./notificationTemplatesEnglish.js";
import { FRENCH_TEMPLATES } from "./notificationTemplatesFrench.js";
import { getTimeZoneName } from "./timeZoneNames.js";

const TEMPLATES = { fr: FRENCH_TEMPLATES, en: ENGLISH_TEMPLATES };

function formatStart({ starts_at, time_zone: timeZone }, language) {
  const start = formatDateTime(starts_at, { language, timeZone });
  return timeZone === METROPOLITAN_TIME_ZONE ? start : `${start} (${getTimeZoneName(timeZone, language)})`;
}

/**
 * Returns the `{ title, body }` of a notification in `language`, for its push and for its row in the inbox.
 * A template receives `params`, the formatted `start` of a gathering, and the `otherActorCount` of a group of likes.
 */
export function buildNotificationText({ type, params, actor_ids: actorIds }, language) {
  const start = params.starts_at && formatStart(params, language);
  return TEMPLATES[language][type]({ ...params, start, otherActorCount: actorIds.length - 1 });
}

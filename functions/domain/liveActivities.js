// The app and the server can each start, update and end a phone's Live Activity, so they share these rules.
import { METROPOLITAN_TIME_ZONE } from "./areas.js";
import { formatDateTime, formatTime, toLocalDate } from "./dates.js";
import { HOUR_MS } from "./durations.js";
import { isGatheringActive } from "./gatherings.js";
import { PUSH_TIME_TO_LIVE_MS } from "./notifications.js";
import { getTimeZoneName } from "./timeZoneNames.js";
import { buildAppUrl } from "./widgets.js";

export const LIVE_ACTIVITY_LEAD_TIME_MS = 2 * HOUR_MS;
// iOS ends an activity at this age.
export const LIVE_ACTIVITY_MAX_AGE_MS = 8 * HOUR_MS;
export const LIVE_ACTIVITY_RENEWAL_AGE_MS = 7.5 * HOUR_MS;

const TEXTS = {
  fr: {
    start: "Début\u00a0:",
    end: "En cours · Fin\u00a0:",
    startsIn: "Début dans",
    endsIn: "Fin dans",
    ended: "Terminé",
    stopped: "Suivi du rasso terminé",
  },
  en: {
    start: "Starts:",
    end: "Happening now · Ends:",
    startsIn: "Starts in",
    endsIn: "Ends in",
    ended: "Ended",
    stopped: "Live updates have ended",
  },
};

export function isLiveActivityDue(gathering, now) {
  return isGatheringActive(gathering, now) && gathering.starts_at - now <= LIVE_ACTIVITY_LEAD_TIME_MS;
}

/** A phone shows one activity: of the due `gatherings`, the next to start, or else the last that started, or null. */
export function selectLiveGathering(gatherings, now) {
  const dueGatherings = gatherings
    .filter((gathering) => isLiveActivityDue(gathering, now))
    .sort((first, second) => first.starts_at - second.starts_at || (first.id < second.id ? -1 : 1));
  return dueGatherings.find((gathering) => gathering.starts_at > now) ?? dueGatherings.at(-1) ?? null;
}

function formatInstant(instant, { language, timeZone, now }) {
  const isToday = toLocalDate(instant, timeZone) === toLocalDate(now, timeZone);
  const text = isToday ? formatTime(instant, { language, timeZone }) : formatDateTime(instant, { language, timeZone });
  return timeZone === METROPOLITAN_TIME_ZONE ? text : `${text} (${getTimeZoneName(timeZone, language)})`;
}

/** Returns the content of the activity for `gathering`. `summary` replaces the countdown in a notification. */
export function buildLiveActivityProps(gathering, { language, now }) {
  const { id, title, starts_at, ends_at, time_zone: timeZone } = gathering;
  const { start, end, ...texts } = TEXTS[language];
  const isOngoing = starts_at <= now;
  const address = `${gathering.address}, ${gathering.commune}`;
  const time = formatInstant(isOngoing ? ends_at : starts_at, { language, timeZone, now });
  return {
    gatheringId: id,
    url: buildAppUrl(`gatherings/${id}`),
    title,
    address,
    summary: `${isOngoing ? end : start} ${time} · ${address}`,
    dueAt: starts_at - LIVE_ACTIVITY_LEAD_TIME_MS,
    startsAt: Number(starts_at),
    endsAt: Number(ends_at),
    isOngoing,
    texts,
  };
}

/** The instant at which iOS marks the activity stale, which moves its layout to the next phase without a push. */
export function getStaleAt({ isOngoing, startsAt, endsAt }) {
  return isOngoing ? endsAt : startsAt;
}

/** A phone that reconnects after the gathering has ended must receive only the "end" event. */
export function getEventTimeToLiveMs({ event, props, now }) {
  return event === "end" ? PUSH_TIME_TO_LIVE_MS : props.endsAt - now;
}

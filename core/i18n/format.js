// Formatters in the app's current language. Without a `timeZone` option they use the phone's.
import * as dates from "@pleins-phares/functions/domain/dates";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@pleins-phares/functions/domain/durations";
import { i18n } from "./index";

const MIN_GROUPED_NUMBER = 1000;
const MIN_ABBREVIATED_COUNT = 10_000;
const DAYS_PER_WEEK = 7;

export function formatDate(instant, options) {
  return dates.formatDate(instant, { language: i18n.language, ...options });
}

export function formatTime(instant, options) {
  return dates.formatTime(instant, { language: i18n.language, ...options });
}

export function formatDateTime(instant, options) {
  return dates.formatDateTime(instant, { language: i18n.language, ...options });
}

/** Returns how many calendar days `instant` is after `now` in `timeZone`; negative when it is before. */
export function countCalendarDays(instant, now, timeZone) {
  return (Date.parse(dates.toLocalDate(instant, timeZone)) - Date.parse(dates.toLocalDate(now, timeZone))) / DAY_MS;
}

/** Names a past day: "Aujourd’hui", "Hier", "Dimanche", then "Dimanche 4 avril". */
export function formatPastDay(instant, now) {
  const elapsedDayCount = -countCalendarDays(instant, now);
  if (elapsedDayCount <= 1) {
    return i18n.t(elapsedDayCount === 1 ? "time.yesterday" : "time.today");
  }
  return capitalizeText(formatDate(instant, { style: elapsedDayCount < DAYS_PER_WEEK ? "weekday" : "long" }));
}

/** "À l’instant", "Il y a 4 min", "Il y a 2 h", "Il y a 3 j", then "4 avr.". */
export function formatElapsedTime(instant, now) {
  const elapsedMs = now - instant;
  if (elapsedMs < MINUTE_MS) {
    return i18n.t("time.justNow");
  }
  if (elapsedMs < HOUR_MS) {
    return i18n.t("time.minutesAgo", { value: Math.floor(elapsedMs / MINUTE_MS) });
  }
  if (elapsedMs < DAY_MS) {
    return i18n.t("time.hoursAgo", { value: Math.floor(elapsedMs / HOUR_MS) });
  }
  if (elapsedMs < DAYS_PER_WEEK * DAY_MS) {
    return i18n.t("time.daysAgo", { value: Math.floor(elapsedMs / DAY_MS) });
  }
  return formatDate(instant, { style: "dayMonth" });
}

/** "15 000" or "7,8". Barlow has no narrow no-break space, so the regular one separates thousands. */
export function formatNumber(value) {
  // Lists are full of small counts, for which Intl is slow and changes nothing.
  if (Number.isInteger(value) && Math.abs(value) < MIN_GROUPED_NUMBER) {
    return String(value);
  }
  return i18n.t("common.number", { value }).replaceAll("\u202f", "\u00a0");
}

/** "9 999", then "12,3 k". */
export function formatCount(count) {
  return count < MIN_ABBREVIATED_COUNT ? formatNumber(count) : `${formatNumber(Math.floor(count / 100) / 10)}\u00a0k`;
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

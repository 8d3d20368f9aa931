// A gathering's times are shown in the time zone of its département, named when the phone's clock differs.
import { i18n } from "@core/i18n";
import {
  capitalizeText,
  countCalendarDays,
  formatDate,
  formatDateTime,
  formatNumber,
  formatTime,
} from "@core/i18n/format";
import { getTimeZone } from "@pleins-phares/functions/domain/areas";
import { toLocalDateTime } from "@pleins-phares/functions/domain/dates";
import { computeDistanceKm } from "@pleins-phares/functions/domain/geometry";
import { getWeekdayOrdinal } from "@pleins-phares/functions/domain/recurrence";
import { getTimeZoneName } from "@pleins-phares/functions/domain/timeZoneNames";

/** Returns "heure de La Réunion", or null when the phone shows the same time at `instant`. */
export function formatTimeZoneLabel(instant, timeZone, language = i18n.language) {
  const isPhoneTime = toLocalDateTime(instant, timeZone) === toLocalDateTime(instant);
  return isPhoneTime ? null : getTimeZoneName(timeZone, language);
}

/** "dim. 11 avr. · 9 h", followed by "(heure de La Réunion)" when the phone shows another time. */
export function formatZonedDateTime(instant, timeZone, language = i18n.language) {
  const text = formatDateTime(instant, { language, timeZone, separator: " · " });
  const label = formatTimeZoneLabel(instant, timeZone, language);
  return label ? `${text} (${label})` : text;
}

export function formatStart({ starts_at, dept }) {
  return formatZonedDateTime(starts_at, getTimeZone(dept));
}

/** "11 avr." */
export function formatStartDay({ starts_at, dept }) {
  return formatDate(starts_at, { timeZone: getTimeZone(dept), style: "dayMonth" });
}

function getRescheduleKey({ starts_at, original_starts_at }) {
  return starts_at < original_starts_at ? "gatherings.changes.earlier" : "gatherings.changes.later";
}

/** "Reporté" or "Avancé". */
export function formatRescheduleTitle(gathering) {
  return i18n.t(`${getRescheduleKey(gathering)}.title`);
}

/** "Reporté au 24 avr.", or "Reporté : 24 avr., 14 h" when only the time of day changed. */
export function formatRescheduledStart(gathering) {
  const { starts_at, original_starts_at, time_zone: timeZone } = gathering;
  const isSameDay = countCalendarDays(starts_at, original_starts_at, timeZone) === 0;
  return i18n.t(`${getRescheduleKey(gathering)}.${isSameDay ? "time" : "day"}`, {
    day: formatStartDay(gathering),
    time: formatTime(starts_at, { timeZone }),
  });
}

/** "Le premier dimanche du mois, à 9 h", for a series that starts at the local date-time `startsAt`. */
export function formatRecurrenceRule(startsAt, frequency) {
  const [day] = startsAt.split("T");
  return i18n.t(`gatherings.recurrence.rules.${frequency}`, {
    position: i18n.t(`gatherings.recurrence.ordinals.${getWeekdayOrdinal(day)}`),
    weekday: formatDate(day, { timeZone: "UTC", style: "weekday" }),
    time: formatTime(`${startsAt}Z`, { timeZone: "UTC" }),
  });
}

/** The straight-line distance between two points: "< 1 km" or "27 km". */
export function formatDistance(origin, destination) {
  const distanceKm = computeDistanceKm(origin, destination);
  return distanceKm < 1 ? "<\u00a01\u00a0km" : `${formatNumber(Math.round(distanceKm))}\u00a0km`;
}

function formatCountdown(dayCount) {
  return dayCount === 0
    ? i18n.t("gatherings.countdown.today")
    : i18n.t("gatherings.countdown.days", { count: dayCount });
}

/** Returns `{ days: "Dimanche 11 avril", hours: "9 h – 16 h 30 · dans 3 jours" }`. A zone label is a second line. */
export function formatSchedule({ starts_at, ends_at, status, time_zone: timeZone }, now) {
  const isSingleDay = countCalendarDays(ends_at, starts_at, timeZone) === 0;
  const days = isSingleDay
    ? formatDate(starts_at, { timeZone, style: "long" })
    : `${formatDate(starts_at, { timeZone })} – ${formatDate(ends_at, { timeZone })}`;
  const timeRange = `${formatTime(starts_at, { timeZone })} – ${formatTime(ends_at, { timeZone })}`;
  const hasCountdown = status === "published" && starts_at > now;
  const hours = hasCountdown
    ? `${timeRange} · ${formatCountdown(countCalendarDays(starts_at, now, timeZone))}`
    : timeRange;
  const label = formatTimeZoneLabel(starts_at, timeZone);
  return { days: capitalizeText(days), hours: label ? `${hours}\n${capitalizeText(label)}` : hours };
}

export function formatShareMessage(gathering) {
  return `${gathering.title} · ${formatStart(gathering)} · ${gathering.commune}`;
}

// A recurrence is `{ frequency, dateCount }`; `dateCount` includes the first date.
import { getTimeZone } from "./areas.js";
import { addDaysToLocalDate, fromLocalDateTime, toLocalDate, toLocalDateTime } from "./dates.js";
import { MAX_GATHERING_DURATION_MS } from "./gatherings.js";

export const FREQUENCIES = ["weekly", "monthly"];
export const MIN_DATE_COUNT = 2;
export const MAX_DATE_COUNT = 12;
const DAYS_PER_WEEK = 7;

/** Returns 1 for the first Sunday (or any other weekday) of a month, and so on up to 5. */
export function getWeekdayOrdinal(localDate) {
  return Math.ceil(new Date(localDate).getUTCDate() / DAYS_PER_WEEK);
}

// In a month without a fifth such weekday, the fourth is used.
function addMonthsOnSameWeekday(localDate, monthCount) {
  const origin = new Date(localDate);
  const monthStart = new Date(Date.UTC(origin.getUTCFullYear(), origin.getUTCMonth() + monthCount));
  const firstDay = toLocalDate(monthStart, "UTC");
  const weekdayOffset = (origin.getUTCDay() - monthStart.getUTCDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const day = addDaysToLocalDate(firstDay, weekdayOffset + (getWeekdayOrdinal(localDate) - 1) * DAYS_PER_WEEK);
  return new Date(day).getUTCMonth() === monthStart.getUTCMonth() ? day : addDaysToLocalDate(day, -DAYS_PER_WEEK);
}

/** Lists the "yyyy-MM-dd" days of a recurrence, starting with `firstDay`. */
export function listRecurrenceDays(firstDay, { frequency, dateCount }) {
  return Array.from({ length: dateCount }, (value, index) =>
    frequency === "weekly"
      ? addDaysToLocalDate(firstDay, index * DAYS_PER_WEEK)
      : addMonthsOnSameWeekday(firstDay, index),
  );
}

/** Returns the `ends_at` that follows `starts_at` when it moves to `nextStartsAt`. All three are local date-times. */
export function shiftEnd({ starts_at, ends_at }, nextStartsAt) {
  const offsetMs = Date.parse(`${nextStartsAt}Z`) - Date.parse(`${starts_at}Z`);
  return toLocalDateTime(Date.parse(`${ends_at}Z`) + offsetMs, "UTC");
}

/** Returns one copy of the `gathering` input per date of `recurrence`, at the same local times. */
export function expandRecurrence(gathering, recurrence) {
  const timeZone = getTimeZone(gathering.dept);
  const firstSchedule = {
    starts_at: toLocalDateTime(gathering.starts_at, timeZone),
    ends_at: toLocalDateTime(gathering.ends_at, timeZone),
  };
  const firstDurationMs = Date.parse(gathering.ends_at) - Date.parse(gathering.starts_at);
  const [firstDay, startTime] = firstSchedule.starts_at.split("T");

  return listRecurrenceDays(firstDay, recurrence).map((day) => {
    const localStart = `${day}T${startTime}`;
    const startsAt = fromLocalDateTime(localStart, timeZone);
    const durationMs = fromLocalDateTime(shiftEnd(firstSchedule, localStart), timeZone) - startsAt;
    // A daylight-saving change between the start and the end can take the duration out of its limits.
    const isDurationValid = durationMs > 0 && durationMs <= MAX_GATHERING_DURATION_MS;
    const endsAt = new Date(startsAt.getTime() + (isDurationValid ? durationMs : firstDurationMs));
    return { ...gathering, starts_at: startsAt.toISOString(), ends_at: endsAt.toISOString() };
  });
}

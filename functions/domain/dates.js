// An instant is a Date, epoch milliseconds or an ISO string with an offset.
// A local date-time is a "yyyy-MM-ddTHH:mm" string: the clock reading in some time zone.
import { UTCDateMini } from "@date-fns/utc/date/mini";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { fr } from "date-fns/locale/fr";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { DAY_MS } from "./durations.js";

const LOCALES = { fr, en: enGB };
const DATE_PATTERNS = {
  weekday: "EEEE",
  shortWeekday: "EEE",
  dayMonth: "d MMM",
  short: "EEE d MMM",
  long: "EEEE d MMMM",
  withYear: "d MMMM yyyy",
};

// Constructing an Intl.DateTimeFormat costs far more than using one.
const clockFormatters = new Map();

function getClockFormatter(timeZone) {
  if (!clockFormatters.has(timeZone)) {
    const fields = { year: "numeric", month: "2-digit", day: "2-digit", hour: "2-digit", minute: "2-digit" };
    clockFormatters.set(timeZone, new Intl.DateTimeFormat("en-US", { ...fields, hourCycle: "h23", timeZone }));
  }
  return clockFormatters.get(timeZone);
}

/** An undefined `timeZone` means the time zone of the device, here and below. */
export function toLocalDateTime(instant, timeZone) {
  const [month, day, year, hour, minute] = getClockFormatter(timeZone).format(new Date(instant)).match(/\d+/g);
  // Despite the options, Hermes writes midnight as "24" on Android, and can drop an hour's leading zero on iOS.
  const isoHour = String(hour % 24).padStart(2, "0");
  return `${year}-${month}-${day}T${isoHour}:${minute}`;
}

export function fromLocalDateTime(localDateTime, timeZone) {
  return timeZone ? fromZonedTime(localDateTime, timeZone) : new Date(localDateTime);
}

/** `style` is a key of DATE_PATTERNS: "dim. 4 avr." by default. */
export function formatDate(instant, { language, timeZone, style = "short" }) {
  const clockReading = new UTCDateMini(`${toLocalDateTime(instant, timeZone)}Z`);
  const text = format(clockReading, DATE_PATTERNS[style], { locale: LOCALES[language] });
  return language === "fr" ? text.replace(/\b1 /, "1er ") : text;
}

/** "9 h" or "9 h 30" in French, with no-break spaces; "09:30" in English. */
export function formatTime(instant, { language, timeZone }) {
  const [hour, minute] = toLocalDateTime(instant, timeZone).slice(-5).split(":");
  if (language !== "fr") {
    return `${hour}:${minute}`;
  }
  return minute === "00" ? `${Number(hour)}\u00a0h` : `${Number(hour)}\u00a0h\u00a0${minute}`;
}

/** "dim. 4 avr., 9 h 30" */
export function formatDateTime(instant, { separator = ", ", ...options }) {
  return formatDate(instant, options) + separator + formatTime(instant, options);
}

/** Returns the "yyyy-MM-dd" calendar day of `instant` in `timeZone`. */
export function toLocalDate(instant, timeZone) {
  return toLocalDateTime(instant, timeZone).slice(0, 10);
}

export function addDaysToLocalDate(localDate, dayCount) {
  return toLocalDate(Date.parse(localDate) + dayCount * DAY_MS, "UTC");
}

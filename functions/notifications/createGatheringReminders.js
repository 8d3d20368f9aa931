import { TIME_ZONES } from "../domain/areas.js";
import { addDaysToLocalDate, toLocalDate, toLocalDateTime } from "../domain/dates.js";
import { HOUR_MS } from "../domain/durations.js";
import { findDocument, iteratePages, parseSnapshot } from "../lib/documents.js";
import { createIfAbsent } from "./createIfAbsent.js";

const REMINDER_LOCAL_TIME = "18:00";
// From REMINDER_LOCAL_TIME to the end of the next day, which lasts 25 hours when daylight saving time ends.
const MAX_LEAD_TIME_MS = 31 * HOUR_MS;

/** Returns tomorrow's date in `timeZone` from REMINDER_LOCAL_TIME to midnight, and null before. */
function findDueDate(timeZone, now) {
  const [localDate, localTime] = toLocalDateTime(now, timeZone).split("T");
  return localTime >= REMINDER_LOCAL_TIME ? addDaysToLocalDate(localDate, 1) : null;
}

function isReminderDue({ starts_at, time_zone: timeZone }, now) {
  return toLocalDate(starts_at, timeZone) === findDueDate(timeZone, now);
}

// The event id holds the start time: a later run creates nothing, and a postponed gathering gets a new reminder.
function createReminderEvent({ db, now }, { id, organiser_id, title, starts_at, time_zone, address, commune }) {
  return createIfAbsent(db.doc(`gatherings/${id}/events/reminder_${id}_${starts_at.getTime()}`), {
    type: "gathering_reminder",
    gathering_id: id,
    organiser_id,
    params: { title, starts_at, time_zone, address, commune },
    created_at: now,
  });
}

async function createDueReminders(context, timeZones) {
  const { db, now } = context;
  // Ordering by ends_at lets the index of the gatherings list serve this query.
  const query = db
    .collection("gatherings")
    .where("is_hidden", "==", false)
    .where("status", "==", "published")
    .where("starts_at", ">", now)
    .where("starts_at", "<=", new Date(now.getTime() + MAX_LEAD_TIME_MS))
    .orderBy("starts_at")
    .orderBy("ends_at");
  for await (const snapshots of iteratePages(query)) {
    const dueGatherings = snapshots
      .map(parseSnapshot)
      .filter((gathering) => timeZones.includes(gathering.time_zone) && isReminderDue(gathering, now));
    await Promise.all(dueGatherings.map((gathering) => createReminderEvent(context, gathering)));
  }
}

/**
 * On the evening before each gathering, in its own time zone, records the event that notifySavers delivers.
 * Only the first complete run of each zone's evening reads the gatherings.
 */
export async function createGatheringReminders(context) {
  const stateReference = context.db.doc("maintenance/reminders");
  const state = await findDocument(stateReference);
  const dueDates = Object.fromEntries(TIME_ZONES.map((timeZone) => [timeZone, findDueDate(timeZone, context.now)]));
  const pendingTimeZones = TIME_ZONES.filter(
    (timeZone) => dueDates[timeZone] && dueDates[timeZone] !== state?.due_dates[timeZone],
  );
  if (pendingTimeZones.length > 0) {
    await createDueReminders(context, pendingTimeZones);
    await stateReference.set({ due_dates: dueDates });
  }
}

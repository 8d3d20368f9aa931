import { addDaysToLocalDate, fromLocalDateTime, toLocalDate } from "../domain/dates.js";
import { HOUR_MS } from "../domain/durations.js";
import { iteratePages, parseSnapshot } from "../lib/documents.js";
import { createIfAbsent } from "./createIfAbsent.js";

const REMINDER_LOCAL_TIME = "18:00";
// From REMINDER_LOCAL_TIME to the end of the next day, which lasts 25 hours when daylight saving time ends.
const MAX_LEAD_TIME_MS = 31 * HOUR_MS;

function isReminderDue({ starts_at, time_zone: timeZone }, now) {
  const reminderDate = addDaysToLocalDate(toLocalDate(starts_at, timeZone), -1);
  const dueAt = fromLocalDateTime(`${reminderDate}T${REMINDER_LOCAL_TIME}`, timeZone);
  return now >= dueAt && toLocalDate(now, timeZone) === reminderDate;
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

/** On the evening before each gathering, in its own time zone, records the event that notifySavers delivers. */
export async function createGatheringReminders(context) {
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
    const dueGatherings = snapshots.map(parseSnapshot).filter((gathering) => isReminderDue(gathering, now));
    await Promise.all(dueGatherings.map((gathering) => createReminderEvent(context, gathering)));
  }
}

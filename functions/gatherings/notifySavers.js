import { listExcludedUserIds } from "../friends/relations.js";
import { iteratePages } from "../lib/documents.js";
import { endLiveActivities } from "../liveActivities/endLiveActivities.js";
import { sendNotification } from "../notifications/sendNotification.js";

// Events carry the organiser's text, so only the cancellation, which is sent once, crosses a block.
// The organiser is the source of every event but the reminder.
async function listSkippedUserIds(db, { type, organiser_id: organiserId }) {
  const excludedUserIds = type === "gathering_cancelled" ? [] : await listExcludedUserIds(db, organiserId);
  return type === "gathering_reminder" ? excludedUserIds : [...excludedUserIds, organiserId];
}

/** Notifies each saver of a gathering `event`. The event id is the notification id, so a redelivery sends nothing. */
export async function notifySavers(context, event) {
  const notification = {
    id: event.id,
    type: event.type,
    params: event.params,
    path: `gatherings/${event.gathering_id}`,
  };
  const skippedUserIds = await listSkippedUserIds(context.db, event);
  for await (const saves of iteratePages(context.db.collection(`gatherings/${event.gathering_id}/saves`))) {
    const recipientIds = saves.map(({ id }) => id).filter((saverId) => !skippedUserIds.includes(saverId));
    await Promise.all(recipientIds.map((recipientId) => sendNotification(context, recipientId, notification)));
  }
  await endLiveActivities(context, event);
}

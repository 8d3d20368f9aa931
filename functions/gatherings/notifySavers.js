import { iteratePages } from "../lib/documents.js";
import { endLiveActivities } from "../liveActivities/endLiveActivities.js";
import { sendNotification } from "../notifications/sendNotification.js";

// The organiser is the source of every event but the reminder.
function isRecipient(saverId, event) {
  return saverId !== event.organiser_id || event.type === "gathering_reminder";
}

/** Notifies each saver of a gathering `event`. The event id is the notification id, so a redelivery sends nothing. */
export async function notifySavers(context, event) {
  const notification = {
    id: event.id,
    type: event.type,
    params: event.params,
    path: `gatherings/${event.gathering_id}`,
  };
  for await (const saves of iteratePages(context.db.collection(`gatherings/${event.gathering_id}/saves`))) {
    const recipientIds = saves.map(({ id }) => id).filter((saverId) => isRecipient(saverId, event));
    await Promise.all(recipientIds.map((recipientId) => sendNotification(context, recipientId, notification)));
  }
  await endLiveActivities(context, event);
}

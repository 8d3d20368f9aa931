import { LIVE_ACTIVITY_LEAD_TIME_MS } from "../domain/liveActivities.js";
import { listMatches } from "../lib/queries.js";
import { syncUserLiveActivities } from "./syncUserLiveActivities.js";

const USER_BATCH_SIZE = 100;

// Ordering by ends_at lets the index of the gatherings list serve this query.
function listDueGatherings({ db, now }) {
  return listMatches(
    db
      .collection("gatherings")
      .where("is_hidden", "==", false)
      .where("status", "==", "published")
      .where("starts_at", "<=", new Date(now.getTime() + LIVE_ACTIVITY_LEAD_TIME_MS))
      .orderBy("starts_at")
      .orderBy("ends_at"),
  );
}

/** Starts, updates, renews and ends the activities of each user who has one, or who saved a gathering that is due. */
export async function syncLiveActivities(context) {
  const { db } = context;
  // orderBy leaves out the documents that lack the field.
  const activeDevices = await listMatches(db.collection("push_tokens").orderBy("live_activity.started_at"));
  const gatheringsByUserId = new Map(activeDevices.map(({ user_id }) => [user_id, []]));
  for (const gathering of await listDueGatherings(context)) {
    for (const { id: userId } of await listMatches(db.collection(`gatherings/${gathering.id}/saves`))) {
      gatheringsByUserId.set(userId, [...(gatheringsByUserId.get(userId) ?? []), gathering]);
    }
  }

  const entries = [...gatheringsByUserId];
  for (let startIndex = 0; startIndex < entries.length; startIndex += USER_BATCH_SIZE) {
    const batch = entries.slice(startIndex, startIndex + USER_BATCH_SIZE);
    await Promise.all(batch.map(([userId, gatherings]) => syncUserLiveActivities(context, userId, gatherings)));
  }
}

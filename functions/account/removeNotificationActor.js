import { findDocument } from "../lib/documents.js";
import { mapMatches } from "../lib/queries.js";

function removeActor(db, reference, userId) {
  return db.runTransaction(async (transaction) => {
    const notification = await findDocument(reference, transaction);
    const actorIds = notification?.actor_ids.filter((id) => id !== userId) ?? [];
    const lastActor = actorIds.length > 0 && (await findDocument(db.doc(`users/${actorIds.at(-1)}`), transaction));
    if (lastActor) {
      transaction.update(reference, {
        actor_ids: actorIds,
        "params.actor_id": lastActor.id,
        "params.actor_name": lastActor.display_name,
      });
    } else {
      transaction.delete(reference);
    }
  });
}

/** Removes `userId` from other users' notifications. A group of likes then names its last remaining actor. */
export async function removeNotificationActor({ db }, userId) {
  const query = db.collectionGroup("notifications").where("actor_ids", "array-contains", userId);
  await mapMatches(query, ({ ref }) => removeActor(db, ref, userId));
}

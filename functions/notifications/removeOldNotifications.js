import { NOTIFICATION_RETENTION_MS } from "../domain/notifications.js";
import { deleteMatches } from "../lib/queries.js";

export async function removeOldNotifications({ db, now }) {
  const cutoff = new Date(now - NOTIFICATION_RETENTION_MS);
  await deleteMatches(db.collectionGroup("notifications").where("created_at", "<=", cutoff));
}

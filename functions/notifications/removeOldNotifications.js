import { NOTIFICATION_RETENTION_MS } from "../domain/notifications.js";
import { iteratePages } from "../lib/documents.js";

export async function removeOldNotifications({ db, now }) {
  const cutoff = new Date(now.getTime() - NOTIFICATION_RETENTION_MS);
  for await (const snapshots of iteratePages(db.collectionGroup("notifications").where("created_at", "<=", cutoff))) {
    const batch = db.batch();
    snapshots.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
  }
}

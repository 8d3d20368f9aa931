import { iteratePages } from "../lib/documents.js";

export async function markNotificationsRead({ db, userId }) {
  const query = db.collection(`users/${userId}/notifications`).where("is_read", "==", false);
  for await (const snapshots of iteratePages(query)) {
    const batch = db.batch();
    snapshots.forEach((snapshot) => batch.update(snapshot.ref, { is_read: true }));
    await batch.commit();
  }
}

import { updateMatches } from "../lib/queries.js";

export async function markNotificationsRead({ db, userId }) {
  await updateMatches(db.collection(`users/${userId}/notifications`).where("is_read", "==", false), { is_read: true });
}

import { updateMatches } from "../lib/queries.js";

/** Makes the next maintenance run visit the phones of `userId`, even if no due gathering has changed. */
export function requestLiveActivitySync({ db }, userId) {
  return updateMatches(db.collection("push_tokens").where("user_id", "==", userId), { is_activity_sync_pending: true });
}

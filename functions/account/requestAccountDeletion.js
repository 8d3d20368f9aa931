import { MINUTE_MS } from "../domain/durations.js";

// Longer than the trigger's timeout, so that maintenance does not start a purge that is still running.
const RESUME_DELAY_MS = 10 * MINUTE_MS;

const BLANK_PROFILE = {
  handle: "",
  display_name: "",
  bio: "",
  avatar_url: null,
  banner_url: null,
  home_dept: null,
  main_vehicle: null,
  role: "user",
};

/**
 * Turns the profile of `userId` into a tombstone, which commands and rules refuse, and creates the
 * `account_deletions` document that triggers purgeAccount. Repeating it changes nothing.
 */
export function requestAccountDeletion({ db, now }, userId) {
  const deletionReference = db.doc(`account_deletions/${userId}`);
  return db.runTransaction(async (transaction) => {
    const { exists: isRequested } = await transaction.get(deletionReference);
    if (isRequested) {
      return;
    }
    transaction.set(db.doc(`users/${userId}`), { ...BLANK_PROFILE, is_hidden: true, deleted_at: now }, { merge: true });
    transaction.create(deletionReference, { requested_at: now, resumes_at: new Date(now.getTime() + RESUME_DELAY_MS) });
  });
}

import { FieldValue } from "firebase-admin/firestore";
import { clearScanMarker } from "../crossings/pingState.js";
import { findDocument } from "../lib/documents.js";

/** Lifts the caller's block. The two users stay excluded for as long as `otherUserId` blocks the caller. */
export async function unblockUser({ db, userId }, { otherUserId }) {
  const ownReference = db.doc(`users/${userId}/indexes/relations`);
  const otherReference = db.doc(`users/${otherUserId}/indexes/relations`);

  await db.runTransaction(async (transaction) => {
    const otherRelations = await findDocument(otherReference, transaction);
    transaction.update(ownReference, { blocked_user_ids: FieldValue.arrayRemove(otherUserId) });
    if (otherRelations && !otherRelations.blocked_user_ids.includes(userId)) {
      transaction.update(ownReference, { excluded_user_ids: FieldValue.arrayRemove(otherUserId) });
      transaction.update(otherReference, { excluded_user_ids: FieldValue.arrayRemove(userId) });
      clearScanMarker(db, transaction, userId);
      clearScanMarker(db, transaction, otherUserId);
    }
  });
}

import { FieldValue } from "firebase-admin/firestore";
import { clearScanMarker } from "../crossings/pingState.js";
import { findDocuments } from "../lib/documents.js";
import { getRelationsReference } from "./relations.js";

/** Lifts the caller's block. The two users stay excluded for as long as `otherUserId` blocks the caller. */
export async function unblockUser({ db, userId }, { otherUserId }) {
  const ownReference = getRelationsReference(db, userId);
  const otherReference = getRelationsReference(db, otherUserId);

  await db.runTransaction(async (transaction) => {
    const [ownRelations, otherRelations] = await findDocuments(transaction, [ownReference, otherReference]);
    if (!ownRelations.blocked_user_ids.includes(otherUserId)) {
      return;
    }
    transaction.update(ownReference, { blocked_user_ids: FieldValue.arrayRemove(otherUserId) });
    if (otherRelations && !otherRelations.blocked_user_ids.includes(userId)) {
      transaction.update(ownReference, { excluded_user_ids: FieldValue.arrayRemove(otherUserId) });
      transaction.update(otherReference, { excluded_user_ids: FieldValue.arrayRemove(userId) });
      clearScanMarker(db, transaction, userId);
      clearScanMarker(db, transaction, otherUserId);
    }
  });
}

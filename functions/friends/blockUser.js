import { FieldValue } from "firebase-admin/firestore";
import { removePairCrossings } from "../crossings/removeCrossingData.js";
import { getVisibleDocument } from "../lib/documents.js";
import { changeFriendship } from "./changeFriendship.js";
import { getRelationsReference } from "./relations.js";

/** Excludes each user for the other, and ends their friendship or pending request in the same commit. */
export async function blockUser(context, { otherUserId }) {
  const { db, userId } = context;
  await getVisibleDocument(db.doc(`users/${otherUserId}`));

  await changeFriendship(context, otherUserId, (friendship, transaction) => {
    transaction.update(getRelationsReference(db, userId), {
      blocked_user_ids: FieldValue.arrayUnion(otherUserId),
      excluded_user_ids: FieldValue.arrayUnion(otherUserId),
    });
    transaction.update(getRelationsReference(db, otherUserId), {
      excluded_user_ids: FieldValue.arrayUnion(userId),
    });
    // Deleting a declined request would let its sender skip the cooldown by blocking and unblocking.
    return friendship?.status === "declined" ? friendship : null;
  });
  await removePairCrossings(context, otherUserId);
}

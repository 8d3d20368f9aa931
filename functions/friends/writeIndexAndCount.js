import { FieldValue } from "firebase-admin/firestore";
import { getRelationsReference } from "./relations.js";

// Returns the field of userId's relations index that lists the other user, or null.
function findIndexField(friendship, userId) {
  if (friendship?.status === "pending") {
    return friendship.requester_id === userId ? "outgoing_request_ids" : "incoming_request_ids";
  }
  return friendship?.status === "accepted" ? "friend_ids" : null;
}

/** Applies a change of friendship to the side of `userId`. `writer` is a transaction or a batch. */
export function writeIndexAndCount(db, writer, { previous, next }, userId, otherUserId) {
  const previousField = findIndexField(previous, userId);
  const nextField = findIndexField(next, userId);
  // No index lists a declined request, so its deletion changes none.
  if (previousField === nextField) {
    return;
  }
  writer.update(getRelationsReference(db, userId), {
    ...(previousField && { [previousField]: FieldValue.arrayRemove(otherUserId) }),
    ...(nextField && { [nextField]: FieldValue.arrayUnion(otherUserId) }),
  });
  const countDelta = Number(nextField === "friend_ids") - Number(previousField === "friend_ids");
  if (countDelta !== 0) {
    writer.update(db.doc(`users/${userId}`), { friend_count: FieldValue.increment(countDelta) });
  }
}

import { FieldValue } from "firebase-admin/firestore";
import { CommandError } from "../lib/CommandError.js";
import { findDocument } from "../lib/documents.js";
import { notifyFriendshipChange } from "./notifyFriendshipChange.js";
import { getRelationsReference } from "./relations.js";

/** Tells whether `friendship` is a pending request that `requesterId` sent. */
export function isRequestFrom(friendship, requesterId) {
  return friendship?.status === "pending" && friendship.requester_id === requesterId;
}

// Returns the field of userId's relations index that lists the other user, or null.
function findIndexField(friendship, userId) {
  if (friendship?.status === "pending") {
    return friendship.requester_id === userId ? "outgoing_request_ids" : "incoming_request_ids";
  }
  return friendship?.status === "accepted" ? "friend_ids" : null;
}

function writeIndexAndCount(db, transaction, { previous, next }, userId, otherUserId) {
  const previousField = findIndexField(previous, userId);
  const nextField = findIndexField(next, userId);
  // No index lists a declined request, so its deletion changes none.
  if (previousField === nextField) {
    return;
  }
  transaction.update(getRelationsReference(db, userId), {
    ...(previousField && { [previousField]: FieldValue.arrayRemove(otherUserId) }),
    ...(nextField && { [nextField]: FieldValue.arrayUnion(otherUserId) }),
  });
  const countDelta = Number(nextField === "friend_ids") - Number(previousField === "friend_ids");
  if (countDelta !== 0) {
    transaction.update(db.doc(`users/${userId}`), { friend_count: FieldValue.increment(countDelta) });
  }
}

/**
 * Changes the friendship of the caller and `otherUserId`, with both users' indexes, counts and notifications.
 * `computeNext(friendship, transaction)` returns the friendship with a new status, null to delete it, or
 * `friendship` itself to change nothing.
 */
export async function changeFriendship(context, otherUserId, computeNext) {
  const { db, userId } = context;
  if (otherUserId === userId) {
    throw new CommandError("invalid_input", `otherUserId ${otherUserId} is the caller`);
  }
  // One document per pair, whoever asks: two opposite requests contend for it.
  const reference = db.doc(`friendships/${[userId, otherUserId].sort().join(":")}`);

  const change = await db.runTransaction(async (transaction) => {
    const previous = await findDocument(reference, transaction);
    const next = await computeNext(previous, transaction);
    if (next === previous) {
      return null;
    }
    if (next) {
      const { id, ...fields } = next;
      transaction.set(reference, fields);
    } else {
      transaction.delete(reference);
    }
    writeIndexAndCount(db, transaction, { previous, next }, userId, otherUserId);
    writeIndexAndCount(db, transaction, { previous, next }, otherUserId, userId);
    return { previous, next };
  });

  if (change) {
    await notifyFriendshipChange(context, change);
  }
}

import { CommandError } from "../lib/CommandError.js";
import { findDocument } from "../lib/documents.js";
import { notifyFriendshipChange } from "./notifyFriendshipChange.js";
import { writeIndexAndCount } from "./writeIndexAndCount.js";

/** Tells whether `friendship` is a pending request that `requesterId` sent. */
export function isRequestFrom(friendship, requesterId) {
  return friendship?.status === "pending" && friendship.requester_id === requesterId;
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

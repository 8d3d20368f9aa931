import { CommandError } from "../lib/CommandError.js";
import { findDocument } from "../lib/documents.js";

export function getRelationsReference(db, userId) {
  return db.doc(`users/${userId}/indexes/relations`);
}

/** Resolves to the users whom `userId` blocks or is blocked by. */
export async function listExcludedUserIds(db, userId) {
  const relations = await findDocument(getRelationsReference(db, userId));
  return relations?.excluded_user_ids ?? [];
}

/** Returns `{ isFriend, isBlocked }` between the caller and `otherUserId`. A block counts in both directions. */
export async function getRelation({ db, userId }, otherUserId, transaction) {
  const relations = await findDocument(getRelationsReference(db, userId), transaction);
  return {
    isFriend: relations.friend_ids.includes(otherUserId),
    isBlocked: relations.excluded_user_ids.includes(otherUserId),
  };
}

export async function assertNotBlocked(context, otherUserId, transaction) {
  const { isBlocked } = await getRelation(context, otherUserId, transaction);
  if (isBlocked) {
    throw new CommandError("blocked", `a block exists between userId ${context.userId} and userId ${otherUserId}`);
  }
}

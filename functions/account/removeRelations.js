import { FieldValue } from "firebase-admin/firestore";
import { changeFriendship } from "../friends/changeFriendship.js";
import { getRelationsReference } from "../friends/relations.js";
import { findDocument } from "../lib/documents.js";
import { mapMatches } from "../lib/queries.js";

// The relations index does not list declined requests, so the collection is queried.
async function listFriendshipUserIds(db, userId) {
  const friendships = db.collection("friendships");
  return [
    ...(await mapMatches(friendships.where("requester_id", "==", userId), (snapshot) => snapshot.get("addressee_id"))),
    ...(await mapMatches(friendships.where("addressee_id", "==", userId), (snapshot) => snapshot.get("requester_id"))),
  ];
}

function removeBlock(db, userId, otherUserId) {
  const reference = getRelationsReference(db, otherUserId);
  return db.runTransaction(async (transaction) => {
    if (await findDocument(reference, transaction)) {
      transaction.update(reference, {
        blocked_user_ids: FieldValue.arrayRemove(userId),
        excluded_user_ids: FieldValue.arrayRemove(userId),
      });
    }
  });
}

/** Removes the friendships, friend requests and blocks of `userId`, in both directions. */
export async function removeRelations(context, userId) {
  const { db } = context;
  for (const otherUserId of await listFriendshipUserIds(db, userId)) {
    await changeFriendship({ ...context, userId }, otherUserId, () => null);
  }
  const relations = await findDocument(getRelationsReference(db, userId));
  for (const otherUserId of relations?.excluded_user_ids ?? []) {
    await removeBlock(db, userId, otherUserId);
  }
}

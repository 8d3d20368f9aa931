import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import { getRelationsReference, listExcludedUserIds } from "../friends/relations.js";
import { writeIndexAndCount } from "../friends/writeIndexAndCount.js";
import { writeMatches } from "../lib/queries.js";

// The relations index does not list declined requests, so the collection is queried.
function removeFriendships(db, userId, { ownField, otherField }) {
  return writeMatches(db.collection("friendships").where(ownField, "==", userId), (batch, snapshot) => {
    // A change committed since the query fails the batch, so that no count is decremented twice.
    batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
    writeIndexAndCount(db, batch, { previous: snapshot.data(), next: null }, snapshot.get(otherField), userId);
  });
}

function ignoreMissingDocument(error) {
  if (error.code !== GrpcStatus.NOT_FOUND) {
    throw error;
  }
}

async function removeBlocks(db, userId) {
  const fields = {
    blocked_user_ids: FieldValue.arrayRemove(userId),
    excluded_user_ids: FieldValue.arrayRemove(userId),
  };
  const otherUserIds = await listExcludedUserIds(db, userId);
  const writer = db.bulkWriter();
  const writes = otherUserIds.map((otherUserId) =>
    writer.update(getRelationsReference(db, otherUserId), fields).catch(ignoreMissingDocument),
  );
  await Promise.all([...writes, writer.close()]);
}

/** Removes `userId` from other users' friends, requests and blocks. Later steps remove its index and notifications. */
export async function removeRelations({ db }, userId) {
  await removeFriendships(db, userId, { ownField: "requester_id", otherField: "addressee_id" });
  await removeFriendships(db, userId, { ownField: "addressee_id", otherField: "requester_id" });
  await removeBlocks(db, userId);
}

import { FieldValue } from "firebase-admin/firestore";
import { REACTIONS } from "../domain/reactions.js";
import { assertNotBlocked } from "../friends/relations.js";
import { assertGatheringActive } from "../gatherings/assertGatheringActive.js";
import { CommandError } from "../lib/CommandError.js";
import { getVisibleDocument } from "../lib/documents.js";
import { notifyLike } from "../notifications/notifyLike.js";
import { assertStoryVisible } from "../stories/assertStoryVisible.js";

async function assertReactionAllowed(context, { collection, ownerField, isLike }, target) {
  if (isLike && target[ownerField] === context.userId) {
    throw new CommandError("own_content", `userId ${context.userId} owns targetId ${target.id}`);
  }
  if (collection === "gatherings") {
    assertGatheringActive(target, context.now);
  }
  if (collection === "stories") {
    await assertStoryVisible(context, target);
  }
  await assertNotBlocked(context, target[ownerField]);
}

/** Sets the caller's reaction to `isActive` and returns the target's resulting `count`. Repeating it changes nothing. */
export async function setReaction(context, { type, targetId, isActive }) {
  const { db, userId, now } = context;
  const { collection, subcollection, countField, indexField, isLike } = REACTIONS[type];
  const targetReference = db.doc(`${collection}/${targetId}`);
  const reactionReference = targetReference.collection(subcollection).doc(userId);

  // Reading the target inside the transaction would make simultaneous reactions contend for it.
  const target = await getVisibleDocument(targetReference);
  if (isActive) {
    await assertReactionAllowed(context, REACTIONS[type], target);
  }

  const countDelta = await db.runTransaction(async (transaction) => {
    const { exists: wasActive } = await transaction.get(reactionReference);
    if (wasActive === isActive) {
      return 0;
    }
    if (isActive) {
      transaction.create(reactionReference, { user_id: userId, created_at: now });
    } else {
      transaction.delete(reactionReference);
    }
    const delta = isActive ? 1 : -1;
    const indexChange = isActive ? FieldValue.arrayUnion(targetId) : FieldValue.arrayRemove(targetId);
    transaction.update(targetReference, { [countField]: FieldValue.increment(delta) });
    transaction.set(db.doc(`users/${userId}/indexes/reactions`), { [indexField]: indexChange }, { merge: true });
    return delta;
  });
  if (isLike && countDelta > 0) {
    await notifyLike(context, type, target);
  }
  return { count: Math.max(target[countField] + countDelta, 0) };
}

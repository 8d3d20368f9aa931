import { FieldValue } from "firebase-admin/firestore";
import { findLinkedType, REACTIONS } from "../domain/reactions.js";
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

async function writeReaction({ db, userId, now }, target, { type, isActive }) {
  const { collection, subcollection, countField, indexField } = REACTIONS[type];
  const targetReference = db.doc(`${collection}/${target.id}`);
  const reactionReference = targetReference.collection(subcollection).doc(userId);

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
    const indexChange = isActive ? FieldValue.arrayUnion(target.id) : FieldValue.arrayRemove(target.id);
    transaction.update(targetReference, { [countField]: FieldValue.increment(delta) });
    transaction.set(db.doc(`users/${userId}/indexes/reactions`), { [indexField]: indexChange }, { merge: true });
    return delta;
  });
  return { count: Math.max(target[countField] + countDelta, 0), isAdded: countDelta > 0 };
}

/**
 * Sets the caller's reaction to `isActive`; repeating it changes nothing. Returns the target's resulting `count`,
 * and the `linkedCount` of the linked type when there is one.
 */
export async function setReaction(context, { type, targetId, isActive }) {
  const { collection, isLike } = REACTIONS[type];

  // Reading the target inside the transaction would make simultaneous reactions contend for it.
  const target = await getVisibleDocument(context.db.doc(`${collection}/${targetId}`));
  if (isActive) {
    await assertReactionAllowed(context, REACTIONS[type], target);
  }

  // The linked reaction is written first, so that an interruption leaves no attendee without a save.
  const linkedType = findLinkedType({ type, isActive });
  const linkedResult = linkedType && (await writeReaction(context, target, { type: linkedType, isActive }));
  const { count, isAdded } = await writeReaction(context, target, { type, isActive });
  if (isLike && isAdded) {
    await notifyLike(context, type, target);
  }
  return linkedResult ? { count, linkedCount: linkedResult.count } : { count };
}

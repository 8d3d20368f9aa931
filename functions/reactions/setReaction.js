import { FieldValue } from "firebase-admin/firestore";
import { isLiveActivityDue } from "../domain/liveActivities.js";
import { findLinkedType, REACTIONS } from "../domain/reactions.js";
import { listExcludedUserIds } from "../friends/relations.js";
import { assertGatheringActive } from "../gatherings/assertGatheringActive.js";
import { CommandError } from "../lib/CommandError.js";
import { getVisibleDocument } from "../lib/documents.js";
import { requestLiveActivitySync } from "../liveActivities/requestLiveActivitySync.js";
import { notifyLike } from "../notifications/notifyLike.js";
import { assertStoryVisible } from "../stories/assertStoryVisible.js";

/** Returns the document at `reference`, or refuses unless the caller may add a reaction of `type` to it. */
async function getAllowedTarget(context, type, reference) {
  const { db, userId, now } = context;
  const { collection, ownerField, isLike } = REACTIONS[type];
  const [target, excludedUserIds] = await Promise.all([getVisibleDocument(reference), listExcludedUserIds(db, userId)]);
  if (isLike && target[ownerField] === userId) {
    throw new CommandError("own_content", `userId ${userId} owns targetId ${target.id}`);
  }
  if (excludedUserIds.includes(target[ownerField])) {
    throw new CommandError("blocked", `a block exists between userId ${userId} and the owner of targetId ${target.id}`);
  }
  if (collection === "gatherings") {
    assertGatheringActive(target, now);
  }
  if (collection === "stories") {
    await assertStoryVisible(context, target);
  }
  return target;
}

/** Brings the reaction of `snapshot` to `isActive`, and returns the change of its count: -1, 0 or 1. */
function writeReaction({ db, userId, now }, transaction, snapshot, { type, isActive }) {
  if (snapshot.exists === isActive) {
    return 0;
  }
  const { countField, indexField } = REACTIONS[type];
  const targetReference = snapshot.ref.parent.parent;
  const countDelta = isActive ? 1 : -1;
  const indexChange = isActive ? FieldValue.arrayUnion(targetReference.id) : FieldValue.arrayRemove(targetReference.id);
  if (isActive) {
    transaction.create(snapshot.ref, { user_id: userId, created_at: now });
  } else {
    transaction.delete(snapshot.ref);
  }
  transaction.update(targetReference, { [countField]: FieldValue.increment(countDelta) });
  transaction.set(db.doc(`users/${userId}/indexes/reactions`), { [indexField]: indexChange }, { merge: true });
  return countDelta;
}

/**
 * Sets the caller's reaction to `isActive`; repeating it changes nothing. Returns the target's resulting `count`,
 * and the `linkedCount` of the linked type when there is one.
 */
export async function setReaction(context, { type: requestedType, targetId, isActive }) {
  const { db, userId, now } = context;
  const { collection, isLike } = REACTIONS[requestedType];
  const targetReference = db.doc(`${collection}/${targetId}`);
  const types = [requestedType, findLinkedType({ type: requestedType, isActive })].filter(Boolean);
  const references = types.map((type) => targetReference.collection(REACTIONS[type].subcollection).doc(userId));

  const { target, countDeltas } = await db.runTransaction(async (transaction) => {
    const [snapshots, storedTarget] = await Promise.all([
      transaction.getAll(...references),
      // Reading the target through the transaction would make simultaneous reactions contend for it.
      isActive ? getAllowedTarget(context, requestedType, targetReference) : getVisibleDocument(targetReference),
    ]);
    return {
      target: storedTarget,
      countDeltas: types.map((type, index) =>
        writeReaction(context, transaction, snapshots[index], { type, isActive }),
      ),
    };
  });

  if (isLike && countDeltas[0] > 0) {
    await notifyLike(context, requestedType, target);
  }
  if (types.includes("gathering_save") && isLiveActivityDue(target, now)) {
    await requestLiveActivitySync(context, userId);
  }
  const [count, linkedCount] = types.map((type, index) =>
    Math.max(target[REACTIONS[type].countField] + countDeltas[index], 0),
  );
  return types.length > 1 ? { count, linkedCount } : { count };
}

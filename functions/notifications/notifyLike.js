import { FieldValue } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { METROPOLITAN_TIME_ZONE } from "../domain/areas.js";
import { toLocalDate } from "../domain/dates.js";
import { REACTIONS } from "../domain/reactions.js";
import { findDocument } from "../lib/documents.js";
import { sendNotification } from "./sendNotification.js";

const TARGET_DESCRIBERS = {
  gathering_like: ({ id, title }) => ({ label: title, path: `gatherings/${id}` }),
  vehicle_like: ({ id, make, model }) => ({ label: `${make} ${model}`, path: `vehicles/${id}` }),
  story_like: ({ id, caption }) => ({ label: caption, path: `stories/${id}/stats` }),
};

// No transaction: simultaneous likes would contend for the group. `create` and `arrayUnion` are each atomic.
async function addLikeToGroup(context, type, target) {
  const { db, userId, user, now } = context;
  const ownerId = target[REACTIONS[type].ownerField];
  const id = `${type}_${target.id}_${toLocalDate(now, METROPOLITAN_TIME_ZONE)}`;
  const reference = db.doc(`users/${ownerId}/notifications/${id}`);
  const { label, path } = TARGET_DESCRIBERS[type](target);
  const params = { actor_id: userId, actor_name: user.display_name, label };

  const group = await findDocument(reference);
  if (group?.actor_ids.includes(userId)) {
    return;
  }
  const isFirstLike = !group && (await sendNotification(context, ownerId, { id, type, params, path }));
  if (!isFirstLike) {
    await reference.update({ params, actor_ids: FieldValue.arrayUnion(userId), is_read: false, created_at: now });
  }
}

/**
 * Notifies the owner of `target` of the caller's like. The likes of one target on one day form one notification, and
 * only the first is pushed. The like is already committed, so a failure is only logged.
 */
export async function notifyLike(context, reactionType, target) {
  try {
    await addLikeToGroup(context, reactionType, target);
  } catch (error) {
    logger.error(`notification of reactionType ${reactionType} for targetId ${target.id} failed`, error);
  }
}

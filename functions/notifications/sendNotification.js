import { createIfAbsent } from "./createIfAbsent.js";
import { sendPush } from "./sendPush.js";

// Messages have their own list and unread count.
const PUSH_ONLY_TYPES = ["message"];

/**
 * Adds a notification to the inbox of `recipientId` and pushes it. `path` is the link that a tap opens.
 * Resolves to false, and sends nothing, when the inbox already holds `id`.
 */
export async function sendNotification(context, recipientId, { id, type, params = {}, path = null }) {
  const { db, now } = context;
  const notification = { type, params, path, actor_ids: params.actor_id ? [params.actor_id] : [] };

  if (!PUSH_ONLY_TYPES.includes(type)) {
    const reference = db.doc(`users/${recipientId}/notifications/${id}`);
    const isCreated = await createIfAbsent(reference, { ...notification, is_read: false, created_at: now });
    if (!isCreated) {
      return false;
    }
  }
  await sendPush(context, recipientId, notification);
  return true;
}

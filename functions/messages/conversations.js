import { buildConversationId } from "../domain/messages.js";
import { truncateText } from "../lib/truncateText.js";

const MAX_PREVIEW_LENGTH = 140;

/** Returns what the conversation list and a push show of a message. */
export function buildPreview({ kind, text = "" }) {
  return { kind, text: truncateText(text, MAX_PREVIEW_LENGTH) };
}

/** The id is built from the caller's, so a command can only reach a conversation in which the caller takes part. */
export function getConversationReference({ db, userId }, otherUserId) {
  return db.doc(`conversations/${buildConversationId(userId, otherUserId)}`);
}

/** Applies the FieldValue `change` to the number of messages from `senderId` that `recipientId` has not read. */
export function updateUnreadCount(db, transaction, { recipientId, senderId, change }) {
  const reference = db.doc(`users/${recipientId}/indexes/messages`);
  transaction.set(reference, { unread_counts: { [senderId]: change } }, { merge: true });
}

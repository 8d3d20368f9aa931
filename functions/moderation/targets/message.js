import { FieldValue } from "firebase-admin/firestore";
import { findDocument } from "../../lib/documents.js";
import { buildPreview, getConversationReference, updateUnreadCount } from "../../messages/conversations.js";

const HIDDEN_PREVIEW = { kind: "hidden", text: "" };

export const messageTarget = {
  ownerField: "sender_id",

  getReference: (context, { targetId, ownerId }) =>
    getConversationReference(context, ownerId).collection("messages").doc(targetId),

  selectContent: ({ kind, text, media_url, duration_ms, waveform }) => ({
    text,
    image_urls: kind === "photo" ? [media_url] : [],
    voice_note: kind === "voice" ? { url: media_url, duration_ms, waveform } : null,
  }),

  async syncVisibility({ db }, transaction, message, { reference }) {
    const conversationReference = reference.parent.parent;
    const conversation = await findDocument(conversationReference, transaction);
    const recipientId = conversation.participant_ids.find((id) => id !== message.sender_id);
    const recipient = await findDocument(db.doc(`users/${recipientId}`), transaction);
    const isUnread = message.created_at > (conversation.read_times[recipientId] ?? 0);

    if (conversation.last_message.id === message.id) {
      const preview = message.is_hidden ? HIDDEN_PREVIEW : buildPreview(message);
      transaction.update(conversationReference, { last_message: { ...conversation.last_message, ...preview } });
    }
    if (isUnread && recipient && !recipient.deleted_at) {
      const change = FieldValue.increment(message.is_hidden ? -1 : 1);
      updateUnreadCount(db, transaction, { recipientId, senderId: message.sender_id, change });
    }
  },
};

import { FieldValue } from "firebase-admin/firestore";
import { MEDIA_KINDS_BY_MESSAGE_KIND } from "../domain/messages.js";
import { assertAccountActive } from "../lib/accountState.js";
import { assertOwner } from "../lib/assertOwner.js";
import { findDocuments } from "../lib/documents.js";
import { getOwnMedia, updateMediaReferences } from "../media/references.js";
import { sendNotification } from "../notifications/sendNotification.js";
import { authorizeMessage } from "./authorizeMessage.js";
import { buildPreview, getConversationReference, updateUnreadCount } from "./conversations.js";

// Dimensions and duration are those that the server measured, not the sender's claim.
async function buildContent(context, transaction, message) {
  if (message.kind === "text") {
    return { ...message, media_url: null };
  }
  const [{ width, height, durationMs }] = await getOwnMedia(context, transaction, {
    kind: MEDIA_KINDS_BY_MESSAGE_KIND[message.kind],
    urls: [message.media_url],
  });
  return { ...message, text: "", ...(message.kind === "photo" ? { width, height } : { duration_ms: durationMs }) };
}

export async function sendMessage(context, { messageId, recipientId, listingId, message }) {
  const { db, userId, user, now } = context;
  const conversationReference = getConversationReference(context, recipientId);
  const reference = conversationReference.collection("messages").doc(messageId);
  const preview = buildPreview(message);

  const isCreated = await db.runTransaction(async (transaction) => {
    const [sender, conversation, storedMessage] = await findDocuments(transaction, [
      db.doc(`users/${userId}`),
      conversationReference,
      reference,
    ]);
    assertAccountActive(sender);
    // A retry after a lost response.
    if (storedMessage) {
      assertOwner(storedMessage, "sender_id", userId);
      return false;
    }
    const listing = await authorizeMessage(context, transaction, {
      recipientId,
      requestedListingId: listingId,
      pinnedListingId: conversation?.listing_id,
    });
    const content = await buildContent(context, transaction, message);
    // Strictly increasing, so that a read time never covers a message that is committed after it.
    const sentAt = new Date(Math.max(now.getTime(), (conversation?.updated_at.getTime() ?? 0) + 1));

    transaction.create(reference, { ...content, sender_id: userId, is_hidden: false, created_at: sentAt });
    transaction.set(conversationReference, {
      participant_ids: [userId, recipientId].sort(),
      listing_id: listing?.id ?? null,
      last_message: { ...preview, id: messageId, sender_id: userId },
      read_times: conversation?.read_times ?? {},
      updated_at: sentAt,
    });
    updateUnreadCount(db, transaction, { recipientId, senderId: userId, change: FieldValue.increment(1) });
    updateMediaReferences(db, transaction, { reference, nextUrls: [content.media_url] });
    return true;
  });

  if (isCreated) {
    await sendNotification(context, recipientId, {
      id: `message-${messageId}`,
      type: "message",
      params: { ...preview, actor_id: userId, actor_name: user.display_name },
      path: `chats/${userId}`,
    });
  }
}

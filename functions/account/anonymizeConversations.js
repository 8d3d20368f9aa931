import { FieldValue } from "firebase-admin/firestore";
import { findDocument, parseSnapshot } from "../lib/documents.js";
import { deleteMatches, mapMatches, writeMatches } from "../lib/queries.js";
import { updateUnreadCount } from "../messages/conversations.js";
import { buildConversationQuery, buildSentMessageQuery } from "./userQueries.js";

// A photo or a voice identifies its sender, and nobody can read a hidden text, so those messages are deleted.
function anonymizeMessage(batch, snapshot) {
  if (snapshot.get("kind") === "text" && !snapshot.get("is_hidden")) {
    batch.update(snapshot.ref, { sender_id: null });
  } else {
    batch.delete(snapshot.ref);
  }
}

async function anonymizeConversation(db, conversation, userId) {
  const reference = db.doc(`conversations/${conversation.id}`);
  const otherUserId = conversation.participant_ids.find((id) => id !== userId);
  const otherUser = await findDocument(db.doc(`users/${otherUserId}`));
  if (!otherUser || otherUser.deleted_at) {
    await deleteMatches(reference.collection("messages"));
    await reference.delete();
    return;
  }

  await writeMatches(buildSentMessageQuery(reference, userId), anonymizeMessage);
  const isLastSender = conversation.last_message.sender_id === userId;
  const batch = db.batch().update(reference, {
    listing_id: null,
    [`read_times.${userId}`]: FieldValue.delete(),
    ...(isLastSender && { "last_message.sender_id": null, "last_message.kind": "text" }),
  });
  updateUnreadCount(db, batch, { recipientId: otherUserId, senderId: userId, change: FieldValue.delete() });
  await batch.commit();
}

/** Leaves the other participant the texts of `userId`, without a sender. A conversation with no reader is deleted. */
export async function anonymizeConversations({ db }, userId) {
  await mapMatches(buildConversationQuery(db, userId), (snapshot) =>
    anonymizeConversation(db, parseSnapshot(snapshot), userId),
  );
}

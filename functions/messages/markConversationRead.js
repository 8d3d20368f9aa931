import { FieldValue } from "firebase-admin/firestore";
import { getVisibleDocument } from "../lib/documents.js";
import { getConversationReference, updateUnreadCount } from "./conversations.js";

export async function markConversationRead(context, { otherUserId }) {
  const { db, userId } = context;
  const reference = getConversationReference(context, otherUserId);

  await db.runTransaction(async (transaction) => {
    const conversation = await getVisibleDocument(reference, transaction);
    transaction.update(reference, { read_times: { ...conversation.read_times, [userId]: conversation.updated_at } });
    updateUnreadCount(db, transaction, { recipientId: userId, senderId: otherUserId, change: FieldValue.delete() });
  });
}

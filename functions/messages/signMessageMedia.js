import { FieldPath, Filter } from "firebase-admin/firestore";
import { signMediaUrl } from "../media/signMediaUrl.js";
import { getConversationReference } from "./conversations.js";

function buildMessageFilter({ id, media_url }) {
  return Filter.and(Filter.where(FieldPath.documentId(), "==", id), Filter.where("media_url", "==", media_url));
}

// A count costs one read for all of `messages`, each of which matches at most one document.
async function areMessagesVisible(collection, messages) {
  const query = collection.where("is_hidden", "==", false).where(Filter.or(...messages.map(buildMessageFilter)));
  const snapshot = await query.count().get();
  return snapshot.data().count === messages.length;
}

async function filterVisibleMessages(collection, messages) {
  if (await areMessagesVisible(collection, messages)) {
    return messages;
  }
  const visibilities = await Promise.all(messages.map((message) => areMessagesVisible(collection, [message])));
  return messages.filter((message, index) => visibilities[index]);
}

async function signMessage(context, { id, media_url: mediaUrl }) {
  return {
    messageId: id,
    url: await signMediaUrl(context, mediaUrl),
    previewUrl: await signMediaUrl(context, mediaUrl, "medium"),
  };
}

/** Returns `{ messageId, url, previewUrl }` for each of `messages` that is visible in the caller's conversation. */
export async function signMessageMedia(context, { otherUserId, messages }) {
  const collection = getConversationReference(context, otherUserId).collection("messages");
  const visibleMessages = await filterVisibleMessages(collection, messages);
  return Promise.all(visibleMessages.map((message) => signMessage(context, message)));
}

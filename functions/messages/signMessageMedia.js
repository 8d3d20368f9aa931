import { parseSnapshot } from "../lib/documents.js";
import { signMediaUrl } from "../media/signMediaUrl.js";
import { getConversationReference } from "./conversations.js";

async function signMessage(context, { id, kind, media_url: mediaUrl }) {
  return {
    messageId: id,
    url: await signMediaUrl(context, mediaUrl),
    previewUrl: kind === "photo" ? await signMediaUrl(context, mediaUrl, "medium") : null,
  };
}

/** Returns `{ messageId, url, previewUrl }` for each visible media message of the caller's conversation. */
export async function signMessageMedia(context, { otherUserId, messageIds }) {
  const collection = getConversationReference(context, otherUserId).collection("messages");
  const snapshots = await context.db.getAll(...messageIds.map((messageId) => collection.doc(messageId)));
  const messages = snapshots.map(parseSnapshot).filter((message) => message?.media_url && !message.is_hidden);
  return Promise.all(messages.map((message) => signMessage(context, message)));
}

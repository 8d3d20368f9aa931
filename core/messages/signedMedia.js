import { MAX_SIGNED_MESSAGE_COUNT } from "@pleins-phares/functions/domain/messages";

/** Resolves to the `{ [messageId]: { url, previewUrl } }` of `messages` in the conversation with `otherUserId`. */
export async function fetchSignedMedia(session, otherUserId, messages) {
  const requests = [];
  for (let start = 0; start < messages.length; start += MAX_SIGNED_MESSAGE_COUNT) {
    const batch = messages
      .slice(start, start + MAX_SIGNED_MESSAGE_COUNT)
      .map(({ id, media_url }) => ({ id, media_url }));
    requests.push(session.runCommand("signMessageMedia", { otherUserId, messages: batch }));
  }
  const batches = await Promise.all(requests);
  return Object.fromEntries(batches.flat().map(({ messageId, ...urls }) => [messageId, urls]));
}

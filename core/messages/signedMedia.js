import { MAX_SIGNED_MESSAGE_COUNT } from "@pleins-phares/functions/domain/messages";

/** Resolves to the `{ [messageId]: { url, previewUrl } }` of `messageIds` in the conversation with `otherUserId`. */
export async function fetchSignedMedia(session, otherUserId, messageIds) {
  const requests = [];
  for (let start = 0; start < messageIds.length; start += MAX_SIGNED_MESSAGE_COUNT) {
    const batchIds = messageIds.slice(start, start + MAX_SIGNED_MESSAGE_COUNT);
    requests.push(session.runCommand("signMessageMedia", { otherUserId, messageIds: batchIds }));
  }
  const batches = await Promise.all(requests);
  return Object.fromEntries(batches.flat().map(({ messageId, ...urls }) => [messageId, urls]));
}

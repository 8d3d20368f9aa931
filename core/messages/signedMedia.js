import { MINUTE_MS } from "@pleins-phares/functions/domain/durations";
import { SIGNED_URL_LIFETIME_MS } from "@pleins-phares/functions/domain/media";
import { MAX_SIGNED_MESSAGE_COUNT } from "@pleins-phares/functions/domain/messages";

const RENEWAL_AGE_MS = SIGNED_URL_LIFETIME_MS - 5 * MINUTE_MS;

function createSignatureCache() {
  return new Map();
}

/** Returns the `{ [messageId]: { url, previewUrl } }` signed so far in the conversation with `otherUserId`. */
export function getSignedMedia(session, otherUserId) {
  return session.getStore(createSignatureCache).get(otherUserId) ?? {};
}

/** Signs those of `messageIds` whose URLs are missing or about to expire, and resolves to getSignedMedia. */
export async function fetchSignedMedia(session, otherUserId, messageIds) {
  const mediaByMessageId = { ...getSignedMedia(session, otherUserId) };
  const now = Date.now();
  const unsignedIds = messageIds.filter((id) => (mediaByMessageId[id]?.renewsAt ?? 0) <= now);

  for (let start = 0; start < unsignedIds.length; start += MAX_SIGNED_MESSAGE_COUNT) {
    const signedMessages = await session.runCommand("signMessageMedia", {
      otherUserId,
      messageIds: unsignedIds.slice(start, start + MAX_SIGNED_MESSAGE_COUNT),
    });
    for (const { messageId, ...urls } of signedMessages) {
      mediaByMessageId[messageId] = { ...urls, renewsAt: now + RENEWAL_AGE_MS };
    }
  }
  session.getStore(createSignatureCache).set(otherUserId, mediaByMessageId);
  return mediaByMessageId;
}

export const MAX_MESSAGE_LENGTH = 2000;
// signMessageMedia uses one disjunction per message, and Firestore limits their number in a query.
export const MAX_SIGNED_MESSAGE_COUNT = 20;
export const WAVEFORM_BAR_COUNT = 28;
export const MAX_WAVEFORM_LEVEL = 100;

/** The key of MEDIA_KINDS under which the file of each kind of message is uploaded. */
export const MEDIA_KINDS_BY_MESSAGE_KIND = { photo: "chat_photo", voice: "voice_note" };

/** No user id contains "~". firestore.rules reads the participants from this id. */
export function buildConversationId(firstUserId, secondUserId) {
  return [firstUserId, secondUserId].sort().join("~");
}

function isListingActive(listing) {
  return listing?.status === "active" && !listing.is_hidden;
}

/**
 * Returns the listing that a message to `recipientId` is about, preferably an active one, or null.
 * `requestedListing` counts only if the recipient sells it: a seller can answer a buyer, but cannot write first.
 */
export function selectListing({ recipientId, requestedListing, pinnedListing }) {
  const candidates = [requestedListing?.seller_id === recipientId && requestedListing, pinnedListing].filter(Boolean);
  return candidates.find(isListingActive) ?? candidates[0] ?? null;
}

/** Returns the error reason for which a message to `recipient` is refused, or null. `listing` is from selectListing. */
export function findMessagingRefusal({ recipient, isBlocked, isFriend, listing }) {
  if (!recipient || recipient.deleted_at || recipient.is_hidden) {
    return "recipient_unavailable";
  }
  if (isBlocked) {
    return "blocked";
  }
  if (isFriend || isListingActive(listing)) {
    return null;
  }
  return listing ? "conversation_closed" : "friendship_required";
}

import * as z from "zod";
import { mediaUrlSchema } from "./media.js";
import { buildTextSchema, idSchema } from "./schemas.js";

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

const messageSchema = z.discriminatedUnion("kind", [
  z.strictObject({ kind: z.literal("text"), text: buildTextSchema({ minLength: 1, maxLength: MAX_MESSAGE_LENGTH }) }),
  z.strictObject({ kind: z.literal("photo"), media_url: mediaUrlSchema }),
  z.strictObject({
    kind: z.literal("voice"),
    media_url: mediaUrlSchema,
    waveform: z.array(z.int().min(0).max(MAX_WAVEFORM_LEVEL)).length(WAVEFORM_BAR_COUNT),
  }),
]);

export const sendMessageSchema = z.strictObject({
  messageId: idSchema,
  recipientId: idSchema,
  // The Functions SDK sends undefined as null.
  listingId: idSchema.nullish(),
  message: messageSchema,
});

export const markConversationReadSchema = z.strictObject({ otherUserId: idSchema });

export const signMessageMediaSchema = z.strictObject({
  otherUserId: idSchema,
  messages: z
    .array(z.strictObject({ id: idSchema, media_url: mediaUrlSchema }))
    .min(1)
    .max(MAX_SIGNED_MESSAGE_COUNT),
});

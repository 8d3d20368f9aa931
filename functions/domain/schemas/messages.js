import * as z from "zod";
import { MAX_MESSAGE_LENGTH, MAX_SIGNED_MESSAGE_COUNT, MAX_WAVEFORM_LEVEL, WAVEFORM_BAR_COUNT } from "../messages.js";
import { buildTextSchema, idSchema } from "./common.js";
import { mediaUrlSchema } from "./media.js";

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

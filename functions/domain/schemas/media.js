import * as z from "zod";
import { MAX_MASK_COUNT, MEDIA_KEY_PATTERN, MEDIA_KINDS } from "../media.js";
import { idSchema } from "./common.js";

const MAX_MEDIA_URL_LENGTH = 500;

export const mediaUrlSchema = z.string().max(MAX_MEDIA_URL_LENGTH).regex(MEDIA_KEY_PATTERN, "media_not_found");

export const createUploadSchema = z.strictObject({
  kind: z.enum(Object.keys(MEDIA_KINDS)),
  contentType: z.string().regex(/^(image|video|audio)\/[\w.+-]{1,40}$/),
  byteCount: z.int().positive(),
});

const fractionSchema = z.number().min(0).max(1);

export const finalizeUploadSchema = z.strictObject({
  mediaId: idSchema,
  // Rectangles to paint over, as fractions of the upright image.
  masks: z
    .array(z.strictObject({ x: fractionSchema, y: fractionSchema, width: fractionSchema, height: fractionSchema }))
    .max(MAX_MASK_COUNT)
    .default([]),
});

export const removeUploadSchema = z.strictObject({ url: mediaUrlSchema });

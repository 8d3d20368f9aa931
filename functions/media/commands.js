import { HOUR_MS } from "../domain/durations.js";
import { createUploadSchema, finalizeUploadSchema, removeUploadSchema } from "../domain/schemas/media.js";
import { createUpload } from "./createUpload.js";
import { finalizeUpload } from "./finalizeUpload.js";
import { removeUpload } from "./removeUpload.js";

const rateLimit = { maxCallCount: 200, windowMs: HOUR_MS };

export const uploadCommands = {
  createUpload: { handler: createUpload, schema: createUploadSchema, rateLimit },
  removeUpload: { handler: removeUpload, schema: removeUploadSchema, rateLimit },
};

/** The table behind the `processMedia` callable, which has more memory. */
export const mediaProcessingCommands = {
  finalizeUpload: { handler: finalizeUpload, schema: finalizeUploadSchema, rateLimit },
};

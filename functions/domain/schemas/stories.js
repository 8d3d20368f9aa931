import * as z from "zod";
import {
  MAX_CAPTION_LENGTH,
  MAX_OVERLAY_LENGTH,
  MAX_SIGNED_STORY_COUNT,
  OVERLAY_STYLES,
  STORY_AUDIENCES,
} from "../stories.js";
import { buildTextSchema, idSchema } from "./common.js";
import { mediaUrlSchema } from "./media.js";

// `x` and `y` locate the centre of the text, as fractions of the 9:16 canvas. An empty `text` shows nothing.
const overlaySchema = z.strictObject({
  text: buildTextSchema({ maxLength: MAX_OVERLAY_LENGTH }),
  style: z.enum(OVERLAY_STYLES),
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});

/** What the author chooses in the editor, besides the media. */
export const storyDraftSchema = z.strictObject({
  audience: z.enum(STORY_AUDIENCES),
  caption: buildTextSchema({ maxLength: MAX_CAPTION_LENGTH }),
  overlay: overlaySchema,
  linked_gathering_id: idSchema.nullable(),
  linked_vehicle_id: idSchema.nullable(),
});

export const createStorySchema = z.strictObject({
  storyId: idSchema,
  story: storyDraftSchema
    .extend({ media_url: mediaUrlSchema, poster_url: mediaUrlSchema.nullable() })
    .refine((story) => !(story.linked_gathering_id && story.linked_vehicle_id), {
      path: ["linked_vehicle_id"],
      message: "invalid_value",
    }),
});

export const storyIdSchema = z.strictObject({ storyId: idSchema });

export const signStoryMediaSchema = z.strictObject({
  storyIds: z.array(idSchema).min(1).max(MAX_SIGNED_STORY_COUNT),
});

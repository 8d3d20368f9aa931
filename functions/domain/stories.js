import * as z from "zod";
import { DAY_MS } from "./durations.js";
import { mediaUrlSchema } from "./media.js";
import { buildTextSchema, idSchema } from "./schemas.js";

export const STORY_LIFETIME_MS = DAY_MS;
/** How long after its publication a story and its stats are kept for the author. */
export const STORY_RETENTION_MS = 30 * DAY_MS;
export const MAX_ACTIVE_STORY_COUNT = 30;
export const MAX_SIGNED_STORY_COUNT = 30;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_OVERLAY_LENGTH = 80;
export const OVERLAY_STYLES = ["accent", "light", "dark", "plate", "plain"];
export const STORY_AUDIENCES = ["public", "friends"];
export const MEDIA_KINDS_BY_AUDIENCE = { public: "public_story", friends: "friends_story" };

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

/** Also accepts an entry of a summary or of the seen stories. The stored `is_expired` can lag behind `expires_at`. */
export function isStoryActive({ expires_at }, now) {
  return expires_at > now;
}

/** Returns the story audiences that a member of `viewerAudience` may watch: friends also see public stories. */
export function listVisibleAudiences(viewerAudience) {
  return viewerAudience === "friends" ? STORY_AUDIENCES : ["public"];
}

/** The public URLs of a story stop serving when it expires. */
export function hasPrivateMedia({ audience, is_expired }) {
  return audience === "friends" || is_expired;
}

/** Returns the URL of a story's photo, or of its video's poster. */
export function getStoryImageUrl({ poster_url, media_url }) {
  return poster_url ?? media_url;
}

export function listStoryMediaUrls({ media_url, poster_url }) {
  return [media_url, poster_url].filter(Boolean);
}

/** Returns the error reason for which `userId` may not watch `story`, or null. Its author may, even after expiry. */
export function findStoryRefusal(story, { userId, relations, now }) {
  if (story.author_id === userId) {
    return null;
  }
  if (relations.excluded_user_ids.includes(story.author_id)) {
    return "blocked";
  }
  if (story.audience === "friends" && !relations.friend_ids.includes(story.author_id)) {
    return "not_found";
  }
  return isStoryActive(story, now) ? null : "story_expired";
}

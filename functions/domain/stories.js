import { DAY_MS } from "./durations.js";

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

import { HOUR_MS } from "../../functions/domain/durations";
import { NOW, PHOTO_URL } from "./builders";

export function buildStoryInput(overrides) {
  return {
    audience: "public",
    caption: "Les cols sont secs",
    overlay: { text: "", style: "accent", x: 0.5, y: 0.26 },
    linked_gathering_id: null,
    linked_vehicle_id: null,
    media_url: PHOTO_URL,
    poster_url: null,
    ...overrides,
  };
}

/** Builds a story as the app reads it, published `ageHours` before NOW. */
export function buildStory({ ageHours = 2, ...overrides } = {}) {
  return {
    ...buildStoryInput(),
    author_id: "lea",
    media_type: "image",
    duration_ms: null,
    view_count: 0,
    like_count: 0,
    is_hidden: false,
    is_expired: false,
    created_at: NOW.getTime() - ageHours * HOUR_MS,
    expires_at: NOW.getTime() + (24 - ageHours) * HOUR_MS,
    ...overrides,
  };
}

/** Builds the summary of an author's only story, whose id is `<authorId>-1`. */
export function buildStorySummary(authorId, { audience = "public", ageHours } = {}) {
  const { expires_at } = buildStory({ ageHours });
  return {
    author_id: authorId,
    audience,
    handle: authorId,
    display_name: authorId,
    avatar_url: null,
    stories: [{ id: `${authorId}-1`, expires_at }],
    expires_at,
  };
}

import { MEDIA_KINDS_BY_AUDIENCE } from "../../functions/domain/stories";
import { NOW } from "./builders";
import { runCommand, uploadMedia } from "./server";
import { buildStoryInput } from "./stories";

/** Uploads a photo, publishes it at `now` and resolves to its URL. */
export async function publishStory(userId, storyId, { audience = "public", now = NOW, ...overrides } = {}) {
  const { url } = await uploadMedia(userId, MEDIA_KINDS_BY_AUDIENCE[audience]);
  const story = buildStoryInput({ audience, media_url: url, ...overrides });
  await runCommand(userId, "createStory", { storyId, story }, { now });
  return url;
}

export function viewStory(userId, storyId, contextOverrides) {
  return runCommand(userId, "recordStoryView", { storyId }, contextOverrides);
}

export function likeStory(userId, storyId, contextOverrides) {
  return runCommand(userId, "setReaction", { type: "story_like", targetId: storyId, isActive: true }, contextOverrides);
}

export function signStoryMedia(userId, storyIds, contextOverrides) {
  return runCommand(userId, "signStoryMedia", { storyIds }, contextOverrides);
}

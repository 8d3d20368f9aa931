import { isStoryActive } from "../domain/stories.js";
import { getRelation } from "../friends/relations.js";
import { CommandError } from "../lib/CommandError.js";

/** Refuses unless the caller may watch `story`. Its author always may, even after it has expired. */
export async function assertStoryVisible(context, story) {
  const { userId, now } = context;
  if (story.author_id === userId) {
    return;
  }
  const { isFriend, isBlocked } = await getRelation(context, story.author_id);
  if (isBlocked) {
    throw new CommandError("blocked", `a block exists between userId ${userId} and the author of storyId ${story.id}`);
  }
  if (story.audience === "friends" && !isFriend) {
    throw new CommandError("not_found", `userId ${userId} is not in the audience of storyId ${story.id}`);
  }
  if (!isStoryActive(story, now)) {
    throw new CommandError("story_expired", `storyId ${story.id} expired at ${story.expires_at.toISOString()}`);
  }
}

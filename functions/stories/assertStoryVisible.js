import { findStoryRefusal } from "../domain/stories.js";
import { getRelationsReference } from "../friends/relations.js";
import { CommandError } from "../lib/CommandError.js";
import { findDocument } from "../lib/documents.js";

/** Refuses unless the caller may watch `story`. */
export async function assertStoryVisible({ db, userId, now }, story) {
  const relations = await findDocument(getRelationsReference(db, userId));
  const reason = findStoryRefusal(story, { userId, relations, now });
  if (reason) {
    throw new CommandError(reason, `userId ${userId} may not watch storyId ${story.id}`);
  }
}

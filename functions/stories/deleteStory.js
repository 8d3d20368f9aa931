import { assertOwner } from "../lib/assertOwner.js";
import { findDocument } from "../lib/documents.js";
import { purgeStory } from "./purgeStory.js";

export async function deleteStory(context, { storyId }) {
  const story = await findDocument(context.db.doc(`stories/${storyId}`));
  // A retry after a lost response.
  if (!story) {
    return;
  }
  assertOwner(story, "author_id", context.userId);
  await purgeStory(context, story);
}

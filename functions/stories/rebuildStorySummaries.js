// `story_summaries/{authorId}_{audience}` lists the active stories of one author that one audience may watch.
// The "friends" summary includes the public stories, so that the strip reads one document per author.
import { isStoryActive, listVisibleAudiences, STORY_AUDIENCES } from "../domain/stories.js";
import { findDocument, parseSnapshot } from "../lib/documents.js";

function buildSummary(author, audience, stories) {
  return {
    author_id: author.id,
    audience,
    handle: author.handle,
    display_name: author.display_name,
    avatar_url: author.avatar_url,
    stories: stories.map(({ id, expires_at }) => ({ id, expires_at })),
    expires_at: stories.at(-1).expires_at,
  };
}

/**
 * Rewrites the summaries of `authorId` from the stories that are neither expired nor hidden, and returns those stories.
 * It reads and then writes, so call it between the reads and the writes of `transaction`.
 * `changedStories` are the stories that the transaction writes, as they will be once it has committed.
 */
export async function rebuildStorySummaries({ db, now }, transaction, authorId, changedStories = []) {
  const author = await findDocument(db.doc(`users/${authorId}`), transaction);
  const { docs: snapshots } = await transaction.get(
    db.collection("stories").where("author_id", "==", authorId).where("is_expired", "==", false),
  );
  const storiesById = new Map([...snapshots.map(parseSnapshot), ...changedStories].map((story) => [story.id, story]));
  const activeStories = [...storiesById.values()]
    .filter((story) => !story.is_hidden && isStoryActive(story, now))
    .sort((first, second) => first.expires_at - second.expires_at);

  for (const audience of STORY_AUDIENCES) {
    const reference = db.doc(`story_summaries/${authorId}_${audience}`);
    const stories = activeStories.filter((story) => listVisibleAudiences(audience).includes(story.audience));
    if (stories.length > 0) {
      transaction.set(reference, buildSummary(author, audience, stories));
    } else {
      transaction.delete(reference);
    }
  }
  return activeStories;
}

import { isStoryActive } from "@pleins-phares/functions/domain/stories";

/**
 * Returns the active `summaries` with `isOwn`, `isFriend` and `hasUnseen`, in the order of the strip:
 * the user, friends, then others; within a group and a `pageIndex`, unseen first, then newest first.
 * A page that loads during a scroll therefore moves no entry. An author who is on two pages, having deleted their
 * newest story between the two reads, is listed once.
 */
export function buildStripEntries(summaries, { userId, friendIds, seenStoryIds, now }) {
  const activeSummaries = summaries.filter((summary) => isStoryActive(summary, now));
  const authorIds = activeSummaries.map((summary) => summary.author_id);
  return activeSummaries
    .filter((summary, index) => authorIds.indexOf(summary.author_id) === index)
    .map((summary) => ({
      ...summary,
      isOwn: summary.author_id === userId,
      isFriend: friendIds.includes(summary.author_id),
      hasUnseen: summary.stories.some((story) => isStoryActive(story, now) && !seenStoryIds.includes(story.id)),
    }))
    .sort(
      (first, second) =>
        second.isOwn - first.isOwn ||
        second.isFriend - first.isFriend ||
        first.pageIndex - second.pageIndex ||
        second.hasUnseen - first.hasUnseen ||
        second.expires_at - first.expires_at,
    );
}

/** Returns the story at which an author's `stories` start playing: the first unseen one, or else the first. */
export function findStartingStory(stories, seenStoryIds) {
  return stories.find(({ id }) => !seenStoryIds.includes(id)) ?? stories[0];
}

/** Finds `story` among `stories` or, when it has expired or been deleted, the one that followed it. */
export function findStoryOrSuccessor(stories, story) {
  return stories.find(({ id }) => id === story.id) ?? stories.find(({ created_at }) => created_at > story.created_at);
}

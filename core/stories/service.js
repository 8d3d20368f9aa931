import { buildRelationsQuery } from "@core/friends/relations";
import { splitIntoChunks } from "@core/lib/batchReads";
import { fetchProfiles } from "@core/profiles/service";
import {
  listVisibleAudiences,
  MAX_ACTIVE_STORY_COUNT,
  MAX_SIGNED_STORY_COUNT,
  STORY_RETENTION_MS,
} from "@pleins-phares/functions/domain/stories";

const ARCHIVE_PAGE_SIZE = 30;
const VIEWER_PAGE_SIZE = 20;

/** Resolves to the active stories of `authorId` that the user may watch, oldest first. */
export async function fetchActiveStories(session, { authorId, now }) {
  const relations = await session.queryClient.fetchQuery(buildRelationsQuery(session));
  const viewerAudience = [session.userId, ...relations.friend_ids].includes(authorId) ? "friends" : "public";
  const { items } = await session.database.getPage({
    path: "stories",
    filters: [
      ["author_id", "==", authorId],
      ["audience", "in", listVisibleAudiences(viewerAudience)],
      ["is_hidden", "==", false],
      ["is_expired", "==", false],
      ["expires_at", ">", new Date(now)],
    ],
    order: [["expires_at", "asc"]],
    limit: MAX_ACTIVE_STORY_COUNT,
  });
  return items;
}

/** Fetches a page of the user's own stories, expired ones included, newest first. */
export function fetchStoryArchive({ database, userId }, { now, cursor }) {
  return database.getPage({
    path: "stories",
    filters: [
      ["author_id", "==", userId],
      ["is_hidden", "==", false],
      ["created_at", ">", new Date(now - STORY_RETENTION_MS)],
    ],
    order: [["created_at", "desc"]],
    limit: ARCHIVE_PAGE_SIZE,
    cursor,
  });
}

/** Fetches a page of the views of one of the user's stories, newest first, each with `hasLiked`. */
export async function fetchStoryViews(session, { storyId, cursor }) {
  const { database } = session;
  const page = await database.getPage({
    path: `stories/${storyId}/views`,
    order: [["created_at", "desc"]],
    limit: VIEWER_PAGE_SIZE,
    cursor,
  });
  const userIds = page.items.map((view) => view.user_id);
  if (userIds.length === 0) {
    return page;
  }
  const [likes, profiles] = await Promise.all([
    database.getPage({
      path: `stories/${storyId}/likes`,
      filters: [["user_id", "in", userIds]],
      limit: VIEWER_PAGE_SIZE,
    }),
    fetchProfiles(session, userIds),
  ]);
  const items = page.items
    .filter((view, index) => profiles[index])
    .map((view) => ({ ...view, hasLiked: likes.items.some((like) => like.user_id === view.user_id) }));
  return { ...page, items };
}

export function buildSeenStoryIdsQuery({ database, userId }) {
  return {
    queryKey: ["indexes", "stories"],
    async queryFn() {
      const index = await database.getDocument(`users/${userId}/indexes/stories`);
      return index?.seen_stories.map(({ id }) => id) ?? [];
    },
  };
}

export async function recordStoryView(session, storyId) {
  await session.runCommand("recordStoryView", { storyId });
  session.queryClient.setQueryData(buildSeenStoryIdsQuery(session).queryKey, (storyIds = []) => [...storyIds, storyId]);
}

/** Resolves to the `{ [storyId]: { thumbnailUrl, imageUrl, videoUrl } }` of `stories` with private media. */
export async function signStoryMedia(session, stories) {
  const batches = await Promise.all(
    splitIntoChunks(stories, MAX_SIGNED_STORY_COUNT).map((batch) =>
      session.runCommand("signStoryMedia", { storyIds: batch.map(({ id }) => id) }),
    ),
  );
  return Object.fromEntries(batches.flat().map(({ storyId, ...urls }) => [storyId, urls]));
}

export function createStory(session, { storyId, story }) {
  return session.runCommand("createStory", { storyId, story });
}

export function deleteStory(session, storyId) {
  return session.runCommand("deleteStory", { storyId });
}

export function sendStoryReply(session, { messageId, authorId, text }) {
  return session.runCommand("sendMessage", { messageId, recipientId: authorId, message: { kind: "text", text } });
}

// The strip pages through the friends' summaries, then through the public ones. A query names at most
// MAX_IN_VALUE_COUNT authors, so the friends are divided into batches that share each page.
// A cursor is `{ friendBatches: [{ index, cursor }], publicCursor }`, without the batches that have ended.
import { buildRelationsQuery } from "@core/friends/relations";
import { MAX_IN_VALUE_COUNT } from "@core/lib/batchReads";

const PAGE_SIZE = 12;
// A shorter page would not fill the screen, so the user could not scroll to request the next one.
const MIN_PAGE_SIZE = 6;

function fetchSummaries({ database }, { audience, filters = [], now, limit, cursor }) {
  return database.getPage({
    path: "story_summaries",
    filters: [["audience", "==", audience], ...filters, ["expires_at", ">", new Date(now)]],
    order: [["expires_at", "desc"]],
    limit,
    cursor,
  });
}

function fetchAuthorSummaries(session, { authorIds, ...options }) {
  return fetchSummaries(session, { audience: "friends", filters: [["author_id", "in", authorIds]], ...options });
}

// Round-robin gives batches of equal size, since each gets an equal share of a page.
function distributeFriendIds(friendIds) {
  const batchCount = Math.ceil(friendIds.length / MAX_IN_VALUE_COUNT);
  const batches = Array.from({ length: batchCount }, () => []);
  friendIds.forEach((friendId, index) => batches[index % batchCount].push(friendId));
  return batches;
}

async function fetchFriendPage(session, { idsByBatch, now, cursor: { friendBatches } }) {
  // The last batch of the cursor may no longer exist after a friend has been removed.
  const existingBatches = friendBatches.filter(({ index }) => index < idsByBatch.length);
  const limit = Math.ceil(PAGE_SIZE / existingBatches.length);
  const pages = await Promise.all(
    existingBatches.map(async ({ index, cursor }) => ({
      index,
      ...(await fetchAuthorSummaries(session, { authorIds: idsByBatch[index], now, limit, cursor })),
    })),
  );
  const remainingBatches = pages
    .filter((page) => page.nextCursor)
    .map(({ index, nextCursor }) => ({ index, cursor: nextCursor }));
  return { items: pages.flatMap((page) => page.items), nextCursor: { friendBatches: remainingBatches } };
}

async function fetchPublicPage(session, { skippedIds, now, cursor: { publicCursor } }) {
  const page = await fetchSummaries(session, { audience: "public", now, limit: PAGE_SIZE, cursor: publicCursor });
  return {
    items: page.items.filter((summary) => !skippedIds.includes(summary.author_id)),
    nextCursor: page.nextCursor && { friendBatches: [], publicCursor: page.nextCursor },
  };
}

/** Fetches a page of the strip: one summary per author, the user aside. */
export async function fetchStorySummaries(session, { now, cursor }) {
  // The rules deny a whole query that names a former friend, so the first page does not trust the cached relations.
  const { friend_ids: friendIds, excluded_user_ids: excludedUserIds } = await session.queryClient.fetchQuery({
    ...buildRelationsQuery(session),
    staleTime: cursor ? Infinity : 0,
  });
  const idsByBatch = distributeFriendIds(friendIds);
  const skippedIds = [session.userId, ...friendIds, ...excludedUserIds];

  const items = [];
  let nextCursor = cursor ?? { friendBatches: idsByBatch.map((ids, index) => ({ index })) };
  while (nextCursor && items.length < MIN_PAGE_SIZE) {
    const fetchPage = nextCursor.friendBatches.length > 0 ? fetchFriendPage : fetchPublicPage;
    const page = await fetchPage(session, { idsByBatch, skippedIds, now, cursor: nextCursor });
    items.push(...page.items);
    nextCursor = page.nextCursor;
  }
  return { items, nextCursor };
}

/** Resolves to the summary of the user's active stories, or to null without any. */
export async function fetchOwnSummary(session, now) {
  const { items } = await fetchAuthorSummaries(session, { authorIds: [session.userId], now, limit: 1 });
  return items[0] ?? null;
}

import { buildRelationsQuery } from "@core/friends/relations";

const MAX_IN_FILTER_VALUE_COUNT = 30;
const PUBLIC_PAGE_SIZE = 12;

function buildSummaryQuery({ audience, now, filters = [], limit, cursor }) {
  return {
    path: "story_summaries",
    filters: [["audience", "==", audience], ...filters, ["expires_at", ">", new Date(now)]],
    order: [["expires_at", "desc"]],
    limit,
    cursor,
  };
}

async function fetchFriendSummaries({ database }, { authorIds, now }) {
  const requests = [];
  for (let start = 0; start < authorIds.length; start += MAX_IN_FILTER_VALUE_COUNT) {
    const batchIds = authorIds.slice(start, start + MAX_IN_FILTER_VALUE_COUNT);
    const filters = [["author_id", "in", batchIds]];
    requests.push(database.getPage(buildSummaryQuery({ audience: "friends", now, filters, limit: batchIds.length })));
  }
  const pages = await Promise.all(requests);
  return pages.flatMap((page) => page.items);
}

async function fetchPublicSummaries({ database }, { skippedIds, now, cursor }) {
  const page = await database.getPage(buildSummaryQuery({ audience: "public", now, limit: PUBLIC_PAGE_SIZE, cursor }));
  return { ...page, items: page.items.filter((summary) => !skippedIds.includes(summary.author_id)) };
}

/** Fetches one summary per author. The first page has the user's and every friend's; each page has other authors'. */
export async function fetchStorySummaries(session, { now, cursor }) {
  // The rules deny a whole query that names a former friend, so the first page does not trust the cached relations.
  const relations = await session.queryClient.fetchQuery({
    ...buildRelationsQuery(session),
    staleTime: cursor ? Infinity : 0,
  });
  const authorIds = [session.userId, ...relations.friend_ids];
  const [friendSummaries, { items, nextCursor }] = await Promise.all([
    cursor ? [] : fetchFriendSummaries(session, { authorIds, now }),
    fetchPublicSummaries(session, { skippedIds: [...authorIds, ...relations.excluded_user_ids], now, cursor }),
  ]);
  const summaries = [...friendSummaries, ...items];

  // A list that has not grown does not ask for its next page again.
  if (summaries.length === 0 && nextCursor) {
    return fetchStorySummaries(session, { now, cursor: nextCursor });
  }
  return { items: summaries, nextCursor };
}

import { useRelations, useUnblockedItems } from "@core/friends/relations";
import { buildPagedQuery } from "@core/lib/queryClient";
import { useSession } from "@core/lib/session";
import { useAccumulatedIds } from "@core/lib/useAccumulatedIds";
import { useNow } from "@core/lib/useNow";
import { usePageRequest } from "@core/lib/usePageRequest";
import { MINUTE_MS } from "@pleins-phares/functions/domain/durations";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { OWN_SUMMARY_KEY, useSeenStoryIds } from "./hooks";
import { buildStripEntries } from "./ordering";
import { fetchOwnSummary, fetchStorySummaries } from "./stripService";

const STALE_TIME_MS = 10 * MINUTE_MS;
const PREFETCHED_AUTHOR_COUNT = 2;

function listIndexedSummaries({ pages }) {
  return pages.flatMap((page, pageIndex) => page.items.map((summary) => ({ ...summary, pageIndex })));
}

function useStripEntries(queryOptions) {
  const session = useSession();
  const now = useNow();
  const { data: ownSummary } = useQuery({
    queryKey: OWN_SUMMARY_KEY,
    queryFn: () => fetchOwnSummary(session, now),
    ...queryOptions,
  });
  const query = useInfiniteQuery(
    buildPagedQuery({
      queryKey: ["stories", "summaries", "others"],
      fetchPage: (cursor) => fetchStorySummaries(session, { now, cursor }),
      select: listIndexedSummaries,
      ...queryOptions,
    }),
  );
  const summaries = [ownSummary, ...useUnblockedItems(query.data, "author_id")].filter(Boolean);
  const entries = buildStripEntries(summaries, {
    userId: session.userId,
    friendIds: useRelations().friend_ids,
    seenStoryIds: useSeenStoryIds(),
    now,
  });
  return { query, entries };
}

/** Returns the `entries` of the strip in order, and the paged `query` of other users' summaries. */
export function useStoryStrip() {
  // The stored cache shows at once, but may predate a story published just before the app closed.
  return useStripEntries({ staleTime: STALE_TIME_MS, refetchOnMount: "always" });
}

/**
 * Returns the authors that the viewer plays: `authorId` alone or, when `followsStrip`, the other users of the strip.
 * Their order stays the same as their stories are seen, and the next page is fetched before the last one plays.
 */
export function useAuthorSequence(authorId, followsStrip) {
  const { query, entries } = useStripEntries({ enabled: false });
  const stripAuthorIds = useAccumulatedIds(entries.filter(({ isOwn }) => !isOwn).map((entry) => entry.author_id));
  const isNearEnd = followsStrip && stripAuthorIds.slice(-PREFETCHED_AUTHOR_COUNT).includes(authorId);
  usePageRequest(query, isNearEnd);
  return followsStrip ? stripAuthorIds : [authorId];
}

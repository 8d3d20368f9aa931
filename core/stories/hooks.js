import { useRelations, useUnblockedItems } from "@core/friends/relations";
import { buildPagedQuery } from "@core/lib/queryClient";
import { useSession } from "@core/lib/session";
import { useNow } from "@core/lib/useNow";
import { useWrite } from "@core/lib/useWrite";
import { MINUTE_MS } from "@pleins-phares/functions/domain/durations";
import { isStoryActive } from "@pleins-phares/functions/domain/stories";
import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { buildStripEntries } from "./ordering";
import {
  buildSeenStoryIdsQuery,
  createStory,
  deleteStory,
  fetchActiveStories,
  fetchStoryArchive,
  fetchStoryViews,
  recordStoryView,
} from "./service";
import { createViewerStore } from "./store";
import { fetchStorySummaries } from "./stripService";

const INVALIDATED_KEYS = [["stories"]];
// The strip reads one summary per friend with a story, too many for each return to the foreground.
const STRIP_STALE_TIME_MS = 10 * MINUTE_MS;

export function useViewerStore() {
  return useStore(useSession().getStore(createViewerStore));
}

export function useSeenStoryIds() {
  return useQuery(buildSeenStoryIdsQuery(useSession())).data ?? [];
}

/** Returns the paged `query` of the summaries, and the `entries` of the strip in order. */
export function useStoryStrip() {
  const session = useSession();
  const now = useNow();
  const query = useInfiniteQuery(
    buildPagedQuery({
      queryKey: ["stories", "summaries"],
      fetchPage: (cursor) => fetchStorySummaries(session, { now, cursor }),
      staleTime: STRIP_STALE_TIME_MS,
      // The stored cache shows at once, but may predate a story published just before the app closed.
      refetchOnMount: "always",
    }),
  );
  const entries = buildStripEntries(useUnblockedItems(query.data, "author_id"), {
    userId: session.userId,
    friendIds: useRelations().friend_ids,
    seenStoryIds: useSeenStoryIds(),
    now,
  });
  return { query, entries };
}

/** Returns the function that fetches the strip again and marks every cached story as stale. */
export function useRefreshStories() {
  const session = useSession();
  const queryKeys = [...INVALIDATED_KEYS, buildSeenStoryIdsQuery(session).queryKey];
  return () => Promise.all(queryKeys.map((queryKey) => session.queryClient.invalidateQueries({ queryKey })));
}

/** Returns the `query` of an author's stories, and its `items` without those that have expired since. */
export function useActiveStories(authorId, isEnabled = true) {
  const session = useSession();
  const now = useNow();
  const query = useQuery({
    queryKey: ["stories", "active", authorId],
    queryFn: () => fetchActiveStories(session, { authorId, now }),
    enabled: isEnabled,
  });
  return { query, items: useUnblockedItems(query.data, "author_id").filter((story) => isStoryActive(story, now)) };
}

export function useStoryArchive(isEnabled = true) {
  const session = useSession();
  const now = useNow();
  return useInfiniteQuery(
    buildPagedQuery({
      queryKey: ["stories", "archive"],
      fetchPage: (cursor) => fetchStoryArchive(session, { now, cursor }),
      enabled: isEnabled,
      staleTime: 0,
    }),
  );
}

export function useStoryViews(storyId) {
  const session = useSession();
  const query = useInfiniteQuery(
    buildPagedQuery({
      queryKey: ["views", storyId],
      fetchPage: (cursor) => fetchStoryViews(session, { storyId, cursor }),
      staleTime: 0,
    }),
  );
  return { query, items: useUnblockedItems(query.data, "user_id") };
}

/** Records the view of a story once `isShown`. After a failure the story stays unseen, so its next view is sent. */
export function useRecordStoryView(storyId, isShown) {
  const session = useSession();
  const isSeen = useSeenStoryIds().includes(storyId);
  const { mutate: recordView } = useMutation({ mutationFn: (id) => recordStoryView(session, id) });
  useEffect(() => {
    if (isShown && !isSeen) {
      recordView(storyId);
    }
  }, [isShown, isSeen, storyId, recordView]);
}

export function useCreateStory() {
  return useWrite(createStory, INVALIDATED_KEYS);
}

export function useDeleteStory() {
  return useWrite(deleteStory, INVALIDATED_KEYS);
}

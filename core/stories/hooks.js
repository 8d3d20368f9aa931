import { useUnblockedItems } from "@core/friends/relations";
import { buildPagedQuery } from "@core/lib/queryClient";
import { useSession } from "@core/lib/session";
import { useNow } from "@core/lib/useNow";
import { useWrite } from "@core/lib/useWrite";
import { isStoryActive } from "@pleins-phares/functions/domain/stories";
import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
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

export const OWN_SUMMARY_KEY = ["stories", "summaries", "own"];
const ARCHIVE_KEY = ["stories", "archive"];

function getActiveStoriesKey(authorId) {
  return ["stories", "active", authorId];
}

export function useViewerStore() {
  return useStore(useSession().getStore(createViewerStore));
}

export function useSeenStoryIds() {
  return useQuery(buildSeenStoryIdsQuery(useSession())).data ?? [];
}

/** Returns the function that fetches the strip again and marks every cached story as stale. */
export function useRefreshStories() {
  const session = useSession();
  const queryKeys = [["stories"], buildSeenStoryIdsQuery(session).queryKey];
  return () => Promise.all(queryKeys.map((queryKey) => session.queryClient.invalidateQueries({ queryKey })));
}

/** Returns the `query` of an author's stories, and its `items` without those that have expired since. */
export function useActiveStories(authorId, isEnabled = true) {
  const session = useSession();
  const now = useNow();
  const query = useQuery({
    queryKey: getActiveStoriesKey(authorId),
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
      queryKey: ARCHIVE_KEY,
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

function useStoryWrite(write) {
  const { userId } = useSession();
  return useWrite(write, [OWN_SUMMARY_KEY, getActiveStoriesKey(userId), ARCHIVE_KEY, ["stories", "linked"]]);
}

export function useCreateStory() {
  return useStoryWrite(createStory);
}

export function useDeleteStory() {
  return useStoryWrite(deleteStory);
}

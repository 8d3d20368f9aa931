import { getHomeArea } from "@core/areas/area";
import { useUnblockedItems } from "@core/friends/relations";
import { buildPagedQuery } from "@core/lib/queryClient";
import { useSession } from "@core/lib/session";
import { useNow } from "@core/lib/useNow";
import { useWrite } from "@core/lib/useWrite";
import { useOwnProfile } from "@core/profiles/hooks";
import { isStoryActive } from "@pleins-phares/functions/domain/stories";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { MAP_REGIONS_KEY } from "./cache";
import { filterGatherings, isPeriodOver } from "./filters";
import {
  buildGatheringQuery,
  cancelGathering,
  createGathering,
  createGatheringSeries,
  fetchLinkedStories,
  fetchOwnGatherings,
  fetchUpcomingGatherings,
  postAnnouncement,
  updateGathering,
} from "./service";
import { createFilterStore, UNFILTERED } from "./store";

/** Returns the `filters` that the list and the map share, and `setFilters`, which merges changes into them. */
export function useGatheringFilters() {
  const store = useSession().getStore(createFilterStore);
  const { area, period, category, homeDept } = useStore(store);
  const profile = useOwnProfile();
  // Earlier releases stored an area without `homeDept`.
  const isAreaChosen = area !== null && (homeDept === undefined || homeDept === profile.home_dept);
  const isOver = isPeriodOver(period, useNow());
  const filters = useMemo(
    () => ({ area: isAreaChosen ? area : getHomeArea(profile), period: isOver ? UNFILTERED.period : period, category }),
    [isAreaChosen, area, profile, isOver, period, category],
  );

  function setFilters(changes) {
    store.setState(changes.area ? { ...changes, homeDept: profile.home_dept } : changes);
  }

  return { filters, isAreaChosen, setFilters };
}

/** Returns the paged `query`, and its `items` without those of excluded users, or ended or cancelled since. */
export function useUpcomingGatherings(filters) {
  const session = useSession();
  const now = useNow();
  const query = useInfiniteQuery(
    buildPagedQuery({
      queryKey: ["gatherings", "upcoming", filters],
      fetchPage: (cursor) => fetchUpcomingGatherings(session, { filters, now, cursor }),
    }),
  );
  const gatherings = useUnblockedItems(query.data, "organiser_id").filter(({ status }) => status === "published");
  return { query, items: filterGatherings(gatherings, filters, now) };
}

export function useGathering(gatheringId) {
  // The cached copy shows at once, but may predate the cancellation that a notification has just announced.
  return useQuery({ ...buildGatheringQuery(useSession(), gatheringId), refetchOnMount: "always" });
}

export function useOwnGatherings(period) {
  const session = useSession();
  const now = useNow();
  return useInfiniteQuery(
    buildPagedQuery({
      queryKey: ["gatherings", "own", period],
      fetchPage: (cursor) => fetchOwnGatherings(session, { period, now, cursor }),
      staleTime: 0,
    }),
  );
}

/** Returns the stories of a gathering, without those of excluded users or those that have expired since. */
export function useLinkedStories(gatheringId) {
  const session = useSession();
  const now = useNow();
  const { data: stories } = useQuery({
    queryKey: ["stories", "linked", gatheringId],
    queryFn: () => fetchLinkedStories(session, { gatheringId, now }),
  });
  return useUnblockedItems(stories, "author_id").filter((story) => isStoryActive(story, now));
}

/** Returns the function that fetches the attendees and the stories of a gathering again. */
export function useRefreshGatheringActivity(gatheringId) {
  const { queryClient } = useSession();
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: ["attendees", gatheringId] }),
      queryClient.invalidateQueries({ queryKey: ["stories", "linked", gatheringId] }),
    ]);
}

export function useCreateGathering() {
  return useWrite(createGathering, [MAP_REGIONS_KEY]);
}

export function useCreateGatheringSeries() {
  return useWrite(createGatheringSeries, [MAP_REGIONS_KEY]);
}

export function usePostAnnouncement(gatheringId) {
  return useWrite(postAnnouncement, [["gatherings", "document", gatheringId]]);
}

export function useUpdateGathering(gatheringId) {
  return useWrite(updateGathering, [["gatherings", "document", gatheringId], MAP_REGIONS_KEY]);
}

export function useCancelGathering() {
  return useWrite(cancelGathering, [MAP_REGIONS_KEY]);
}

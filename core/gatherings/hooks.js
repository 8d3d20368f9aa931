import { getHomeArea } from "@core/areas/area";
import { useUnblockedItems } from "@core/friends/relations";
import { buildShareUrl } from "@core/lib/links";
import { buildPagedQuery } from "@core/lib/queryClient";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { showErrorToast } from "@core/lib/toast";
import { useNow } from "@core/lib/useNow";
import { useWrite } from "@core/lib/useWrite";
import { useOwnProfile } from "@core/profiles/hooks";
import { isStoryActive } from "@pleins-phares/functions/domain/stories";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { filterGatherings } from "./filters";
import { formatShareMessage } from "./format";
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
import { createFilterStore } from "./store";

const INVALIDATED_KEYS = [["gatherings"], ["map_regions"]];

/** Returns the `filters` that the list and the map share, and `setFilters`, which merges changes into them. */
export function useGatheringFilters() {
  const store = useSession().getStore(createFilterStore);
  const storedFilters = useStore(store);
  const profile = useOwnProfile();
  const filters = useMemo(
    () => ({ ...storedFilters, area: storedFilters.area ?? getHomeArea(profile) }),
    [storedFilters, profile],
  );
  return { filters, isAreaChosen: storedFilters.area !== null, setFilters: store.setState };
}

/** Returns the paged `query`, and its `items` without those of excluded users or those that have ended since. */
export function useUpcomingGatherings(filters) {
  const session = useSession();
  const now = useNow();
  const query = useInfiniteQuery(
    buildPagedQuery({
      queryKey: ["gatherings", "upcoming", filters],
      fetchPage: (cursor) => fetchUpcomingGatherings(session, { filters, now, cursor }),
    }),
  );
  return { query, items: filterGatherings(useUnblockedItems(query.data, "organiser_id"), filters, now) };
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

// Publishing also changes the organiser's gathering_count.
function usePublication(write) {
  return useWrite(write, [...INVALIDATED_KEYS, ["users", "document", useSession().userId]]);
}

export function useCreateGathering() {
  return usePublication(createGathering);
}

export function useCreateGatheringSeries() {
  return usePublication(createGatheringSeries);
}

export function usePostAnnouncement() {
  return useWrite(postAnnouncement, [["gatherings"]]);
}

export function useUpdateGathering() {
  return useWrite(updateGathering, INVALIDATED_KEYS);
}

export function useCancelGathering() {
  return useWrite(cancelGathering, INVALIDATED_KEYS);
}

/** Returns the actions that hand `gathering` over to another app. */
export function useGatheringSharing(gathering) {
  const { sharing } = useServices();
  return {
    shareGathering: () =>
      sharing
        .shareLink({ message: formatShareMessage(gathering), url: buildShareUrl(`gatherings/${gathering.id}`) })
        .catch(showErrorToast),
    openDirections: () => sharing.openDirections(gathering).catch(showErrorToast),
  };
}

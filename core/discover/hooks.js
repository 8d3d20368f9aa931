import { useRelations } from "@core/friends/relations";
import { playHaptic } from "@core/lib/haptics";
import { buildPagedQuery } from "@core/lib/queryClient";
import { useGeneratedId, useSession } from "@core/lib/session";
import { showErrorToast } from "@core/lib/toast";
import { usePageRequest } from "@core/lib/usePageRequest";
import { useReactionQueue } from "@core/reactions/hooks";
import { buildReactionIndexQuery, getTargetIds } from "@core/reactions/service";
import { getRenditionUrl } from "@pleins-phares/functions/domain/media";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { createFilterStore } from "./filterStore";
import { computeProgress } from "./progress";
import { createProgressStore } from "./progressStore";
import { fetchDeckPage } from "./service";

const REACTION_TYPE = "vehicle_like";
const PREFETCHED_CARD_COUNT = 5;

/** Returns the `filters` of the tab, whether they are read from storage yet, and `setFilters`, which merges changes. */
export function useDiscoverFilters() {
  const store = useSession().getStore(createFilterStore);
  const { filters, isRestored } = useStore(store);
  return { filters, isRestored, setFilters: (changes) => store.setState({ filters: { ...filters, ...changes } }) };
}

/** Returns the set of the ids of the liked vehicles, with the changes that are still queued. */
function useLikedVehicleIds() {
  const { data: reactionIndex = {} } = useQuery(buildReactionIndexQuery(useSession()));
  const { requests } = useStore(useReactionQueue());
  const likedIds = new Set(getTargetIds(reactionIndex, REACTION_TYPE));
  for (const { targetId, isActive } of requests.filter(({ type }) => type === REACTION_TYPE)) {
    if (isActive) {
      likedIds.add(targetId);
    } else {
      likedIds.delete(targetId);
    }
  }
  return likedIds;
}

function selectDeck({ pages }) {
  return { progress: pages[0].progress, vehicles: pages.flatMap((page) => page.items) };
}

// A deck lasts as long as its component and is never refetched: its order must not change under the user's finger.
function useDeckQuery(category) {
  const session = useSession();
  const [now] = useState(Date.now);
  return useInfiniteQuery(
    buildPagedQuery({
      queryKey: ["vehicles", "deck", useGeneratedId()],
      fetchPage: (cursor) => fetchDeckPage(session, { category, now, cursor }),
      select: selectDeck,
      staleTime: "static",
      gcTime: 0,
      meta: { isEphemeral: true },
    }),
  );
}

function usePhotoPrefetch(vehicles) {
  // Joined into one string, the URLs are a dependency that changes only with the cards.
  const joinedPhotoUrls = vehicles
    .slice(0, PREFETCHED_CARD_COUNT)
    .flatMap((vehicle) => vehicle.photo_urls.slice(0, 1))
    .join(" ");

  useEffect(() => {
    if (joinedPhotoUrls) {
      Image.prefetch(joinedPhotoUrls.split(" ").map((url) => getRenditionUrl(url, "medium")));
    }
  }, [joinedPhotoUrls]);
}

/**
 * Returns the `vehicles` left to swipe, top card first, and the `swipes` made so far, each `{ vehicle, isLiked }`.
 * `category` must not change: mount the component again for another deck.
 */
export function useDeck(category) {
  const session = useSession();
  const query = useDeckQuery(category);
  const [swipes, setSwipes] = useState([]);
  const reactionQueue = useReactionQueue();
  const likedIds = useLikedVehicleIds();
  const swipedIds = new Set(swipes.map(({ vehicle }) => vehicle.id));
  const skippedOwnerIds = [session.userId, ...useRelations().excluded_user_ids];
  const vehicles = (query.data?.vehicles ?? []).filter(
    ({ id, owner_id }) => !swipedIds.has(id) && !likedIds.has(id) && !skippedOwnerIds.includes(owner_id),
  );
  usePageRequest(query, vehicles.length < PREFETCHED_CARD_COUNT);
  usePhotoPrefetch(vehicles);

  function saveSwipes(nextSwipes) {
    setSwipes(nextSwipes);
    session.getStore(createProgressStore).saveProgress(computeProgress(query.data, nextSwipes)).catch(showErrorToast);
  }

  function enqueueLike(vehicle, isActive) {
    reactionQueue.getState().enqueueRequest({ type: REACTION_TYPE, targetId: vehicle.id, isActive });
  }

  function swipeVehicle(vehicle, isLiked) {
    playHaptic();
    saveSwipes([...swipes, { vehicle, isLiked, swipedAt: Date.now() }]);
    if (isLiked) {
      enqueueLike(vehicle, true);
    }
  }

  function undoSwipe() {
    const { vehicle, isLiked } = swipes.at(-1);
    if (isLiked) {
      enqueueLike(vehicle, false);
    }
    saveSwipes(swipes.slice(0, -1));
  }

  return { query, vehicles, swipes, swipeVehicle, undoSwipe };
}

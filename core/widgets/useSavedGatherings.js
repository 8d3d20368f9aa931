import { useUnblockedItems } from "@core/friends/relations";
import { buildGatheringQuery } from "@core/gatherings/service";
import { useSession } from "@core/lib/session";
import { buildReactionIndexQuery, getTargetIds } from "@core/reactions/service";
import { useQueries, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { createStore, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { buildSavedGatheringRefreshQuery } from "./service";

const FINAL_STATUSES = ["cancelled", "ended"];

// The ids of the saved gatherings with a final status, which are never read again.
function createFinishedIdStore(session) {
  const store = createStore(
    persist(() => ({ isRestored: false, finishedIds: [] }), {
      name: "finishedGatherings",
      storage: createJSONStorage(() => session.storage),
      partialize: ({ finishedIds }) => ({ finishedIds }),
      // The returned function also runs after a failed read.
      onRehydrateStorage: () => () => store.setState({ isRestored: true }),
    }),
  );
  return store;
}

function combineResults(results) {
  return {
    gatherings: results.map(({ data }) => data).filter(Boolean),
    isCached: results.every(({ data }) => data !== undefined),
    isFetching: results.some(({ isFetching }) => isFetching),
  };
}

/**
 * Returns the saved `gatherings` that are not known to be over. They may come from the cache once `isLoaded`, and no
 * read is in flight once `isSettled`.
 */
export function useSavedGatherings() {
  const session = useSession();
  const store = session.getStore(createFinishedIdStore);
  const { isRestored, finishedIds } = useStore(store);
  const { data: reactionIndex, isFetching: isIndexFetching } = useQuery(buildReactionIndexQuery(session));
  const hasIds = reactionIndex !== undefined && isRestored;
  const ids = hasIds ? getTargetIds(reactionIndex, "gathering_save").filter((id) => !finishedIds.includes(id)) : [];
  const { isFetching: isRefreshing } = useQuery(buildSavedGatheringRefreshQuery(session, ids));
  // Disabled queries follow the cache without making one request each.
  const { gatherings, isCached, isFetching } = useQueries({
    queries: ids.map((id) => ({ ...buildGatheringQuery(session, id), enabled: false })),
    combine: combineResults,
  });

  useEffect(() => {
    const addedIds = gatherings.filter(({ status }) => FINAL_STATUSES.includes(status)).map(({ id }) => id);
    if (addedIds.length > 0) {
      store.setState((state) => ({ finishedIds: [...state.finishedIds, ...addedIds] }));
    }
  }, [store, gatherings]);

  return {
    gatherings: useUnblockedItems(gatherings, "organiser_id"),
    isLoaded: hasIds && (isCached || !isRefreshing),
    isSettled: hasIds && !isIndexFetching && !isRefreshing && !isFetching,
  };
}

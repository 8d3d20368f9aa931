import { DAY_MS, SECOND_MS } from "@pleins-phares/functions/domain/durations";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { persistQueryClientSave, removeOldestQuery } from "@tanstack/react-query-persist-client";
import { createAccountStorage } from "./accountStorage";
import { truncatePages } from "./queryClient";

const STORAGE_KEY = "queries";
// Increment when the shape of cached data changes: a cache of another version is discarded and fetched again.
const CACHE_VERSION = "2";
const MAX_CACHE_AGE_MS = 30 * DAY_MS;
// Android cannot read back an AsyncStorage value of more than about 2 MB.
const MAX_CACHE_LENGTH = 1_600_000;
// A paged query refetches all of its pages, one after another, so each stored page is read again at every launch.
const MAX_STORED_PAGE_COUNT = 3;
const SAVE_DELAY_MS = SECOND_MS;

/** Serializes the most recently fetched queries that fit in MAX_CACHE_LENGTH. */
function serializeCache({ clientState, ...metadata }) {
  const newestFirst = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify({ ...metadata, clientState: { mutations: [], queries } });
}

/** A query opts out of the stored cache with `meta: { isEphemeral: true }`. */
export function buildPersistOptions({ queryClient, storage }) {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeCache,
      retry: removeOldestQuery,
    }),
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, although it still holds data.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isEphemeral,
      serializeData: (data) => truncatePages(data, MAX_STORED_PAGE_COUNT),
    },
  };
}

export function removeStoredCache(userId) {
  return createAccountStorage(userId).removeItem(STORAGE_KEY);
}

/**
 * Saves the cache SAVE_DELAY_MS after a change, and returns the function that unsubscribes. The library's own
 * subscription throttles the write only, and dehydrates every query on each change.
 */
export function subscribeToCacheChanges(persistOptions) {
  let timer = null;
  function saveCache() {
    timer = null;
    persistQueryClientSave(persistOptions);
  }
  const unsubscribe = persistOptions.queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === "updated" || type === "removed") {
      timer ??= setTimeout(saveCache, SAVE_DELAY_MS);
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

import { DAY_MS } from "@pleins-phares/functions/domain/durations";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { removeOldestQuery } from "@tanstack/react-query-persist-client";
import { createAccountStorage } from "./accountStorage";

const STORAGE_KEY = "queries";
// Increment when the shape of cached data changes: a cache of another version is discarded and fetched again.
const CACHE_VERSION = "1";
const MAX_CACHE_AGE_MS = 30 * DAY_MS;
// Android cannot read back an AsyncStorage value of more than about 2 MB.
const MAX_CACHE_LENGTH = 1_600_000;

/** Serializes the most recently fetched queries that fit in MAX_CACHE_LENGTH. */
export function serializeCache({ clientState, ...metadata }) {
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
export function buildPersistOptions(storage) {
  return {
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
    },
  };
}

export function removeStoredCache(userId) {
  return createAccountStorage(userId).removeItem(STORAGE_KEY);
}

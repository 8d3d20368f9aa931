import { readDocuments } from "@core/lib/batchReads";
import { buildDocumentQuery } from "@core/lib/queryClient";
import { DAY_MS, MINUTE_MS } from "@pleins-phares/functions/domain/durations";
import pLimit from "p-limit";

const NEXT_GATHERING_COUNT = 5;
// Whatever its stale time, a gathering is fetched as soon as a notification reports its cancellation or its change.
const NEXT_STALE_TIME_MS = 10 * MINUTE_MS;
const LATER_STALE_TIME_MS = 7 * DAY_MS;

/** Returns `readGathering(id)`. The calls made in the same task share one request. */
function createGatheringReader({ database }) {
  let openBatch = null;

  function createBatch() {
    const ids = [];
    const request = Promise.resolve().then(() => {
      openBatch = null;
      return readDocuments(database, "gatherings", ids);
    });
    return { ids, request };
  }

  return async function readGathering(id) {
    openBatch ??= createBatch();
    const { ids, request } = openBatch;
    ids.push(id);
    return (await request)[ids.indexOf(id)];
  };
}

/**
 * Builds the document queries of the saved gatherings `ids`. Only the next ones, and those that the cache shows as
 * ended, become stale quickly, so that the reads of a launch do not grow with the number of saves.
 */
export function buildSavedGatheringQueries(session, ids) {
  const readGathering = session.getStore(createGatheringReader);
  const queries = ids.map((id) => ({
    ...buildDocumentQuery(session, "gatherings", id),
    queryFn: () => readGathering(id),
  }));
  const cachedGatherings = queries
    .map(({ queryKey }) => session.queryClient.getQueryData(queryKey))
    .filter(Boolean)
    .sort((first, second) => first.starts_at - second.starts_at);

  // Called on a return to the foreground before any render, so it reads the time itself.
  function getStaleTime({ state: { data: gathering } }) {
    const index = cachedGatherings.filter(({ ends_at }) => ends_at > Date.now()).indexOf(gathering);
    const isRemoved = gathering === null;
    return isRemoved || index >= NEXT_GATHERING_COUNT ? LATER_STALE_TIME_MS : NEXT_STALE_TIME_MS;
  }

  return queries.map((query) => ({ ...query, staleTime: getStaleTime }));
}

// The server keeps the registration that it receives last, so they are sent one at a time.
function createRegistrationQueue() {
  return pLimit(1);
}

/** Reports the phone's Live Activity and its tokens. As a query, it is retried on reconnection and on focus. */
export function buildActivityRegistrationQuery(session, registration) {
  const enqueueRequest = session.getStore(createRegistrationQueue);
  return {
    queryKey: ["push_tokens", "live_activity", registration],
    queryFn: () => enqueueRequest(() => session.runCommand("registerLiveActivity", registration)),
    staleTime: Infinity,
    // A registration equal to an earlier one must be sent again.
    gcTime: 0,
    meta: { isEphemeral: true },
  };
}

import { fetchDocuments } from "@core/lib/queryClient";
import { DAY_MS, MINUTE_MS } from "@pleins-phares/functions/domain/durations";
import pLimit from "p-limit";

const NEXT_GATHERING_COUNT = 5;
// Whatever its stale time, a gathering is fetched as soon as a notification reports a change to it.
const NEXT_STALE_TIME_MS = 10 * MINUTE_MS;
const LATER_STALE_TIME_MS = DAY_MS;

// A gathering past its cached end may have been extended or postponed, so it is read with the next ones.
function selectNextIds(gatherings, now) {
  const endedCount = gatherings.filter(({ ends_at }) => ends_at <= now).length;
  return [...gatherings]
    .sort((first, second) => first.starts_at - second.starts_at)
    .slice(0, endedCount + NEXT_GATHERING_COUNT)
    .map(({ id }) => id);
}

/** Reads the stale ones of the saved gatherings `ids` into the cache. As a query, it runs on reconnection and on focus. */
export function buildSavedGatheringRefreshQuery(session, ids) {
  return {
    queryKey: ["gatherings", "saved_refresh", ids],
    async queryFn() {
      const gatherings = await fetchDocuments(session, "gatherings", ids, LATER_STALE_TIME_MS);
      const nextIds = selectNextIds(gatherings.filter(Boolean), Date.now());
      await fetchDocuments(session, "gatherings", nextIds, NEXT_STALE_TIME_MS);
      return null;
    },
    gcTime: 0,
    meta: { isEphemeral: true },
  };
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

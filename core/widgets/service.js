import pLimit from "p-limit";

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

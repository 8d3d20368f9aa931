import { hashKey, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useIsOnline } from "./network";
import { subscribeWithRetry } from "./subscribeWithRetry";

/**
 * Keeps the cached data of `queryKey` current with the listener `subscribe(onData, onError)`, which restarts when the
 * key changes. Like setQueryData, `onData` takes the data or a function of the previous data.
 * The result is a `query` for QueryList and QueryFallback; `isError` holds from a failure until data arrives again.
 */
export function useLiveQuery({ queryKey, subscribe }) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt } = useQuery({ queryKey, queryFn: skipToken });
  const [error, setError] = useState(null);
  const [restartCount, setRestartCount] = useState(0);
  const queryHash = hashKey(queryKey);

  function storeData(nextData) {
    queryClient.setQueryData(queryKey, nextData);
    setError(null);
  }

  const startListener = useEffectEvent(() => subscribeWithRetry(subscribe, storeData, setError));
  useEffect(() => startListener(), [queryHash, restartCount]);

  return {
    data,
    dataUpdatedAt,
    error,
    isError: error !== null,
    isPaused: !isOnline,
    refetch: () => setRestartCount((count) => count + 1),
  };
}

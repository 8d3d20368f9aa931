import { useEffect } from "react";

export function canFetchNextPage(query) {
  return Boolean(query.hasNextPage) && query.fetchStatus === "idle" && !query.isError;
}

/** Fetches the next pages of the paged `query`, one after another, for as long as `isNeeded`. */
export function usePageRequest(query, isNeeded) {
  const { data, fetchNextPage } = query;
  const shouldFetch = isNeeded && canFetchNextPage(query);
  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [shouldFetch, data, fetchNextPage]);
}

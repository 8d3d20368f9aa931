// A query key starts with the collection of the documents that it holds: ["gatherings", "list", filters].
import { MINUTE_MS } from "@pleins-phares/functions/domain/durations";
import { QueryClient } from "@tanstack/react-query";
import { readDocuments } from "./batchReads";

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Collecting an unused query would also drop it from the stored cache, which queryPersistence.js bounds.
      queries: { staleTime: MINUTE_MS, gcTime: Infinity, retry: 1 },
      // By default an offline mutation is paused and sent on reconnection; here it must fail instead.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** Builds useInfiniteQuery options from `fetchPage(cursor)`. The query's `data` is the items of all pages. */
export function buildPagedQuery({ fetchPage, ...options }) {
  return {
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  };
}

/** Keeps the first `pageCount` pages of a paged query's `data`. Other data is returned unchanged. */
export function truncatePages(data, pageCount) {
  return data?.pages
    ? { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
    : data;
}

// Cached data is a document, an array of documents or the pages of a paged query.
function listDocuments(data) {
  return data?.pages ? flattenPages(data) : [data].flat();
}

function mapDocuments(data, transform) {
  if (data.pages) {
    return { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(transform) })) };
  }
  return Array.isArray(data) ? data.map(transform) : transform(data);
}

// Runs for each new row over a cache of thousands of queries, where findAll's key matching is too slow.
function listCandidateQueries(queryClient, collection, id) {
  return queryClient
    .getQueryCache()
    .getAll()
    .filter(({ queryKey }) => queryKey[0] === collection && (queryKey[1] !== "document" || queryKey[2] === id));
}

function findDocument(query, id) {
  return listDocuments(query?.state.data).find((document) => document?.id === id);
}

function getDocumentKey(collection, id) {
  return [collection, "document", id];
}

/** Builds useQuery options for one document. It shows at once when a cached list already holds it. */
export function buildDocumentQuery({ database, queryClient }, collection, id) {
  function findNewestQuery() {
    return listCandidateQueries(queryClient, collection, id)
      .filter((query) => findDocument(query, id))
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)[0];
  }
  return {
    queryKey: getDocumentKey(collection, id),
    queryFn: () => database.getDocument(`${collection}/${id}`),
    enabled: Boolean(id),
    initialData: () => findDocument(findNewestQuery(), id),
    initialDataUpdatedAt() {
      const { isInvalidated, dataUpdatedAt } = findNewestQuery().state;
      return isInvalidated ? 0 : dataUpdatedAt;
    },
  };
}

/**
 * Resolves to the documents of `ids`, in that order, with null for a removed one. One request reads those that were
 * not cached within `staleTimeMs`, and caches each for buildDocumentQuery.
 */
export async function fetchDocuments({ database, queryClient }, collection, ids, staleTimeMs = 0) {
  function isFresh(id) {
    const state = queryClient.getQueryState(getDocumentKey(collection, id));
    return state && !state.isInvalidated && Date.now() - state.dataUpdatedAt < staleTimeMs;
  }
  const staleIds = [...new Set(ids)].filter((id) => !isFresh(id));
  const documents = await readDocuments(database, collection, staleIds);
  staleIds.forEach((id, index) => queryClient.setQueryData(getDocumentKey(collection, id), documents[index]));
  return ids.map((id) => queryClient.getQueryData(getDocumentKey(collection, id)));
}

function mergeIntoQuery(queryClient, query, id, fields) {
  if (!findDocument(query, id)) {
    return;
  }
  const { queryKey, state } = query;
  const data = mapDocuments(state.data, (document) => (document?.id === id ? { ...document, ...fields } : document));
  queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  // setQueryData clears a pending invalidation.
  if (state.isInvalidated) {
    queryClient.invalidateQueries({ queryKey, exact: true, refetchType: "none" });
  }
}

/** Merges `fields` into every cached copy of a document. Other documents keep their identity, so their rows do not render. */
export function updateCachedDocument(queryClient, collection, id, fields) {
  for (const query of listCandidateQueries(queryClient, collection, id)) {
    mergeIntoQuery(queryClient, query, id, fields);
    // A fetch in flight ends by storing data that can predate `fields`.
    if (query.state.fetchStatus === "fetching") {
      Promise.allSettled([query.promise]).then(() => mergeIntoQuery(queryClient, query, id, fields));
    }
  }
}

/** Invalidates the paged queries that match `queryFilters`. Those on display read only their first page again. */
export function reloadFirstPages(queryClient, queryFilters) {
  queryClient.setQueriesData({ ...queryFilters, type: "active" }, (data) => truncatePages(data, 1));
  return queryClient.invalidateQueries(queryFilters);
}

/** Unlike an invalidation alone, also restarts a query's first fetch, whose result would otherwise count as fresh. */
export async function restartQueries(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  queryClient.invalidateQueries({ queryKey });
}

import { readDocuments } from "@core/lib/batchReads";
import { assertOnline } from "@core/lib/network";
import { buildPagedQuery, updateCachedDocument } from "@core/lib/queryClient";
import { findLinkedType, REACTIONS } from "@pleins-phares/functions/domain/reactions";
import { notifyManager } from "@tanstack/react-query";

const FAVOURITES_PAGE_SIZE = 20;

/** The ids of everything that the user liked or saved, oldest first: one read serves the buttons of every row. */
export function buildReactionIndexQuery({ database, userId }) {
  return {
    queryKey: ["indexes", "reactions"],
    queryFn: async () => (await database.getDocument(`users/${userId}/indexes/reactions`)) ?? {},
  };
}

export function getTargetIds(reactionIndex, type) {
  return reactionIndex[REACTIONS[type].indexField] ?? [];
}

/** The documents that have the user's reaction of `type`, most recent first. Removed documents are left out. */
export function buildFavouritesQuery(session, type) {
  const { collection } = REACTIONS[type];
  return buildPagedQuery({
    queryKey: [collection, "favourites", type],
    // The cursor is the list of ids still to fetch.
    async fetchPage(cursor) {
      const ids =
        cursor ??
        [...getTargetIds(await session.queryClient.fetchQuery(buildReactionIndexQuery(session)), type)].reverse();
      const documents = await readDocuments(session.database, collection, ids.slice(0, FAVOURITES_PAGE_SIZE));
      return {
        items: documents.filter(Boolean),
        nextCursor: ids.length > FAVOURITES_PAGE_SIZE ? ids.slice(FAVOURITES_PAGE_SIZE) : null,
      };
    },
  });
}

/** Sends a requested state and resolves to the target's new `{ count, linkedCount? }`. */
export async function sendReaction(session, { type, targetId, isActive }) {
  assertOnline();
  const indexQuery = buildReactionIndexQuery(session);
  await session.queryClient.ensureQueryData({ ...indexQuery, networkMode: "always", retry: false });
  const counts = await session.runCommand("setReaction", { type, targetId, isActive });
  // A read that started before the command would overwrite the update that follows.
  await session.queryClient.cancelQueries({ queryKey: indexQuery.queryKey });
  return counts;
}

function cacheReaction(session, { type, targetId, isActive }, count) {
  const { queryClient } = session;
  const { collection, countField, indexField } = REACTIONS[type];
  queryClient.setQueryData(buildReactionIndexQuery(session).queryKey, (reactionIndex) => {
    const otherIds = getTargetIds(reactionIndex, type).filter((id) => id !== targetId);
    return { ...reactionIndex, [indexField]: isActive ? [...otherIds, targetId] : otherIds };
  });
  updateCachedDocument(queryClient, collection, targetId, { [countField]: count });
  // useFavourites filters a removed target out of the cached pages.
  if (isActive) {
    queryClient.invalidateQueries({ queryKey: buildFavouritesQuery(session, type).queryKey });
  }
}

/**
 * Stores a confirmed `request`, and the reaction linked to it, in every cached query. Resolves once the components
 * have been notified: dequeuing the request earlier would show the previous count for a frame.
 */
export function applyReactionToCache(session, request, { count, linkedCount }) {
  notifyManager.batch(() => {
    cacheReaction(session, request, count);
    if (linkedCount !== undefined) {
      cacheReaction(session, { ...request, type: findLinkedType(request) }, linkedCount);
    }
  });
  return new Promise((resolve) => notifyManager.schedule(resolve));
}

/** Fetches the state of an unconfirmed request again, since the server may have applied it. */
export function invalidateReaction(session, { type, targetId }) {
  session.queryClient.invalidateQueries({ queryKey: buildReactionIndexQuery(session).queryKey });
  session.queryClient.invalidateQueries({ queryKey: buildFavouritesQuery(session, type).queryKey });
  session.queryClient.invalidateQueries({ queryKey: [REACTIONS[type].collection, "document", targetId] });
}

import { buildPagedQuery, updateCachedDocument } from "@core/lib/queryClient";
import { findLinkedType, REACTIONS } from "@pleins-phares/functions/domain/reactions";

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
      const documents = await Promise.all(
        ids.slice(0, FAVOURITES_PAGE_SIZE).map((id) => session.database.getDocument(`${collection}/${id}`)),
      );
      return {
        items: documents.filter(Boolean),
        nextCursor: ids.length > FAVOURITES_PAGE_SIZE ? ids.slice(FAVOURITES_PAGE_SIZE) : null,
      };
    },
  });
}

/** Sends a requested state and resolves to the target's new `{ count, linkedCount? }`. */
export async function sendReaction(session, request) {
  const indexQuery = buildReactionIndexQuery(session);
  await session.queryClient.ensureQueryData({ ...indexQuery, networkMode: "always", retry: false });
  const counts = await session.runCommand("setReaction", request);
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
  queryClient.invalidateQueries({ queryKey: buildFavouritesQuery(session, type).queryKey });
}

/** Stores a confirmed `request`, and the reaction linked to it, in every cached query. */
export function applyReactionToCache(session, request, { count, linkedCount }) {
  cacheReaction(session, request, count);
  if (linkedCount !== undefined) {
    cacheReaction(session, { ...request, type: findLinkedType(request) }, linkedCount);
  }
}

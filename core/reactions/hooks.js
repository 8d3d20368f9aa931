import { useUnblockedItems } from "@core/friends/relations";
import { useSession } from "@core/lib/session";
import { REACTIONS } from "@pleins-phares/functions/domain/reactions";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { buildFavouritesQuery, buildReactionIndexQuery, getTargetIds } from "./service";
import { createReactionQueue, findPendingRequest } from "./store";

/** Returns the account's reaction queue. Its first use replays the likes stored by an earlier run. */
export function useReactionQueue() {
  return useSession().getStore(createReactionQueue);
}

function adjustCount(count, wasActive, isActive) {
  return Math.max(count + Number(isActive) - Number(wasActive), 0);
}

/** Returns the user's reaction of `type` to `target`, and its count, including a change that is not confirmed yet. */
export function useReaction(type, target) {
  const queue = useReactionQueue();
  const reaction = { type, targetId: target.id };
  const request = useStore(queue, ({ requests }) => findPendingRequest(requests, reaction));
  const { data: isConfirmedActive = false } = useQuery({
    ...buildReactionIndexQuery(useSession()),
    select: (reactionIndex) => getTargetIds(reactionIndex, type).includes(target.id),
  });
  const isActive = request?.isActive ?? isConfirmedActive;
  // A `target` fetched since the press may already count the request, so the count of that moment is kept.
  const count =
    request?.expectedCounts?.[type] ?? adjustCount(target[REACTIONS[type].countField], isConfirmedActive, isActive);

  function setIsActive(isRequestedActive) {
    const expectedCounts = { [type]: adjustCount(count, isActive, isRequestedActive) };
    queue.getState().enqueueRequest({ ...reaction, isActive: isRequestedActive, expectedCounts });
  }

  return { isActive, count, setIsActive };
}

/** Returns the paged `query` of the user's favourites of `type`, and its `items` without those being removed. */
export function useFavourites(type) {
  const session = useSession();
  const query = useInfiniteQuery(buildFavouritesQuery(session, type));
  const { data: reactionIndex = {} } = useQuery(buildReactionIndexQuery(session));
  const { requests } = useStore(useReactionQueue());
  const unblockedItems = useUnblockedItems(query.data, REACTIONS[type].ownerField);

  function isFavourite({ id: targetId }) {
    const request = findPendingRequest(requests, { type, targetId });
    return request?.isActive ?? getTargetIds(reactionIndex, type).includes(targetId);
  }

  return { query, items: unblockedItems.filter(isFavourite) };
}

import { useSession } from "@core/lib/session";
import { subscribeWithRetry } from "@core/lib/subscribeWithRetry";
import { EMPTY_RELATIONS } from "@pleins-phares/functions/domain/friends";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

export const RELATIONS_KEY = ["indexes", "relations"];

function getRelationsPath(userId) {
  return `users/${userId}/indexes/relations`;
}

export function buildRelationsQuery({ database, userId }) {
  return {
    queryKey: RELATIONS_KEY,
    queryFn: async () => ({ ...EMPTY_RELATIONS, ...(await database.getDocument(getRelationsPath(userId))) }),
  };
}

/** Keeps the cached relations current, and calls `onChange` when they differ. Returns the function that unsubscribes. */
export function subscribeToRelations({ database, queryClient, userId }, onChange) {
  function storeRelations(relations) {
    const previousRelations = queryClient.getQueryData(RELATIONS_KEY);
    // setQueryData returns the cached object itself when the new one is equal to it.
    const nextRelations = queryClient.setQueryData(RELATIONS_KEY, { ...EMPTY_RELATIONS, ...relations });
    if (previousRelations && nextRelations !== previousRelations) {
      onChange();
    }
  }
  return subscribeWithRetry(
    (onData, onError) => database.subscribeToDocument(getRelationsPath(userId), onData, onError),
    storeRelations,
    () => queryClient.invalidateQueries({ queryKey: RELATIONS_KEY }),
  );
}

/** Returns the signed-in user's relations, with the fields of EMPTY_RELATIONS. */
export function useRelations() {
  return useQuery(buildRelationsQuery(useSession())).data ?? EMPTY_RELATIONS;
}

/** Returns `items` without those whose `userIdField` is an excluded user. */
export function useUnblockedItems(items, userIdField) {
  const { excluded_user_ids: excludedUserIds } = useRelations();
  return useMemo(
    () => (items ?? []).filter((item) => !excludedUserIds.includes(item[userIdField])),
    [items, userIdField, excludedUserIds],
  );
}

export function useIsExcluded(userId) {
  return useRelations().excluded_user_ids.includes(userId);
}

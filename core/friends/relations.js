import { restartQueries } from "@core/lib/queryClient";
import { useSession } from "@core/lib/session";
import { subscribeWithRetry } from "@core/lib/subscribeWithRetry";
import { EMPTY_RELATIONS } from "@pleins-phares/functions/domain/friends";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

export const RELATIONS_KEY = ["indexes", "relations"];

function getRelationsPath(userId) {
  return `users/${userId}/indexes/relations`;
}

/** Returns the key of the query that lists the users in `indexField` of the relations. */
export function getRelatedUsersKey(indexField) {
  return ["friendships", indexField];
}

/** Caches the relations `document`, restarts the queries that depend on its changed fields, and returns it. */
function storeRelations(queryClient, document) {
  const previousRelations = queryClient.getQueryData(RELATIONS_KEY);
  // setQueryData keeps the identity of each array whose content is unchanged.
  const relations = queryClient.setQueryData(RELATIONS_KEY, { ...EMPTY_RELATIONS, ...document });
  const changedFields = Object.keys(EMPTY_RELATIONS).filter(
    (field) => previousRelations && relations[field] !== previousRelations[field],
  );
  changedFields.forEach((field) => restartQueries(queryClient, getRelatedUsersKey(field)));
  if (changedFields.includes("friend_ids")) {
    restartQueries(queryClient, ["stories"]);
  }
  return relations;
}

export function buildRelationsQuery({ database, queryClient, userId }) {
  return {
    queryKey: RELATIONS_KEY,
    queryFn: async () => storeRelations(queryClient, await database.getDocument(getRelationsPath(userId))),
  };
}

/** Keeps the cached relations current. Returns the function that unsubscribes. */
export function subscribeToRelations({ database, queryClient, userId }) {
  return subscribeWithRetry(
    (onData, onError) => database.subscribeToDocument(getRelationsPath(userId), onData, onError),
    (document) => storeRelations(queryClient, document),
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

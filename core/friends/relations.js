import { useSession } from "@core/lib/session";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

const NO_RELATIONS = { friend_ids: [], excluded_user_ids: [] };

export function buildRelationsQuery({ database, userId }) {
  return {
    queryKey: ["indexes", "relations"],
    queryFn: async () => (await database.getDocument(`users/${userId}/indexes/relations`)) ?? NO_RELATIONS,
  };
}

/** Returns `{ friend_ids, excluded_user_ids }`. The excluded users are those of a block in either direction. */
export function useRelations() {
  return useQuery(buildRelationsQuery(useSession())).data ?? NO_RELATIONS;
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

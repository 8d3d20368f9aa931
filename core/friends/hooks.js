import { useIsOnline } from "@core/lib/network";
import { useSession } from "@core/lib/session";
import { useWrite } from "@core/lib/useWrite";
import { buildProfileQuery } from "@core/profiles/service";
import { removeAccents } from "@pleins-phares/functions/domain/search";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { RELATIONS_KEY, subscribeToRelations, useRelations, useUnblockedItems } from "./relations";
import { buildRelatedUsersQuery, buildSuggestionsQuery, buildUserSearchQuery, changeRelation } from "./service";

const SEARCH_DEBOUNCE_MS = 250;

/** Applies the requests, acceptances and blocks of other users as they happen. */
export function useRelationsSync() {
  const session = useSession();
  useEffect(() => subscribeToRelations(session), [session]);
}

/** Returns the function that runs the friendship or block command `commandName` on `otherUserId`. */
export function useChangeRelation(otherUserId) {
  const runWrite = useWrite(changeRelation, [RELATIONS_KEY, buildProfileQuery(useSession(), otherUserId).queryKey]);
  return (commandName) => runWrite({ commandName, otherUserId });
}

/** Returns the paged `query` of the users in `indexField` of the relations, and its `items` without removed accounts. */
export function useRelatedUsers(indexField) {
  const query = useInfiniteQuery(buildRelatedUsersQuery(useSession(), indexField));
  const userIds = useRelations()[indexField];
  return { query, items: (query.data ?? []).filter(({ id, isRemoved }) => !isRemoved && userIds.includes(id)) };
}

/** Leaves out the requests of removed accounts, which the user can neither see nor answer. */
export function useIncomingRequestCount() {
  const { data: requesters = [] } = useInfiniteQuery(buildRelatedUsersQuery(useSession(), "incoming_request_ids"));
  const removedUserIds = requesters.filter(({ isRemoved }) => isRemoved).map(({ id }) => id);
  return useRelations().incoming_request_ids.filter((id) => !removedUserIds.includes(id)).length;
}

/** Returns the paged `query` and the `items` of the users to suggest in `dept`, or in all of France when it is null. */
export function useFriendSuggestions(dept) {
  const session = useSession();
  const { friend_ids: friendIds } = useRelations();
  const query = useInfiniteQuery(buildSuggestionsQuery(session, dept));
  const users = useUnblockedItems(query.data, "id");
  return { query, items: users.filter(({ id }) => id !== session.userId && !friendIds.includes(id)) };
}

/** Returns the paged `query` and the `items` of the users whose handle starts with `typedPrefix`, accents aside. */
export function useUserSearch(typedPrefix) {
  const session = useSession();
  const isOnline = useIsOnline();
  const [handlePrefix, setHandlePrefix] = useState(typedPrefix);

  useEffect(() => {
    const timer = setTimeout(() => setHandlePrefix(typedPrefix), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedPrefix]);

  const query = useInfiniteQuery({
    ...buildUserSearchQuery(session, removeAccents(handlePrefix)),
    // Offline, the results of the previous prefix would never be replaced.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  return { query, items: useUnblockedItems(query.data, "id") };
}

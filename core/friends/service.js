import { buildPagedQuery } from "@core/lib/queryClient";
import { buildProfileQuery, fetchPopularProfiles, fetchProfiles, searchProfiles } from "@core/profiles/service";
import { buildRelationsQuery, getRelatedUsersKey } from "./relations";

const PAGE_SIZE = 20;

/** The users listed in `indexField` of the relations index, most recent first, each as `{ id, isRemoved }`. */
export function buildRelatedUsersQuery(session, indexField) {
  return buildPagedQuery({
    queryKey: getRelatedUsersKey(indexField),
    initialPageParam: 0,
    async fetchPage(startIndex) {
      const relations = await session.queryClient.fetchQuery(buildRelationsQuery(session));
      const endIndex = startIndex + PAGE_SIZE;
      const userIds = [...relations[indexField]].reverse().slice(startIndex, endIndex);
      const profiles = await fetchProfiles(session, userIds);
      return {
        items: userIds.map((id, index) => ({ id, isRemoved: profiles[index] === null })),
        nextCursor: endIndex < relations[indexField].length ? endIndex : null,
      };
    },
  });
}

// A row shows the cached profile of its user, which may be older than the one in `page`.
function storeProfiles(session, page) {
  page.items.forEach((user) => session.queryClient.setQueryData(buildProfileQuery(session, user.id).queryKey, user));
  return page;
}

export function buildSuggestionsQuery(session, dept) {
  return buildPagedQuery({
    queryKey: ["users", "popular", dept],
    fetchPage: async (cursor) => storeProfiles(session, await fetchPopularProfiles(session, { dept, cursor })),
  });
}

export function buildUserSearchQuery(session, handlePrefix) {
  return buildPagedQuery({
    queryKey: ["users", "search", handlePrefix],
    fetchPage: async (cursor) => storeProfiles(session, await searchProfiles(session, { handlePrefix, cursor })),
    meta: { isEphemeral: true },
  });
}

/** `commandName` is a key of friendCommands, in functions/friends/commands.js. */
export function changeRelation(session, { commandName, otherUserId }) {
  return session.runCommand(commandName, { otherUserId });
}

import { buildPagedQuery } from "@core/lib/queryClient";
import { buildProfileQuery, fetchPopularProfiles, fetchProfiles, searchProfiles } from "@core/profiles/service";
import { buildRelationsQuery, getRelatedUsersKey } from "./relations";

const PAGE_SIZE = 20;

/** The users listed in `indexField` of the relations index, most recent first, each as `{ id, isRemoved }`. */
export function buildRelatedUsersQuery(session, indexField) {
  async function fetchUserIds() {
    const relations = await session.queryClient.fetchQuery(buildRelationsQuery(session));
    return [...relations[indexField]].reverse();
  }

  return buildPagedQuery({
    queryKey: getRelatedUsersKey(indexField),
    // The cursor is the list of ids still to fetch.
    async fetchPage(cursor) {
      const userIds = cursor ?? (await fetchUserIds());
      const profiles = await fetchProfiles(session, userIds.slice(0, PAGE_SIZE));
      return {
        items: profiles.map((profile, index) => ({ id: userIds[index], isRemoved: profile === null })),
        nextCursor: userIds.length > PAGE_SIZE ? userIds.slice(PAGE_SIZE) : null,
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

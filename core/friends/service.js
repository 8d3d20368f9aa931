import { buildPagedQuery } from "@core/lib/queryClient";
import { fetchProfiles } from "@core/profiles/service";
import { buildRelationsQuery } from "./relations";

const PAGE_SIZE = 20;

/** The users listed in `indexField` of the relations index, most recent first, each as `{ id, isRemoved }`. */
export function buildRelatedUsersQuery(session, indexField) {
  async function fetchUserIds() {
    const relations = await session.queryClient.fetchQuery(buildRelationsQuery(session));
    return [...relations[indexField]].reverse();
  }

  return buildPagedQuery({
    queryKey: ["friendships", indexField],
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

/** `commandName` is a key of friendCommands, in functions/friends/commands.js. */
export function changeRelation(session, { commandName, otherUserId }) {
  return session.runCommand(commandName, { otherUserId });
}

import { buildPagedQuery } from "@core/lib/queryClient";
import { fetchProfiles } from "@core/profiles/service";

export const CROSSINGS_KEY = ["crossings"];
export const CONSENTS_KEY = ["private", "consents"];

/** Caches the profiles of `userIds` for their rows, and leaves out removed accounts. */
async function filterVisibleUserIds(session, userIds) {
  const profiles = await fetchProfiles(session, userIds);
  return profiles.filter(Boolean).map(({ id }) => id);
}

export function buildConsentsQuery({ database, userId }) {
  return { queryKey: CONSENTS_KEY, queryFn: () => database.getDocument(`users/${userId}/private/consents`) };
}

/** Each item is a "user" or a "group": see functions/crossings/listCrossings.js. */
export function buildCrossingsQuery(session) {
  return buildPagedQuery({
    queryKey: [...CROSSINGS_KEY, "list"],
    async fetchPage(cursor) {
      const page = await session.runCommand("listCrossings", { cursor });
      const userIds = page.items.flatMap((item) => item.preview_user_ids ?? item.user_id);
      const visibleUserIds = await filterVisibleUserIds(session, userIds);
      return {
        ...page,
        items: page.items.filter((item) => item.type === "group" || visibleUserIds.includes(item.user_id)),
      };
    },
  });
}

/** The items are the `{ user_id }` of the members of `group`, a `{ crossed_at, commune }`. */
export function buildGroupMembersQuery(session, group) {
  return buildPagedQuery({
    queryKey: [...CROSSINGS_KEY, "members", group],
    enabled: group !== null,
    async fetchPage(cursor) {
      const page = await session.runCommand("listGroupMembers", { group, cursor });
      const visibleUserIds = await filterVisibleUserIds(session, page.items);
      return { ...page, items: visibleUserIds.map((userId) => ({ user_id: userId })) };
    },
  });
}

export function setCrossingsEnabled(session, isEnabled) {
  return session.runCommand("setCrossingsEnabled", { isEnabled });
}

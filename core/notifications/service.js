import { buildPagedQuery } from "@core/lib/queryClient";
import { fetchProfiles } from "@core/profiles/service";
import { CATEGORIES_BY_TYPE } from "@pleins-phares/functions/domain/notifications";

const PAGE_SIZE = 20;
// The badge shows "99+" from this count.
const MAX_UNREAD_COUNT = 100;
const OUTDATED_KEYS_BY_CATEGORY = {
  gathering_changes: [["gatherings"]],
  announcements: [["gatherings"]],
  account: [["users"]],
};

export function buildInboxQuery(session) {
  return buildPagedQuery({
    queryKey: ["notifications", "inbox"],
    refetchOnMount: "always",
    async fetchPage(cursor) {
      const page = await session.database.getPage({
        path: `users/${session.userId}/notifications`,
        order: [["created_at", "desc"]],
        limit: PAGE_SIZE,
        cursor,
      });
      const latestActorIds = page.items.flatMap((notification) => notification.actor_ids.slice(-1));
      await fetchProfiles(session, latestActorIds);
      return page;
    },
  });
}

export function subscribeToUnreadNotifications({ database, userId }, onNotifications, onError) {
  return database.subscribeToPage(
    { path: `users/${userId}/notifications`, filters: [["is_read", "==", false]], limit: MAX_UNREAD_COUNT },
    (page) => onNotifications(page.items),
    onError,
  );
}

export function markNotificationsRead(session) {
  return session.runCommand("markNotificationsRead");
}

/** Invalidates the cached data that a notification of `type` reports a change to, before its screen opens. */
export function invalidateNotifiedData({ queryClient }, type) {
  const queryKeys = OUTDATED_KEYS_BY_CATEGORY[CATEGORIES_BY_TYPE[type]] ?? [];
  queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
}

export function invalidateChangedGatherings({ queryClient }, notifications) {
  for (const { type, path } of notifications) {
    if (CATEGORIES_BY_TYPE[type] === "gathering_changes" && path) {
      const [collection, id] = path.split("/");
      queryClient.invalidateQueries({ queryKey: [collection, "document", id] });
    }
  }
}

export function buildPushPreferencesQuery({ database, userId }) {
  return {
    queryKey: ["private", "push_preferences"],
    queryFn: async () => (await database.getDocument(`users/${userId}/private/push_preferences`)) ?? {},
  };
}

export function savePushPreference({ database, userId }, { category, isEnabled }) {
  return database.mergeDocument(`users/${userId}/private/push_preferences`, { [category]: isEnabled });
}

import { RELATIONS_KEY } from "@core/friends/relations";
import { buildGatheringQuery } from "@core/gatherings/service";
import { buildPagedQuery } from "@core/lib/queryClient";
import { fetchProfiles } from "@core/profiles/service";
import { CATEGORIES_BY_TYPE } from "@pleins-phares/functions/domain/notifications";
import { selectVisibleNotifications } from "./inbox";

const PAGE_SIZE = 20;
// The badge shows "99+" from this count.
const MAX_UNREAD_COUNT = 100;

export function buildInboxQuery(session) {
  return buildPagedQuery({
    queryKey: ["notifications", "inbox"],
    async fetchPage(cursor) {
      const page = await session.database.getPage({
        path: `users/${session.userId}/notifications`,
        order: [["created_at", "desc"]],
        limit: PAGE_SIZE,
        cursor,
      });
      const excludedUserIds = session.queryClient.getQueryData(RELATIONS_KEY)?.excluded_user_ids ?? [];
      const visibleNotifications = selectVisibleNotifications(page.items, excludedUserIds);
      const latestActorIds = visibleNotifications.flatMap((notification) => notification.actor_ids.slice(-1));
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

/** Invalidates the document that the `path` of a push names ("gatherings/abc"), since its screen may be open already. */
export function invalidateLinkedDocument({ queryClient }, path) {
  const [collection, id] = path?.split("/") ?? [];
  if (id) {
    queryClient.invalidateQueries({ queryKey: [collection, "document", id] });
  }
}

/** Fetches each gathering that `notifications` report a change to, which also corrects the cached lists. */
export function refetchChangedGatherings(session, notifications) {
  for (const { type, path } of notifications) {
    if (CATEGORIES_BY_TYPE[type] === "gathering_changes" && path) {
      const [, gatheringId] = path.split("/");
      session.queryClient.prefetchQuery({ ...buildGatheringQuery(session, gatheringId), staleTime: 0 });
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

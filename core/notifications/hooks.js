import { useRelations } from "@core/friends/relations";
import { useIsOnline } from "@core/lib/network";
import { useSession } from "@core/lib/session";
import { useAccumulatedIds } from "@core/lib/useAccumulatedIds";
import { useLiveQuery } from "@core/lib/useLiveQuery";
import { useWrite } from "@core/lib/useWrite";
import { useIsFocused } from "@react-navigation/native";
import { skipToken, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { buildInboxItems, selectVisibleNotifications } from "./inbox";
import {
  buildInboxQuery,
  buildPushPreferencesQuery,
  refetchChangedGatherings,
  markNotificationsRead,
  savePushPreference,
  subscribeToUnreadNotifications,
} from "./service";

const UNREAD_KEY = ["notifications", "unread"];

function useVisibleNotifications(notifications) {
  const { excluded_user_ids: excludedUserIds } = useRelations();
  return useMemo(
    () => selectVisibleNotifications(notifications ?? [], excludedUserIds),
    [notifications, excludedUserIds],
  );
}

function useUnreadNotifications() {
  const session = useSession();
  const { data } = useLiveQuery({
    queryKey: UNREAD_KEY,
    subscribe: (onData, onError) => subscribeToUnreadNotifications(session, onData, onError),
  });
  return useVisibleNotifications(data);
}

export function useUnreadNotificationCount() {
  return useUnreadNotifications().length;
}

/** Fetches a gathering again when the listener of useUnreadNotificationCount reports a change to it. */
export function useChangedGatheringRefresh() {
  const session = useSession();
  const { data: notifications } = useQuery({ queryKey: UNREAD_KEY, queryFn: skipToken });
  useEffect(() => refetchChangedGatherings(session, notifications ?? []), [session, notifications]);
}

/** Returns the inbox's paged `query` and its `items`. Unread items are marked read, and stay `isNew` until unmount. */
export function useInbox() {
  const session = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const unreadNotifications = useUnreadNotifications();
  // With unread notifications, fetchAndMarkRead makes the request.
  const refetchOnMount = unreadNotifications.length === 0 && "always";
  const query = useInfiniteQuery({ ...buildInboxQuery(session), refetchOnMount });
  const notifications = useVisibleNotifications(query.data);
  const newIds = useAccumulatedIds(unreadNotifications.map(({ id }) => id));

  // After a failure of either step, the notifications stay unread until the next visit.
  const { mutate: fetchAndMarkRead } = useMutation({
    async mutationFn() {
      await query.refetch({ throwOnError: true });
      await markNotificationsRead(session);
    },
  });

  useEffect(() => {
    if (isFocused && isOnline && unreadNotifications.length > 0) {
      fetchAndMarkRead();
    }
  }, [isFocused, isOnline, unreadNotifications, fetchAndMarkRead]);

  const items = useMemo(() => buildInboxItems(notifications, newIds), [notifications, newIds]);
  return { query, items };
}

export function usePushPreferences() {
  return useQuery(buildPushPreferencesQuery(useSession()));
}

export function useSavePushPreference() {
  return useWrite(savePushPreference, [["private", "push_preferences"]]);
}

import { useSavedAccountsStore } from "@core/auth/savedAccounts";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { useNow } from "@core/lib/useNow";
import { useUnreadMessageCount } from "@core/messages/hooks";
import { useChangedGatheringRefresh, useUnreadNotificationCount } from "@core/notifications/hooks";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { buildSnapshot } from "./snapshot";
import { useLiveActivity } from "./useLiveActivity";
import { useSavedGatherings } from "./useSavedGatherings";

// Timers stop in the background, so the time is also read when the app returns to the foreground.
function useForegroundTime() {
  const [focusChangedAt, setFocusChangedAt] = useState(0);
  useEffect(() => focusManager.subscribe(() => setFocusChangedAt(Date.now())), []);
  return Math.max(useNow(), focusChangedAt);
}

/** Keeps the widgets, the Live Activity and the watch in step with the active account. */
export function useWidgetSync() {
  const { language } = useTranslation().i18n;
  const { widgets } = useServices();
  const session = useSession();
  const now = useForegroundTime();
  const { gatherings: savedGatherings, isLoaded, isSettled } = useSavedGatherings();
  const unreadMessageCount = useUnreadMessageCount();
  const unreadNotificationCount = useUnreadNotificationCount();
  useChangedGatheringRefresh();

  // The round trip through JSON keeps the identity of a snapshot whose content has not changed.
  const account = { savedGatherings, unreadMessageCount, unreadNotificationCount };
  const serializedSnapshot = JSON.stringify(buildSnapshot({ account, language, now }));
  const snapshot = useMemo(() => JSON.parse(serializedSnapshot), [serializedSnapshot]);

  useEffect(() => {
    if (isLoaded && !session.signal.aborted) {
      widgets.publishSnapshot(snapshot).catch(console.error);
    }
  }, [widgets, session, snapshot, isLoaded]);

  // Cached gatherings may predate an activity that the server has just started or ended.
  useLiveActivity(snapshot.liveActivity, { isEnabled: isSettled, now });
}

/** Clears every surface on a signed-out launch, and as soon as the active account changes. */
export function useWidgetReset() {
  const { language } = useTranslation().i18n;
  const { widgets } = useServices();

  useEffect(() => {
    function clearSurfaces() {
      widgets.publishSnapshot(buildSnapshot({ account: null, language, now: Date.now() })).catch(console.error);
      widgets.syncLiveActivity(null).catch(console.error);
    }

    if (useSavedAccountsStore.getState().activeUserId === null) {
      clearSurfaces();
    }
    return useSavedAccountsStore.subscribe((state, previousState) => {
      if (state.activeUserId !== previousState.activeUserId) {
        clearSurfaces();
      }
    });
  }, [widgets, language]);
}

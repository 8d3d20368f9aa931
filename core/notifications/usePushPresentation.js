import { findSavedAccount, useSavedAccountsStore } from "@core/auth/savedAccounts";
import { useCurrentLinkStore } from "@core/lib/currentLink";
import { useServices } from "@core/lib/services";
import { NOTIFICATION_CATEGORIES } from "@pleins-phares/functions/domain/notifications";
import { LIVE_ACTIVITY_NAME } from "@pleins-phares/functions/domain/widgets";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

function shouldPresentPush({ type, path, recipientId }) {
  // The open app updates Android's ongoing notification itself.
  if (type === "live_activity") {
    return false;
  }
  if (recipientId !== useSavedAccountsStore.getState().activeUserId) {
    return Boolean(findSavedAccount(recipientId));
  }
  const isForOpenChat = type === "message" && path === useCurrentLinkStore.getState().path;
  return !isForOpenChat;
}

/** Names Android's channels in the app's language, and decides which pushes show a banner while the app is open. */
export function usePushPresentation() {
  const { t } = useTranslation();
  const { push } = useServices();

  useEffect(() => push.filterForegroundPushes(shouldPresentPush), [push]);

  useEffect(() => {
    const channels = NOTIFICATION_CATEGORIES.map((category) => ({
      id: category,
      name: t(`notifications.categories.${category}.title`),
      isSilent: category === "likes",
    }));
    const liveActivityChannel = { id: LIVE_ACTIVITY_NAME, name: t("widgets.channelName"), isSilent: true };
    push.setChannels([...channels, liveActivityChannel]).catch(console.error);
  }, [push, t]);
}

import { findSavedAccount, useSavedAccountsStore } from "@core/auth/savedAccounts";
import { switchAccount } from "@core/auth/service";
import { useActionMenu } from "@core/components/ui/useActionMenu";
import { openLinkPath } from "@core/lib/links";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { showErrorToast, showToast } from "@core/lib/toast";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { invalidateLinkedDocument } from "./service";

// Holds the data of a tapped push until its recipient's screens are mounted, so that no other account opens it.
const useTappedPushStore = create(() => ({ tappedPush: null }));

/** Receives the taps on pushes, whichever account is active. A push for another saved account offers to switch to it. */
export function usePushTapListener() {
  const { t } = useTranslation();
  const services = useServices();
  const { confirmAction } = useActionMenu();

  /** Resolves to whether `userId` became the active account. */
  async function offerAccountSwitch(userId) {
    const account = findSavedAccount(userId);
    if (!account) {
      showToast(t("notifications.otherAccount.signedOut"), "info");
      return false;
    }
    const isConfirmed = await confirmAction({
      title: t("notifications.otherAccount.title"),
      message: t("notifications.otherAccount.message", { handle: account.handle }),
      label: t("notifications.otherAccount.action", { handle: account.handle }),
      icon: "swap-horizontal",
      isDestructive: false,
    });
    if (isConfirmed) {
      await switchAccount(services, userId);
    }
    return isConfirmed;
  }

  const handleTap = useEffectEvent(async (tappedPush) => {
    const { recipientId } = tappedPush;
    // A push that our server did not send, such as a campaign from the Firebase console, only opens the app.
    if (!recipientId) {
      return;
    }
    if (recipientId === useSavedAccountsStore.getState().activeUserId || (await offerAccountSwitch(recipientId))) {
      useTappedPushStore.setState({ tappedPush });
    }
  });

  useEffect(() => services.push.subscribeToTaps((data) => handleTap(data).catch(showErrorToast)), [services]);
}

/** Opens the screen of a tapped push that is addressed to the active account. */
export function useTappedPushLink() {
  const session = useSession();
  const { tappedPush } = useTappedPushStore();
  useEffect(() => {
    if (tappedPush?.recipientId === session.userId) {
      useTappedPushStore.setState({ tappedPush: null });
      invalidateLinkedDocument(session, tappedPush.path);
      openLinkPath(tappedPush.path ?? "notifications");
    }
  }, [session, tappedPush]);
}

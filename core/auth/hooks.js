import { useActionMenu } from "@core/components/ui/useActionMenu";
import { useServices } from "@core/lib/services";
import { createSession, useSession } from "@core/lib/session";
import { showErrorToast } from "@core/lib/toast";
import { onAuthStateChanged, onIdTokenChanged } from "firebase/auth";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { findSavedAccount, saveAccount, useSavedAccountsStore } from "./savedAccounts";
import { signOut, switchAccount } from "./service";

/** Returns the session of the signed-in account, null when signed out, or undefined on the first render. */
export function useActiveSession() {
  const services = useServices();
  const [session, setSession] = useState();

  useEffect(() => {
    let activeSession = null;

    function activateAccount(userId) {
      if (activeSession?.userId !== userId) {
        activeSession?.close();
        activeSession = userId ? createSession(services.backend, userId) : null;
        useSavedAccountsStore.setState({ activeUserId: userId });
        setSession(activeSession);
      }
    }

    function handleUserChange(user) {
      const previousUserId = activeSession?.userId;
      activateAccount(user?.uid ?? null);
      // Auth drops its user after a revocation, but also after a server error at start-up.
      // switchAccount removes the account in the first case, and restores its session in the second.
      if (!user && findSavedAccount(previousUserId)) {
        switchAccount(services, previousUserId).catch(showErrorToast);
      }
    }

    // Auth reports a restored user only after a network request, which the cached screens must not wait for.
    activateAccount(useSavedAccountsStore.getState().activeUserId);
    const unsubscribe = onAuthStateChanged(services.backend.auth, handleUserChange);
    return () => {
      unsubscribe();
      activeSession?.close();
    };
  }, [services]);

  return session;
}

/** Keeps the active account's saved entry in step with its `profile` and refresh token. */
export function useSavedAccountSync(profile) {
  const services = useServices();
  useEffect(
    () =>
      onIdTokenChanged(services.backend.auth, (user) => {
        if (user?.uid === profile.id && !profile.deleted_at) {
          saveAccount(services, profile, user.refreshToken).catch(showErrorToast);
        }
      }),
    [services, profile],
  );
}

/** Returns `selectAccount(userId)` and the `pendingUserId` of the switch in progress. */
export function useAccountSwitch() {
  const services = useServices();
  const [pendingUserId, setPendingUserId] = useState(null);

  async function selectAccount(userId) {
    setPendingUserId(userId);
    await switchAccount(services, userId).catch(showErrorToast);
    setPendingUserId(null);
  }

  return { pendingUserId, selectAccount };
}

/** Returns the function that asks for confirmation and signs the active account out. */
export function useSignOut() {
  const { t } = useTranslation();
  const services = useServices();
  const session = useSession();
  const { confirmAction } = useActionMenu();

  return async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t("auth.signOut.title"),
      message: t("auth.signOut.message"),
      label: t("auth.signOut.action"),
      icon: "log-out-outline",
    });
    if (isConfirmed) {
      await signOut(services, session).catch(showErrorToast);
    }
  };
}

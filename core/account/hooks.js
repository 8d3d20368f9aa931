import { i18n } from "@core/i18n";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { showErrorToast, showToast } from "@core/lib/toast";
import { useAction } from "@core/lib/useWrite";
import { useEffect } from "react";
import { clearDeletedAccount, deleteAccount, exportAccountData } from "./service";

export function useDataExport() {
  const services = useServices();
  const session = useSession();
  return useAction(() => exportAccountData(services, session));
}

// The command's response and the profile listener both report the deletion, in either order.
async function signOutDeletedAccount(services, session) {
  if (!session.signal.aborted) {
    await clearDeletedAccount(services, session);
    showToast(i18n.t("account.deletion.done"));
  }
}

export function useDeleteAccount() {
  const services = useServices();
  const session = useSession();
  return async function deleteActiveAccount(password) {
    await deleteAccount(services, session, password);
    await signOutDeletedAccount(services, session);
  };
}

/** Signs out once `profile` has `deleted_at`: after a deletion from another phone, or one whose response was lost. */
export function useDeletedAccountSignOut(profile) {
  const services = useServices();
  const session = useSession();
  const isDeleted = Boolean(profile.deleted_at);
  useEffect(() => {
    if (isDeleted) {
      signOutDeletedAccount(services, session).catch(showErrorToast);
    }
  }, [services, session, isDeleted]);
}

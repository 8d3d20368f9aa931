import { i18n } from "@core/i18n";
import { isTransientError } from "@core/lib/errors";
import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { showErrorToast, showToast } from "@core/lib/toast";
import { useAction } from "@core/lib/useWrite";
import { buildProfileQuery } from "@core/profiles/service";
import { useEffect } from "react";
import { clearDeletedAccount, deleteAccount, exportAccountData } from "./service";

export function useDataExport() {
  const services = useServices();
  const session = useSession();
  return useAction(() => exportAccountData(services, session));
}

export function useDeleteAccount() {
  const services = useServices();
  const session = useSession();
  return async function deleteActiveAccount(password) {
    try {
      await deleteAccount(services, session, password);
    } catch (error) {
      // If only the response was lost, the profile now has `deleted_at`, and useDeletedAccountSignOut takes over.
      if (isTransientError(error)) {
        session.queryClient.invalidateQueries({ queryKey: buildProfileQuery(session, session.userId).queryKey });
      }
      throw error;
    }
  };
}

/** Signs the active account out once its `profile` shows that it was deleted, from another phone for example. */
export function useDeletedAccountSignOut({ id: userId, deleted_at: deletedAt }) {
  const services = useServices();
  useEffect(() => {
    if (deletedAt) {
      showToast(i18n.t("errors.account_deleted"), "info");
      clearDeletedAccount(services, userId).catch(showErrorToast);
    }
  }, [services, userId, deletedAt]);
}

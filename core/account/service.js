import { confirmPassword, signOutLocally } from "@core/auth/service";
import { format } from "date-fns/format";
import { Image } from "expo-image";

const EXPORT_TIMEOUT_MS = 60_000;

export async function exportAccountData({ sharing }, session) {
  const { json } = await session.runCommand("exportAccountData", {}, EXPORT_TIMEOUT_MS);
  // Another account may have become active during the request.
  if (!session.signal.aborted) {
    await sharing.shareJsonFile({ fileName: `pleins-phares-${format(Date.now(), "yyyy-MM-dd")}.json`, json });
  }
}

/** Signs a deleted account out, and clears its notifications and the cached pictures. */
export async function clearDeletedAccount(services, session) {
  await signOutLocally(services, session);
  await Promise.all([services.push.dismissNotifications(), Image.clearDiskCache()]);
}

/** Resolves once the server has accepted the deletion, which it then completes in the background. */
export async function deleteAccount(services, session, password) {
  await confirmPassword(services, password);
  await session.runCommand("deleteAccount");
}

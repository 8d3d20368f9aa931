import { isTransientError } from "@core/lib/errors";
import { sendRequest } from "@core/lib/network";
import { DAY_MS } from "@pleins-phares/functions/domain/durations";

export const DEVICE_TOKEN_KEY = ["push_tokens", "device"];
const UNREGISTER_TIMEOUT_MS = 3000;

export function buildDeviceTokenQuery({ push }) {
  return { queryKey: DEVICE_TOKEN_KEY, queryFn: push.getToken, staleTime: Infinity, meta: { isEphemeral: true } };
}

/** Makes the session's account the owner of `deviceToken`. As a query, it is retried on reconnection and on focus. */
export function buildTokenRegistrationQuery(session, deviceToken) {
  return {
    queryKey: ["push_tokens", "registration", deviceToken],
    queryFn: () => session.runCommand("registerPushToken", deviceToken),
    staleTime: DAY_MS,
    meta: { isEphemeral: true },
  };
}

/**
 * Clears the notification centre and removes the phone's token from the server. It never rejects, so that sign-out
 * succeeds offline: useTokenRevocation then stops the pushes.
 */
export async function unregisterPushToken({ push }, session) {
  const deviceToken = session.queryClient.getQueryData(DEVICE_TOKEN_KEY);
  try {
    await push.dismissNotifications();
    if (deviceToken) {
      const input = { token: deviceToken.token };
      await sendRequest(() => session.runCommand("unregisterPushToken", input), UNREGISTER_TIMEOUT_MS);
    }
  } catch (error) {
    if (!isTransientError(error)) {
      console.error(error);
    }
  }
}

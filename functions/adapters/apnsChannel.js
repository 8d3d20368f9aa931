import apn from "@parse/node-apn";
import { SECOND_MS } from "../domain/durations.js";
import { PUSH_TIME_TO_LIVE_MS } from "../domain/notifications.js";

const INVALID_TOKEN_REASONS = ["BadDeviceToken", "ExpiredToken", "Unregistered"];

/** The iOS channel of createDevicePush. `providerOptions` are those of `apn.Provider`. */
export function createApnsChannel({ bundleId, ...providerOptions }) {
  let provider;

  async function sendRequest(token, notificationFields) {
    // The constructor throws on a malformed key, which must fail the push and not the creation of the adapters.
    provider ??= new apn.Provider(providerOptions);
    const { failed } = await provider.send(new apn.Notification(notificationFields), token);
    if (failed.length === 0) {
      return { isTokenValid: true };
    }
    const [{ status, response, error }] = failed;
    if (INVALID_TOKEN_REASONS.includes(response?.reason)) {
      return { isTokenValid: false };
    }
    throw error ?? new Error(`APNs refused the request with status ${status} and reason ${response?.reason}`);
  }

  return {
    send(token, { title, body, data }) {
      return sendRequest(token, {
        topic: bundleId,
        pushType: "alert",
        expiry: Math.floor((Date.now() + PUSH_TIME_TO_LIVE_MS) / SECOND_MS),
        alert: { title, body },
        sound: "default",
        threadId: data.path,
        // expo-notifications reads custom data only from the `body` key.
        payload: { body: data },
      });
    },

    async close() {
      await provider?.shutdown();
    },
  };
}

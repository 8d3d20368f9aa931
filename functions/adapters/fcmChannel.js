import { PUSH_TIME_TO_LIVE_MS } from "../domain/notifications.js";

const INVALID_TOKEN_CODES = ["messaging/registration-token-not-registered", "messaging/invalid-registration-token"];

/** The Android channel of createDevicePush. `messaging` is firebase-admin's Messaging service. */
export function createFcmChannel(messaging) {
  return {
    async send(token, { title, body, category, data }) {
      try {
        await messaging.send({
          token,
          notification: { title, body },
          // expo-notifications reads custom data only from the `body` key.
          data: { body: JSON.stringify(data) },
          android: { priority: "high", ttl: PUSH_TIME_TO_LIVE_MS, notification: { channelId: category } },
        });
        return { isTokenValid: true };
      } catch (error) {
        if (INVALID_TOKEN_CODES.includes(error.code)) {
          return { isTokenValid: false };
        }
        throw error;
      }
    },
  };
}

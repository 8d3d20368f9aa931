import { getEventTimeToLiveMs } from "../domain/liveActivities.js";
import { PUSH_TIME_TO_LIVE_MS } from "../domain/notifications.js";
import { LIVE_ACTIVITY_NAME } from "../domain/widgets.js";

const INVALID_TOKEN_CODES = ["messaging/registration-token-not-registered", "messaging/invalid-registration-token"];

/** The Android channel of createDevicePush. `messaging` is firebase-admin's Messaging service. */
export function createFcmChannel(messaging) {
  async function sendRequest(message) {
    try {
      await messaging.send(message);
      return { isTokenValid: true };
    } catch (error) {
      if (INVALID_TOKEN_CODES.includes(error.code)) {
        return { isTokenValid: false };
      }
      throw error;
    }
  }

  return {
    send(token, { title, body, category, data }) {
      return sendRequest({
        token,
        notification: { title, body },
        // expo-notifications reads custom data only from the `body` key.
        data: { body: JSON.stringify(data) },
        android: { priority: "high", ttl: PUSH_TIME_TO_LIVE_MS, notification: { channelId: category } },
      });
    },

    // expo-notifications presents a data message itself, replacing the notification that has the same tag.
    // A push cannot remove a notification, so "end" replaces the ongoing one with one that the user can dismiss.
    sendLiveActivityEvent(token, message) {
      const { event, props, recipientId } = message;
      const isEnd = event === "end";
      return sendRequest({
        token,
        data: {
          tag: LIVE_ACTIVITY_NAME,
          channelId: LIVE_ACTIVITY_NAME,
          title: props.title,
          message: isEnd ? props.texts.stopped : props.summary,
          sticky: String(!isEnd),
          autoDismiss: String(isEnd),
          body: JSON.stringify({ type: "live_activity", path: `gatherings/${props.gatheringId}`, recipientId }),
        },
        android: { priority: "high", ttl: getEventTimeToLiveMs(message), collapseKey: LIVE_ACTIVITY_NAME },
      });
    },
  };
}

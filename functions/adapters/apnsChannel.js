import apn from "@parse/node-apn";
import { SECOND_MS } from "../domain/durations.js";
import { getEventTimeToLiveMs, getStaleAt } from "../domain/liveActivities.js";
import { PUSH_TIME_TO_LIVE_MS } from "../domain/notifications.js";
import { LIVE_ACTIVITY_NAME } from "../domain/widgets.js";

const INVALID_TOKEN_REASONS = ["BadDeviceToken", "ExpiredToken", "Unregistered"];

function toEpochSeconds(instant) {
  return Math.floor(instant / SECOND_MS);
}

// The attributes type and the content state are those of LiveActivityAttributes in expo-widgets.
function buildLiveActivityPayload({ event, props, now }) {
  const fieldsByEvent = {
    start: {
      "attributes-type": "LiveActivityAttributes",
      attributes: {},
      "input-push-token": 1,
      alert: { title: props.title, body: props.summary },
    },
    end: { "dismissal-date": toEpochSeconds(now) },
  };
  return {
    aps: {
      event,
      timestamp: toEpochSeconds(now),
      "content-state": { name: LIVE_ACTIVITY_NAME, props: JSON.stringify(props) },
      "stale-date": toEpochSeconds(getStaleAt(props)),
      ...fieldsByEvent[event],
    },
  };
}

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
        expiry: toEpochSeconds(Date.now() + PUSH_TIME_TO_LIVE_MS),
        alert: { title, body },
        sound: "default",
        threadId: data.path,
        // expo-notifications reads custom data only from the `body` key.
        payload: { body: data },
      });
    },

    sendLiveActivityEvent(token, message) {
      return sendRequest(token, {
        topic: `${bundleId}.push-type.liveactivity`,
        pushType: "liveactivity",
        expiry: toEpochSeconds(message.now.getTime() + getEventTimeToLiveMs(message)),
        rawPayload: buildLiveActivityPayload(message),
      });
    },

    async close() {
      await provider?.shutdown();
    },
  };
}

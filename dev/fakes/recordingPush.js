import { createPushTokenStore } from "../../functions/notifications/pushTokenStore.js";

/** A Push that writes what it would send, and the tokens it would reach, to the `recorded_*` collections. */
export function createRecordingPush(db) {
  const tokenStore = createPushTokenStore(db);
  return {
    register: tokenStore.saveToken,
    unregister: tokenStore.removeToken,

    async send(userId, payload) {
      const tokens = (await tokenStore.listTokens(userId)).map(({ token }) => token);
      await db.collection("recorded_pushes").add({ user_id: userId, payload, tokens });
    },

    async sendLiveActivityEvent(device, token, { event, props }) {
      await db.collection("recorded_live_activity_events").add({ user_id: device.user_id, token, event, props });
    },
  };
}

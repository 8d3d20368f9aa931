import { createPushTokenStore } from "../../functions/notifications/pushTokenStore.js";

/** A Push that writes what it would send, and the tokens it would reach, to the `recorded_pushes` collection. */
export function createRecordingPush(db) {
  const tokenStore = createPushTokenStore(db);
  return {
    register: tokenStore.saveToken,
    unregister: tokenStore.removeToken,

    async send(userId, payload) {
      const tokens = (await tokenStore.listTokens(userId)).map(({ token }) => token);
      await db.collection("recorded_pushes").add({ user_id: userId, payload, tokens });
    },
  };
}

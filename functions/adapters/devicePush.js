import { createPushTokenStore } from "../notifications/pushTokenStore.js";

/**
 * The production Push. `channels` maps a platform to its channel, or to null while it is not configured.
 * A channel's `send(token, payload)` resolves to `{ isTokenValid }`, and rejects on any other failure.
 */
export function createDevicePush({ db, channels }) {
  const tokenStore = createPushTokenStore(db);

  async function sendToDevice(pushToken, payload) {
    const channel = channels[pushToken.platform];
    if (!channel) {
      throw new Error(`no push channel is configured for platform ${pushToken.platform}`);
    }
    const { isTokenValid } = await channel.send(pushToken.token, payload);
    if (!isTokenValid) {
      await tokenStore.removeToken(pushToken);
    }
  }

  return {
    register: tokenStore.saveToken,
    unregister: tokenStore.removeToken,

    /** Sends `{ title, body, category, data }` to each device of `userId`. A failed device does not stop the others. */
    async send(userId, payload) {
      const pushTokens = await tokenStore.listTokens(userId);
      const results = await Promise.allSettled(pushTokens.map((pushToken) => sendToDevice(pushToken, payload)));
      const errors = results.filter(({ status }) => status === "rejected").map(({ reason }) => reason);
      if (errors.length > 0) {
        throw new AggregateError(errors, `${errors.length} of ${pushTokens.length} pushes to userId ${userId} failed`);
      }
    },
  };
}

import { createPushTokenStore } from "../notifications/pushTokenStore.js";

/**
 * The production Push. `channels` maps a platform to its channel, or to null while it is not configured.
 * A channel's `send` and `sendLiveActivityEvent` resolve to `{ isTokenValid }`, and reject on any other failure.
 */
export function createDevicePush({ db, channels }) {
  const tokenStore = createPushTokenStore(db);

  function getChannel({ platform }) {
    if (!channels[platform]) {
      throw new Error(`no push channel is configured for platform ${platform}`);
    }
    return channels[platform];
  }

  async function sendToDevice(pushToken, payload) {
    const { isTokenValid } = await getChannel(pushToken).send(pushToken.token, payload);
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

    /** Sends `{ event, props, now }` to `token`, which is one of those in the `push_tokens` document `device`. */
    async sendLiveActivityEvent(device, token, message) {
      const { isTokenValid } = await getChannel(device).sendLiveActivityEvent(token, {
        ...message,
        recipientId: device.user_id,
      });
      if (!isTokenValid && token === device.token) {
        await tokenStore.removeToken(device);
      }
      if (!isTokenValid && token === device.activity_start_token) {
        await tokenStore.updateToken(device, { activity_start_token: null });
      }
    },
  };
}

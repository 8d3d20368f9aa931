import { createDevicePush } from "../../functions/adapters/devicePush";
import { NOW } from "../support/builders";
import { buildFcmError, startApnsMock, startFcmMock } from "../support/pushServers";
import { context, readCollection } from "../support/server";

const PAYLOAD = {
  title: "Léa",
  body: "Salut !",
  category: "messages",
  data: { type: "message", path: "chats/lea", recipientId: "max" },
};

let apns;
let fcm;
let push;

beforeEach(async () => {
  [apns, fcm] = await Promise.all([startApnsMock(), startFcmMock()]);
  push = createDevicePush({ db: context.db, channels: { ios: apns.channel, android: fcm.channel } });
  await push.register({ user_id: "max", token: "apns-token", platform: "ios", updated_at: NOW });
  await push.register({ user_id: "max", token: "fcm-token", platform: "android", updated_at: NOW });
});

afterEach(() => Promise.all([apns.close(), fcm.close()]));

test("sends an alert to APNs with the data under the body key", async () => {
  await push.send("max", PAYLOAD);

  expect(apns.requests).toMatchObject([
    {
      path: "/3/device/apns-token",
      headers: { "apns-topic": "fr.pleinsphares.app", "apns-push-type": "alert" },
      body: {
        aps: { alert: { title: "Léa", body: "Salut !" }, "thread-id": "chats/lea" },
        body: { type: "message", path: "chats/lea", recipientId: "max" },
      },
    },
  ]);
});

test("sends a message to FCM on the channel of its category", async () => {
  await push.send("max", PAYLOAD);

  expect(fcm.requests[0].body.message).toMatchObject({
    token: "fcm-token",
    notification: { title: "Léa", body: "Salut !" },
    data: { body: '{"type":"message","path":"chats/lea","recipientId":"max"}' },
    android: { notification: { channel_id: "messages" } },
  });
});

test.each([
  [410, "Unregistered"],
  [400, "BadDeviceToken"],
])("removes a token that APNs refuses with %i %s", async (status, reason) => {
  apns.setResponse(status, { reason });

  await push.send("max", PAYLOAD);

  expect(await readCollection("push_tokens")).toMatchObject([{ token: "fcm-token" }]);
});

test("removes a token that FCM reports as unregistered", async () => {
  fcm.setResponse(404, buildFcmError("UNREGISTERED"));

  await push.send("max", PAYLOAD);

  expect(await readCollection("push_tokens")).toMatchObject([{ token: "apns-token" }]);
});

test("keeps the tokens when the services refuse the credentials", async () => {
  apns.setResponse(403, { reason: "InvalidProviderToken" });
  fcm.setResponse(403, buildFcmError("SENDER_ID_MISMATCH"));

  await expect(push.send("max", PAYLOAD)).rejects.toThrow("2 of 2 pushes to userId max failed");

  expect(await readCollection("push_tokens")).toHaveLength(2);
});

test("fails for the unconfigured platform only", async () => {
  const androidOnlyPush = createDevicePush({ db: context.db, channels: { ios: null, android: fcm.channel } });

  await expect(androidOnlyPush.send("max", PAYLOAD)).rejects.toMatchObject({
    errors: [{ message: "no push channel is configured for platform ios" }],
  });

  expect(fcm.requests).toHaveLength(1);
});

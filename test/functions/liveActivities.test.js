// The production Push and its channels, against the loopback mocks of APNs and FCM.
import * as logger from "firebase-functions/logger";
import { createDevicePush } from "../../functions/adapters/devicePush";
import { endLiveActivities } from "../../functions/liveActivities/endLiveActivities";
import { syncLiveActivities } from "../../functions/liveActivities/syncLiveActivities";
import { publishGathering } from "../support/gatherings";
import { startApnsMock, startFcmMock } from "../support/pushServers";
import { context, createUsers, readCollection, runCommand, writeDocuments } from "../support/server";

jest.mock("firebase-functions/logger");

// The gathering runs from 07:00Z to 14:30Z.
const DUE_AT = "2027-04-11T05:00Z";
const DEVICE_TOKEN = "device-token-0001";
const START_TOKEN = "start-token-00001";
const ACTIVITY = { id: "activity-1", gatheringId: "ride", updateToken: "update-token-0001" };

let apns;
let fcm;
let push;

function runSync(now) {
  return syncLiveActivities({ ...context, push, now: new Date(now) });
}

function setSaved(isActive, now = context.now) {
  return runCommand("max", "setReaction", { type: "gathering_save", targetId: "ride", isActive }, { now });
}

function registerDevice(userId, platform) {
  return runCommand(userId, "registerPushToken", { token: DEVICE_TOKEN, platform });
}

function registerActivity(activity, { userId = "max", now = DUE_AT, ...tokens } = {}) {
  const input = { deviceToken: DEVICE_TOKEN, startToken: START_TOKEN, activity, ...tokens };
  return runCommand(userId, "registerLiveActivity", input, { now: new Date(now) });
}

function listApnsEvents() {
  return apns.requests.map(({ body }) => body.aps.event);
}

beforeEach(async () => {
  [apns, fcm] = await Promise.all([startApnsMock(), startFcmMock(), createUsers("lea", "max")]);
  push = createDevicePush({ db: context.db, channels: { ios: apns.channel, android: fcm.channel } });
  await publishGathering("lea", "ride");
  await setSaved(true);
});

afterEach(() => Promise.all([apns.close(), fcm.close()]));

test("a run with nothing new does not read the savers", async () => {
  await runSync(DUE_AT);
  const getCollection = jest.spyOn(context.db, "collection");

  await runSync("2027-04-11T05:10Z");

  expect(getCollection).not.toHaveBeenCalledWith("gatherings/ride/saves");
});

describe("an iPhone without an activity", () => {
  beforeEach(async () => {
    await registerDevice("max", "ios");
    await registerActivity(null);
  });

  test("receives a push-to-start 2 hours before the gathering", async () => {
    await runSync(DUE_AT);

    expect(apns.requests).toMatchObject([
      {
        path: "/3/device/start-token-00001",
        headers: { "apns-topic": "fr.pleinsphares.app.push-type.liveactivity", "apns-push-type": "liveactivity" },
        body: {
          aps: {
            event: "start",
            "attributes-type": "LiveActivityAttributes",
            "content-state": { name: "GatheringCountdown", props: expect.stringContaining('"gatheringId":"ride"') },
            "stale-date": Date.parse("2027-04-11T07:00Z") / 1000,
            alert: { title: "Balade du Beaujolais", body: "Début\u00a0: 9\u00a0h · Place Guichard, Lyon 3e" },
          },
        },
      },
    ]);
  });

  test("receives nothing earlier", async () => {
    await runSync("2027-04-11T04:59Z");

    expect(listApnsEvents()).toEqual([]);
  });

  test("receives one start over two runs", async () => {
    await runSync(DUE_AT);
    await runSync("2027-04-11T05:10Z");

    expect(listApnsEvents()).toEqual(["start"]);
  });

  test.each([
    ["reminders are off", () => writeDocuments({ "users/max/private/push_preferences": { reminders: false } })],
    ["the organiser is blocked", () => runCommand("max", "blockUser", { otherUserId: "lea" })],
    ["another account is active on it", () => registerDevice("lea", "ios")],
    ["it has no start token", () => registerActivity(null, { startToken: null })],
  ])("receives nothing when %s", async (description, applyChange) => {
    await applyChange();

    await runSync(DUE_AT);

    expect(listApnsEvents()).toEqual([]);
  });

  test("receives a start for a gathering that is saved once it is due", async () => {
    await setSaved(false);
    await runSync(DUE_AT);
    await setSaved(true, new Date("2027-04-11T05:05Z"));

    await runSync("2027-04-11T05:10Z");

    expect(listApnsEvents()).toEqual(["start"]);
  });

  test("receives a failed start again on the next run", async () => {
    apns.setResponse(400, { reason: "BadTopic" });
    await runSync(DUE_AT);

    await runSync("2027-04-11T05:10Z");

    expect(listApnsEvents()).toEqual(["start", "start"]);
    expect(logger.error).toHaveBeenCalled();
  });

  test("loses only its start token when APNs reports it invalid", async () => {
    apns.setResponse(410, { reason: "Unregistered" });

    await runSync(DUE_AT);

    expect(await readCollection("push_tokens")).toMatchObject([{ token: DEVICE_TOKEN, activity_start_token: null }]);
  });

  test("keeps its start token when the same account registers it again", async () => {
    await registerDevice("max", "ios");

    expect(await readCollection("push_tokens")).toMatchObject([{ activity_start_token: START_TOKEN }]);
  });

  test("receives an end for an activity that it starts from outdated dates", async () => {
    await registerActivity(ACTIVITY, { now: "2027-04-10T05:00Z" });

    await runSync("2027-04-10T05:10Z");

    expect(listApnsEvents()).toEqual(["end"]);
  });

  test("is not changed by another account's registration of an activity", async () => {
    await registerActivity(ACTIVITY, { userId: "lea" });

    expect(await readCollection("push_tokens")).toMatchObject([{ user_id: "max", live_activity: null }]);
  });

  test("is renewed 7.5 hours after the push-to-start, however late it reports the activity", async () => {
    await runSync(DUE_AT);
    await registerActivity(ACTIVITY, { now: "2027-04-11T10:00Z" });

    await runSync("2027-04-11T12:30Z");

    expect(listApnsEvents()).toEqual(["start", "end", "start"]);
  });
});

describe("an iPhone with an activity", () => {
  beforeEach(async () => {
    await registerDevice("max", "ios");
    await registerActivity(ACTIVITY);
    await runSync(DUE_AT);
  });

  test.each([
    ["before the start", "2027-04-11T06:00Z", []],
    ["at the start", "2027-04-11T07:00Z", ["update"]],
    ["after 7.5 hours", "2027-04-11T12:30Z", ["end", "start"]],
    ["at the end", "2027-04-11T14:30Z", ["end"]],
  ])("%s (%s) receives %j", async (description, now, expectedEvents) => {
    await runSync(now);

    expect(listApnsEvents()).toEqual(expectedEvents);
  });

  test("is no longer pending after a run", async () => {
    expect(await readCollection("push_tokens")).toMatchObject([{ is_activity_sync_pending: false }]);
  });

  test("receives a changed address", async () => {
    await writeDocuments({ "gatherings/ride": { address: "Quai Perrache" } });

    await runSync(DUE_AT);

    expect(apns.requests[0].body.aps["content-state"].props).toContain("Quai Perrache");
  });

  test("receives an immediate dismissal on its update token after an unsave on another phone", async () => {
    await setSaved(false, new Date(DUE_AT));

    await runSync(DUE_AT);

    expect(apns.requests).toMatchObject([
      {
        path: "/3/device/update-token-0001",
        body: { aps: { event: "end", "dismissal-date": Date.parse(DUE_AT) / 1000 } },
      },
    ]);
  });

  test("receives an end when the gathering is postponed", async () => {
    const dates = { starts_at: new Date("2027-04-18T07:00Z"), ends_at: new Date("2027-04-18T14:30Z") };
    await writeDocuments({ "gatherings/ride": dates });

    await runSync(DUE_AT);

    expect(listApnsEvents()).toEqual(["end"]);
  });

  test("receives its end although no complete run has recorded the gathering", async () => {
    await context.db.doc("maintenance/live_activities").delete();

    await runSync("2027-04-11T14:30Z");

    expect(listApnsEvents()).toEqual(["end"]);
  });

  test("receives a new start when the gathering is hidden and restored between two runs", async () => {
    await endLiveActivities({ ...context, push }, { type: "gathering_hidden", gathering_id: "ride" });

    await runSync("2027-04-11T05:10Z");

    expect(listApnsEvents()).toEqual(["end", "start"]);
  });

  test("receives one end for a cancellation event that is delivered twice", async () => {
    await runCommand("lea", "cancelGathering", { gatheringId: "ride", cancellationReason: "Pluie" });
    const [event] = await readCollection("gatherings/ride/events");

    await endLiveActivities({ ...context, push }, event);
    await endLiveActivities({ ...context, push }, event);

    expect(listApnsEvents()).toEqual(["end"]);
  });
});

describe("an Android phone", () => {
  beforeEach(() => registerDevice("max", "android"));

  test("receives an ongoing notification 2 hours before the gathering", async () => {
    await runSync(DUE_AT);

    expect(fcm.requests[0].body.message.data).toMatchObject({
      tag: "GatheringCountdown",
      title: "Balade du Beaujolais",
      sticky: "true",
      body: '{"type":"live_activity","path":"gatherings/ride","recipientId":"max"}',
    });
  });

  test("receives a dismissible replacement at the end", async () => {
    await runSync(DUE_AT);

    await runSync("2027-04-11T14:30Z");

    expect(fcm.requests[1].body.message.data).toMatchObject({ tag: "GatheringCountdown", sticky: "false" });
  });
});

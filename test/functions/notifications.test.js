import { removeNotification } from "../../functions/notifications/removeNotification";
import { removeOldNotifications } from "../../functions/notifications/removeOldNotifications";
import { sendNotification } from "../../functions/notifications/sendNotification";
import { publishGathering } from "../support/gatherings";
import { context, createUsers, readCollection, runCommand, writeDocuments } from "../support/server";

const ACTOR = { actor_id: "max", actor_name: "Max" };
const FRIEND_REQUEST = { id: "request", type: "friend_request", params: ACTOR, path: "friends" };

function buildMessage(text) {
  return { type: "message", params: { ...ACTOR, kind: "text", text }, path: "chats/max" };
}

function readInbox() {
  return readCollection("users/lea/notifications");
}

function readPushes() {
  return readCollection("recorded_pushes");
}

beforeEach(() => createUsers("lea", "max", "tom"));

describe("sendNotification", () => {
  test("stores an unread notification that its actor's id finds", async () => {
    await sendNotification(context, "lea", FRIEND_REQUEST);

    expect(await readInbox()).toMatchObject([{ type: "friend_request", is_read: false, actor_ids: ["max"] }]);
  });

  test("pushes in the recipient's language", async () => {
    await writeDocuments({ "users/lea/private/settings": { language: "en" } });

    await sendNotification(context, "lea", FRIEND_REQUEST);

    expect(await readPushes()).toMatchObject([{ payload: { title: "Max sent you a friend request" } }]);
  });

  test("stores but does not push a category that is switched off", async () => {
    await writeDocuments({ "users/lea/private/push_preferences": { friends: false } });

    await sendNotification(context, "lea", FRIEND_REQUEST);

    expect(await readPushes()).toEqual([]);
    expect(await readInbox()).toHaveLength(1);
  });

  test("pushes when only another category is switched off", async () => {
    await writeDocuments({ "users/lea/private/push_preferences": { likes: false } });

    await sendNotification(context, "lea", FRIEND_REQUEST);

    expect(await readPushes()).toHaveLength(1);
  });

  test("pushes but does not store a message", async () => {
    await sendNotification(context, "lea", buildMessage("Salut"));

    expect(await readPushes()).toMatchObject([{ payload: { title: "Max", body: "Salut" } }]);
    expect(await readInbox()).toEqual([]);
  });

  test("truncates a body to 300 whole characters", async () => {
    await sendNotification(context, "lea", buildMessage("🏁".repeat(1000)));

    expect(await readPushes()).toMatchObject([{ payload: { body: `${"🏁".repeat(300)}…` } }]);
  });
});

describe("a stored notification", () => {
  beforeEach(() => sendNotification(context, "lea", FRIEND_REQUEST));

  test("is marked read by its recipient", async () => {
    await runCommand("lea", "markNotificationsRead");

    expect(await readInbox()).toMatchObject([{ is_read: true }]);
  });

  test("is removed by its id", async () => {
    await removeNotification(context, "lea", "request");

    expect(await readInbox()).toEqual([]);
  });

  test.each([
    ["2027-06-07T07:59:00Z", 1],
    ["2027-06-07T08:00:00Z", 0],
  ])("expires after 60 days: at %s, %i is left", async (now, expectedCount) => {
    await removeOldNotifications({ ...context, now: new Date(now) });

    expect(await readInbox()).toHaveLength(expectedCount);
  });
});

describe("notifyLike", () => {
  function setLike(userId, isActive, contextOverrides) {
    return runCommand(userId, "setReaction", { type: "gathering_like", targetId: "ride", isActive }, contextOverrides);
  }

  beforeEach(() => publishGathering("lea", "ride"));

  test("groups the likes of one day", async () => {
    await setLike("max", true);
    await setLike("tom", true);

    expect(await readInbox()).toMatchObject([{ actor_ids: ["max", "tom"], path: "gatherings/ride" }]);
  });

  test("pushes once for simultaneous likes", async () => {
    await Promise.all([setLike("max", true), setLike("tom", true)]);

    expect(await readPushes()).toMatchObject([{ user_id: "lea" }]);
  });

  test("starts another group on the next day", async () => {
    await setLike("max", true);
    await setLike("tom", true, { now: new Date("2027-04-09T08:00:00Z") });

    expect(await readInbox()).toMatchObject([{ actor_ids: ["max"] }, { actor_ids: ["tom"] }]);
  });

  test("makes a read group unread for a new actor", async () => {
    await setLike("max", true);
    await runCommand("lea", "markNotificationsRead");

    await setLike("tom", true);

    expect(await readInbox()).toMatchObject([{ is_read: false }]);
  });

  test("leaves a group read when the same actor likes again", async () => {
    await setLike("max", true);
    await runCommand("lea", "markNotificationsRead");

    await setLike("max", false);
    await setLike("max", true);

    expect(await readInbox()).toMatchObject([{ is_read: true }]);
  });
});

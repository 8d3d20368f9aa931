import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { getFirestoreAs } from "../support/rules";
import { createUsers, runCommand, writeDocuments } from "../support/server";

const SETTINGS_PATH = "users/lea/private/settings";

beforeEach(() => createUsers("lea", "max"));

test("a profile is readable by a signed-in user", () => assertSucceeds(getFirestoreAs("max").doc("users/lea").get()));

test("a profile is not readable when signed out", () => assertFails(getFirestoreAs(null).doc("users/lea").get()));

test("another user reads no private field in a profile", async () => {
  const snapshot = await getFirestoreAs("max").doc("users/lea").get();

  expect(Object.keys(snapshot.data()).sort()).toEqual([
    "avatar_is_gif",
    "avatar_url",
    "banner_url",
    "bio",
    "certified",
    "created_at",
    "deleted_at",
    "display_name",
    "friend_count",
    "gathering_count",
    "handle",
    "home_dept",
    "is_hidden",
    "is_suspended",
    "main_vehicle",
    "role",
    "vehicle_count",
  ]);
});

test("a hidden profile is not readable by another user", async () => {
  await writeDocuments({ "users/lea": { is_hidden: true } });

  await assertFails(getFirestoreAs("max").doc("users/lea").get());
});

test("profiles cannot be listed without a limit", () =>
  assertFails(getFirestoreAs("max").collection("users").where("is_hidden", "==", false).get()));

test("a profile is not writable by another user", () =>
  assertFails(getFirestoreAs("max").doc("users/lea").update({ bio: "Changed" })));

test("a handle cannot be reserved from the app", () =>
  assertFails(getFirestoreAs("lea").doc("handles/other").set({ user_id: "lea" })));

test("a profile cannot be created from the app", () =>
  assertFails(getFirestoreAs("tom").doc("users/tom").set({ handle: "tom" })));

test.each([
  { role: "moderator" },
  { certified: true },
  { handle: "other" },
  { friend_count: 99 },
  { vehicle_count: 99 },
  { gathering_count: 99 },
  { is_suspended: false },
  { avatar_url: "https://media.example/avatar.gif" },
])("the owner cannot write %j", (fields) => assertFails(getFirestoreAs("lea").doc("users/lea").update(fields)));

describe.each([
  SETTINGS_PATH,
  "users/lea/private/consents",
  "users/lea/indexes/reactions",
  "users/lea/indexes/relations",
])("%s", (path) => {
  test("is readable by its owner", () => assertSucceeds(getFirestoreAs("lea").doc(path).get()));

  test("is not readable by another user", () => assertFails(getFirestoreAs("max").doc(path).get()));
});

test("an index is not writable by its owner", () =>
  assertFails(
    getFirestoreAs("lea")
      .doc("users/lea/indexes/relations")
      .update({ friend_ids: ["max"] }),
  ));

describe("settings", () => {
  test("are writable by their owner", () =>
    assertSucceeds(getFirestoreAs("lea").doc(SETTINGS_PATH).update({ language: "en" })));

  test("are not writable by another user", () =>
    assertFails(getFirestoreAs("max").doc(SETTINGS_PATH).update({ language: "en" })));

  test.each([{ language: "de" }, { role: "moderator" }])("reject %j", (fields) =>
    assertFails(getFirestoreAs("lea").doc(SETTINGS_PATH).update(fields)),
  );

  test("are not writable by a suspended owner", async () => {
    await writeDocuments({ "users/lea": { is_suspended: true } });

    await assertFails(getFirestoreAs("lea").doc(SETTINGS_PATH).update({ language: "en" }));
  });
});

describe("a friendship", () => {
  beforeEach(() => runCommand("lea", "sendFriendRequest", { otherUserId: "max" }));

  test.each(["lea", "max", "tom"])("is not readable by %s", (userId) =>
    assertFails(getFirestoreAs(userId).doc("friendships/lea:max").get()),
  );

  test.each(["lea", "max"])("is not writable by %s", (userId) =>
    assertFails(getFirestoreAs(userId).doc("friendships/lea:max").update({ status: "accepted" })),
  );
});

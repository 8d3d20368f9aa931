import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { getFirestoreAs } from "../support/rules";
import { createUsers, writeDocuments } from "../support/server";

const SETTINGS_PATH = "users/lea/private/settings";

beforeEach(() => createUsers("lea", "max"));

test("a profile is readable by a signed-in user", () => assertSucceeds(getFirestoreAs("max").doc("users/lea").get()));

test("a profile is not readable when signed out", () => assertFails(getFirestoreAs(null).doc("users/lea").get()));

test("a profile cannot be created from the app", () =>
  assertFails(getFirestoreAs("tom").doc("users/tom").set({ handle: "tom" })));

test.each([{ role: "moderator" }, { certified: true }, { handle: "other" }, { friend_count: 99 }])(
  "the owner cannot write %j",
  (fields) => assertFails(getFirestoreAs("lea").doc("users/lea").update(fields)),
);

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

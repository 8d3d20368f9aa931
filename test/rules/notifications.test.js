import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { getFirestoreAs } from "../support/rules";
import { createUsers, writeDocuments } from "../support/server";

const PREFERENCES_PATH = "users/lea/private/push_preferences";

beforeEach(async () => {
  await createUsers("lea", "max");
  await writeDocuments({ "users/lea/notifications/first": { is_read: false }, "push_tokens/hash": { user_id: "lea" } });
});

describe.each(["users/lea/notifications/first", "push_tokens/hash", PREFERENCES_PATH])("%s", (path) => {
  test("is readable by its owner", () => assertSucceeds(getFirestoreAs("lea").doc(path).get()));

  test("is not readable by another user", () => assertFails(getFirestoreAs("max").doc(path).get()));

  test("is not writable by another user", () => assertFails(getFirestoreAs("max").doc(path).set({ likes: false })));
});

test("a notification is not writable by its owner", () =>
  assertFails(getFirestoreAs("lea").doc("users/lea/notifications/first").update({ is_read: true })));

test("a push token is not writable by its owner", () =>
  assertFails(getFirestoreAs("lea").doc("push_tokens/hash").update({ platform: "ios" })));

test.each(["users/lea/notifications", "push_tokens"])("another user cannot list %s", (path) =>
  assertFails(getFirestoreAs("max").collection(path).limit(20).get()),
);

test("the owner cannot list notifications without a limit", () =>
  assertFails(getFirestoreAs("lea").collection("users/lea/notifications").get()));

test("the owner can switch off every optional category", () =>
  assertSucceeds(
    getFirestoreAs("lea").doc(PREFERENCES_PATH).set({
      gathering_changes: false,
      announcements: false,
      reminders: false,
      messages: false,
      friends: false,
      likes: false,
    }),
  ));

test.each([{ account: false }, { likes: "no" }])("push preferences reject %j", (fields) =>
  assertFails(getFirestoreAs("lea").doc(PREFERENCES_PATH).set(fields)),
);

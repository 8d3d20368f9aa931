import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { createConsentingUsers, sendPing } from "../support/crossings";
import { getFirestoreAs } from "../support/rules";

const CONSENTS_PATH = "users/lea/private/consents";

beforeEach(async () => {
  await createConsentingUsers("lea", "max");
  await Promise.all([sendPing("lea"), sendPing("max")]);
});

describe.each(["pings/lea_u05kmc", "ping_states/lea", "crossings/lea_max_2027-04-08"])("%s", (path) => {
  test("is not readable by its user", () => assertFails(getFirestoreAs("lea").doc(path).get()));

  test("is not readable by a moderator", () =>
    assertFails(getFirestoreAs("max", { role: "moderator" }).doc(path).get()));

  test("is not writable by its user", () => assertFails(getFirestoreAs("lea").doc(path).set({ user_id: "lea" })));
});

test.each([
  ["pings", "user_id", "=="],
  ["crossings", "user_ids", "array-contains"],
])("a user cannot list their own %s", (path, field, operator) =>
  assertFails(getFirestoreAs("lea").collection(path).where(field, operator, "lea").limit(20).get()),
);

test("the consent is readable by its owner", () => assertSucceeds(getFirestoreAs("lea").doc(CONSENTS_PATH).get()));

test("the consent is not readable by another user", () => assertFails(getFirestoreAs("max").doc(CONSENTS_PATH).get()));

test("the consent is not writable by its owner", () =>
  assertFails(getFirestoreAs("lea").doc(CONSENTS_PATH).update({ crossings_enabled: false })));

import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { publishGathering } from "../support/gatherings";
import { getFirestoreAs } from "../support/rules";
import { createUsers, writeDocuments } from "../support/server";

beforeEach(async () => {
  await createUsers("lea", "max");
  await publishGathering("lea", "ride");
});

describe.each(["gatherings/ride", "map_regions/84"])("%s", (path) => {
  test("is readable by a signed-in user", () => assertSucceeds(getFirestoreAs("max").doc(path).get()));

  test("is not readable when signed out", () => assertFails(getFirestoreAs(null).doc(path).get()));

  test.each(["lea", "max"])("is not writable by %s", (userId) =>
    assertFails(getFirestoreAs(userId).doc(path).update({ like_count: 99 })),
  );

  test("is not deletable by the organiser", () => assertFails(getFirestoreAs("lea").doc(path).delete()));
});

test("a hidden gathering is not readable", async () => {
  await writeDocuments({ "gatherings/ride": { is_hidden: true } });

  await assertFails(getFirestoreAs("max").doc("gatherings/ride").get());
});

test("a bounded query of visible gatherings is allowed", () =>
  assertSucceeds(getFirestoreAs("max").collection("gatherings").where("is_hidden", "==", false).limit(20).get()));

test("a query that could return hidden gatherings is denied", () =>
  assertFails(getFirestoreAs("max").collection("gatherings").limit(20).get()));

test("a query without a limit is denied", () =>
  assertFails(getFirestoreAs("max").collection("gatherings").where("is_hidden", "==", false).get()));

describe.each([
  "gatherings/ride/likes/max",
  "gatherings/ride/saves/max",
  "gatherings/ride/events/first",
  "media/photo",
  "handles/max",
  "users/max/rate_limits/createProfile",
  "undeclared/document",
])("the server-only document %s", (path) => {
  test("is not readable", () => assertFails(getFirestoreAs("max").doc(path).get()));

  test("is not writable", () => assertFails(getFirestoreAs("max").doc(path).set({ user_id: "max" })));
});

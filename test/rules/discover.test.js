import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { buildUser } from "../support/builders";
import { getFirestoreAs } from "../support/rules";
import { writeDocuments } from "../support/server";

function getProgressAs(userId) {
  return getFirestoreAs(userId).doc("users/lea/private/discover");
}

beforeEach(() => writeDocuments({ "users/lea": buildUser(), "users/max": buildUser() }));

test("the owner can write the progress", () => assertSucceeds(getProgressAs("lea").set({ swiped_ranges: "{}" })));

test("the owner can read the progress", () => assertSucceeds(getProgressAs("lea").get()));

test("another user cannot write the progress", () => assertFails(getProgressAs("max").set({ swiped_ranges: "{}" })));

test("another user cannot read the progress", () => assertFails(getProgressAs("max").get()));

test("a suspended owner cannot write the progress", async () => {
  await writeDocuments({ "users/lea": { is_suspended: true } });

  await assertFails(getProgressAs("lea").set({ swiped_ranges: "{}" }));
});

test.each([
  ["another field", { swiped_ranges: "{}", role: "moderator" }],
  ["ranges that are not a string", { swiped_ranges: [] }],
  ["ranges of 70,001 characters", { swiped_ranges: "a".repeat(70_001) }],
])("the owner cannot write %s", (description, fields) => assertFails(getProgressAs("lea").set(fields)));

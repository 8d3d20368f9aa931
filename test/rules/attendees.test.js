import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { buildGathering, NOW } from "../support/builders";
import { getFirestoreAs } from "../support/rules";
import { writeDocuments } from "../support/server";

function getAttendeesAs(userId) {
  return getFirestoreAs(userId).collection("gatherings/ride/attendees");
}

beforeEach(() =>
  writeDocuments({
    "gatherings/ride": buildGathering({ organiser_id: "lea" }),
    "gatherings/ride/attendees/zoe": { user_id: "zoe", created_at: NOW },
    "gatherings/ride/attendees/tom": { user_id: "tom", created_at: NOW },
    "users/max/indexes/relations": { friend_ids: ["zoe"] },
    "users/lea/indexes/relations": { friend_ids: [] },
  }),
);

test("the organiser can list every attendee", () => assertSucceeds(getAttendeesAs("lea").limit(20).get()));

test("the organiser's query needs a limit", () => assertFails(getAttendeesAs("lea").get()));

test.each(["max", "zoe", null])("%s cannot list every attendee", (userId) =>
  assertFails(getAttendeesAs(userId).limit(20).get()),
);

test("a member can ask which friends attend", () =>
  assertSucceeds(getAttendeesAs("max").where("user_id", "in", ["zoe"]).limit(30).get()));

test("a query that also names a stranger is denied", () =>
  assertFails(getAttendeesAs("max").where("user_id", "in", ["zoe", "tom"]).limit(30).get()));

test("a stranger's attendance is not readable by id", () => assertFails(getAttendeesAs("max").doc("tom").get()));

test("a member cannot write their own attendance", () =>
  assertFails(getAttendeesAs("max").doc("max").set({ user_id: "max" })));

test("the organiser cannot remove an attendee", () => assertFails(getAttendeesAs("lea").doc("zoe").delete()));

test("the organiser cannot write the attendee count", () =>
  assertFails(getFirestoreAs("lea").doc("gatherings/ride").update({ attendee_count: 500 })));

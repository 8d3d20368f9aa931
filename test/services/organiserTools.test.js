import { fetchAttendees, fetchAttendingFriends } from "@core/gatherings/attendanceService";
import { fetchLinkedStories, fetchOwnGatherings } from "@core/gatherings/service";
import { buildGathering, NOW } from "../support/builders";
import { attendGathering, publishGathering } from "../support/gatherings";
import { createServiceSession } from "../support/rules";
import { createUsers, writeDocuments } from "../support/server";

describe("attendees", () => {
  beforeEach(async () => {
    await createUsers("lea", "max", "zoe", "tom");
    await publishGathering("lea", "ride");
    await attendGathering("zoe", "ride");
    await attendGathering("tom", "ride");
  });

  test("the organiser gets all of them", async () => {
    const { items } = await fetchAttendees(createServiceSession("lea"), { gatheringId: "ride" });

    expect(items).toMatchObject([{ id: "zoe" }, { id: "tom" }]);
  });

  test("a hidden user is left out", async () => {
    await writeDocuments({ "users/zoe": { is_hidden: true } });

    const { items } = await fetchAttendees(createServiceSession("lea"), { gatheringId: "ride" });

    expect(items).toMatchObject([{ id: "tom" }]);
  });

  test("a member with more than 30 friends gets those who attend", async () => {
    const friendIds = [...Array.from({ length: 40 }, (value, index) => `friend${index}`), "zoe"];
    await writeDocuments({ "users/max/indexes/relations": { friend_ids: friendIds } });

    const friends = await fetchAttendingFriends(createServiceSession("max"), { gatheringId: "ride", friendIds });

    expect(friends).toMatchObject([{ id: "zoe" }]);
  });
});

test.each([
  ["upcoming", [{ id: "april" }, { id: "may" }]],
  ["past", [{ id: "march" }, { id: "february" }]],
])("the %s gatherings of the organiser are %j", async (period, expectedItems) => {
  await writeDocuments({
    "gatherings/february": buildGathering({ ends_at: new Date("2027-02-14") }),
    "gatherings/march": buildGathering({ ends_at: new Date("2027-03-14") }),
    "gatherings/april": buildGathering({ ends_at: new Date("2027-04-11") }),
    "gatherings/may": buildGathering({ ends_at: new Date("2027-05-09"), status: "cancelled" }),
    "gatherings/hidden": buildGathering({ ends_at: new Date("2027-05-09"), is_hidden: true }),
    "gatherings/other": buildGathering({ ends_at: new Date("2027-05-09"), organiser_id: "max" }),
  });

  const { items } = await fetchOwnGatherings(createServiceSession("lea"), { period, now: NOW });

  expect(items).toMatchObject(expectedItems);
});

test("the stories of a gathering are the active public ones that link to it", async () => {
  const story = {
    author_id: "lea",
    linked_gathering_id: "ride",
    audience: "public",
    is_hidden: false,
    is_expired: false,
    expires_at: new Date("2027-04-09"),
  };
  await createUsers("lea", "max");
  await writeDocuments({
    "stories/linked": story,
    "stories/unlinked": { ...story, linked_gathering_id: null },
    "stories/private": { ...story, audience: "friends" },
    "stories/hidden": { ...story, is_hidden: true },
    "stories/expired": { ...story, expires_at: NOW },
  });

  const stories = await fetchLinkedStories(createServiceSession("max"), { gatheringId: "ride", now: NOW });

  expect(stories).toMatchObject([{ id: "linked" }]);
});

import { buildRelatedUsersQuery } from "@core/friends/service";
import { fetchOrganisedGatherings } from "@core/gatherings/service";
import { fetchPopularProfiles, searchProfiles } from "@core/profiles/service";
import { storeLanguage } from "@core/settings/service";
import { buildGathering, buildUser } from "../support/builders";
import { createServiceSession } from "../support/rules";
import { readDocument, writeDocuments } from "../support/server";

function listIds({ items }) {
  return items.map(({ id }) => id);
}

beforeEach(() =>
  writeDocuments({
    "users/lea": buildUser({ handle: "lea.desmo", home_dept: "69", friend_count: 2 }),
    "users/leaz": buildUser({ handle: "leaz", home_dept: "69", friend_count: 5 }),
    "users/max": buildUser({ handle: "v10.max", home_dept: "74", friend_count: 9 }),
    "users/hidden": buildUser({ handle: "lea.hidden", home_dept: "69", is_hidden: true }),
  }),
);

test.each([
  ["lea", ["lea", "leaz"]],
  ["lea.desmo", ["lea"]],
  ["desmo", []],
  ["lé/a", []],
])("a search for %j finds the visible handles with that prefix", async (handlePrefix, expectedIds) => {
  expect(listIds(await searchProfiles(createServiceSession("max"), { handlePrefix }))).toEqual(expectedIds);
});

test.each([
  ["69", ["leaz", "lea"]],
  [null, ["max", "leaz", "lea"]],
])("suggestions for dept %j are ordered by friend count", async (dept, expectedIds) => {
  expect(listIds(await fetchPopularProfiles(createServiceSession("max"), { dept }))).toEqual(expectedIds);
});

test("friends are listed most recent first, with hidden accounts marked as removed", async () => {
  await writeDocuments({ "users/max/indexes/relations": { friend_ids: ["hidden", "lea"] } });

  const page = await buildRelatedUsersQuery(createServiceSession("max"), "friend_ids").queryFn({ pageParam: 0 });

  expect(page.items).toEqual([
    { id: "lea", isRemoved: false },
    { id: "hidden", isRemoved: true },
  ]);
});

test("the 21st friend is on the second page", async () => {
  const friendIds = Array.from({ length: 21 }, (value, index) => `friend${index}`);
  await writeDocuments({ "users/max/indexes/relations": { friend_ids: friendIds } });

  const { queryFn } = buildRelatedUsersQuery(createServiceSession("max"), "friend_ids");
  const { nextCursor } = await queryFn({ pageParam: 0 });

  expect(await queryFn({ pageParam: nextCursor })).toMatchObject({ items: [{ id: "friend0" }], nextCursor: null });
});

test("an organiser's visible gatherings are listed latest first", async () => {
  await writeDocuments({
    "gatherings/march": buildGathering({ starts_at: new Date("2027-03-07T08:00Z"), status: "ended" }),
    "gatherings/may": buildGathering({ starts_at: new Date("2027-05-02T08:00Z") }),
    "gatherings/hidden": buildGathering({ is_hidden: true }),
    "gatherings/other": buildGathering({ organiser_id: "max" }),
  });

  const page = await fetchOrganisedGatherings(createServiceSession("max"), { organiserId: "lea" });

  expect(listIds(page)).toEqual(["may", "march"]);
});

test("the language is stored in the private settings", async () => {
  await writeDocuments({ "users/max/private/settings": { language: "fr" } });

  await storeLanguage(createServiceSession("max"), "en");

  expect(await readDocument("users/max/private/settings")).toMatchObject({ language: "en" });
});

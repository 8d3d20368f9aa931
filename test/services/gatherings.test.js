import { fetchUpcomingGatherings } from "@core/gatherings/service";
import { buildFavouritesQuery } from "@core/reactions/service";
import { buildGathering, NOW } from "../support/builders";
import { createServiceSession } from "../support/rules";
import { writeDocuments } from "../support/server";

function buildStoredGathering(startsAt, endsAt, overrides) {
  return buildGathering({ starts_at: new Date(startsAt), ends_at: new Date(endsAt), ...overrides });
}

function fetchPage({ area = {}, preset = "all", category = null, cursor }) {
  return fetchUpcomingGatherings(createServiceSession("max"), {
    filters: { area, period: { preset }, category },
    now: NOW.getTime(),
    cursor,
  });
}

function listIds({ items }) {
  return items.map(({ id }) => id);
}

describe("with gatherings in every state", () => {
  beforeEach(() =>
    writeDocuments({
      "gatherings/ongoing": buildStoredGathering("2027-04-06T08:00Z", "2027-04-09T08:00Z", { type: "mixed" }),
      "gatherings/lyon": buildStoredGathering("2027-04-11T07:00Z", "2027-04-11T09:00Z"),
      "gatherings/annecy": buildStoredGathering("2027-04-20T07:00Z", "2027-04-20T09:00Z", { dept: "74", type: "car" }),
      "gatherings/bordeaux": buildStoredGathering("2027-04-10T07:00Z", "2027-04-10T09:00Z", {
        dept: "33",
        region: "75",
      }),
      "gatherings/past": buildStoredGathering("2027-04-07T07:00Z", "2027-04-07T09:00Z"),
      "gatherings/cancelled": buildStoredGathering("2027-04-11T07:00Z", "2027-04-11T09:00Z", { status: "cancelled" }),
      "gatherings/hidden": buildStoredGathering("2027-04-11T07:00Z", "2027-04-11T09:00Z", { is_hidden: true }),
    }),
  );

  test.each([
    [{}, ["ongoing", "bordeaux", "lyon", "annecy"]],
    [{ preset: "weekend" }, ["bordeaux", "lyon"]],
    [{ category: "car" }, ["ongoing", "annecy"]],
    [{ area: { dept: "33" } }, ["bordeaux"]],
    [{ area: { dept: "69" }, category: "car" }, ["ongoing"]],
    [{ area: { region: "84" } }, ["ongoing", "lyon", "annecy"]],
    [{ area: { region: "84" }, category: "moto" }, ["ongoing", "lyon"]],
  ])("filters %j list %j", async (filters, expectedIds) => {
    expect(listIds(await fetchPage(filters))).toEqual(expectedIds);
  });

  test("favourites skip hidden and deleted gatherings, newest first", async () => {
    await writeDocuments({
      "users/max/indexes/reactions": { saved_gathering_ids: ["lyon", "hidden", "deleted", "cancelled"] },
    });

    const page = await buildFavouritesQuery(createServiceSession("max"), "gathering_save").queryFn({ pageParam: null });

    expect(listIds(page)).toEqual(["cancelled", "lyon"]);
  });
});

test("the second page continues after 20 gatherings with identical dates", async () => {
  const gathering = buildStoredGathering("2027-04-11T07:00Z", "2027-04-11T09:00Z");
  await writeDocuments(
    Object.fromEntries(Array.from({ length: 22 }, (value, index) => [`gatherings/ride${10 + index}`, gathering])),
  );
  const { nextCursor } = await fetchPage({});

  expect(listIds(await fetchPage({ cursor: nextCursor }))).toEqual(["ride30", "ride31"]);
});

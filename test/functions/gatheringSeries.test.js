import { buildGatheringInput } from "../support/builders";
import { publishGathering } from "../support/gatherings";
import { createUsers, readCollection, readDocument, runCommand, uploadMedia } from "../support/server";

function publishSeries({ dateCount = 3, ...overrides } = {}) {
  return runCommand("lea", "createGatheringSeries", {
    gatheringId: "ride",
    gathering: buildGatheringInput(overrides),
    recurrence: { frequency: "monthly", dateCount },
  });
}

beforeEach(() => createUsers("lea", "max"));

test("publishes one gathering per date", async () => {
  await publishSeries();

  expect(await readCollection("gatherings")).toMatchObject([
    { id: "2-ride", starts_at: new Date("2027-05-09T07:00:00Z") },
    { id: "3-ride", starts_at: new Date("2027-06-13T07:00:00Z") },
    { id: "ride", starts_at: new Date("2027-04-11T07:00:00Z") },
  ]);
});

test("adds a pin per date", async () => {
  await publishSeries({ dateCount: 12 });

  const { pins } = await readDocument("map_regions/84");
  expect(Object.keys(pins)).toHaveLength(12);
});

test("counts each date once when it is retried", async () => {
  await publishSeries();
  await publishSeries();

  expect(await readDocument("users/lea")).toMatchObject({ gathering_count: 3 });
});

test("references the cover from every date", async () => {
  const { url } = await uploadMedia("lea", "cover");

  await publishSeries({ dateCount: 2, cover_url: url });

  expect(await readCollection("media")).toMatchObject([{ reference_paths: ["gatherings/ride", "gatherings/2-ride"] }]);
});

test.each([1, 13])("refuses %d dates", async (dateCount) => {
  await expect(publishSeries({ dateCount })).rejects.toMatchObject({ reason: "invalid_input" });
});

test("publishes no date when one id belongs to another organiser", async () => {
  await publishGathering("max", "2-ride");

  await expect(publishSeries()).rejects.toMatchObject({ reason: "not_owner" });

  expect(await readDocument("gatherings/ride")).toBeNull();
});

import { filterGatherings, resolveTimeRange } from "@core/gatherings/filters";
import { getGatheringPhase } from "../../functions/domain/gatherings";
import { gatheringSchema } from "../../functions/domain/schemas/gatherings";
import { buildGathering, buildGatheringInput, NOW } from "../support/builders";

describe("gatheringSchema", () => {
  test.each([
    ["ends_at before starts_at", { ends_at: "2027-04-11T06:00:00Z" }, "ends_at", "end_before_start"],
    ["ends_at equal to starts_at", { ends_at: "2027-04-11T07:00:00Z" }, "ends_at", "end_before_start"],
    ["ends_at more than 72 hours after starts_at", { ends_at: "2027-04-14T07:01:00Z" }, "ends_at", "duration_too_long"],
    ["a title of 2 characters between spaces", { title: " ab " }, "title", "title_too_short"],
    ["a title of 81 characters", { title: "a".repeat(81) }, "title", "too_long"],
    ["a description of 2,001 characters", { description: "a".repeat(2001) }, "description", "too_long"],
    ["a postal code of 4 digits", { postal_code: "6900" }, "postal_code", "postal_code_invalid"],
    ["an unknown département", { dept: "99" }, "dept", "department_required"],
  ])("rejects %s", (description, overrides, field, message) => {
    const result = gatheringSchema.safeParse(buildGatheringInput(overrides));

    expect(result.error.issues).toMatchObject([{ path: [field], message }]);
  });

  test("accepts a duration of exactly 72 hours", () => {
    expect(gatheringSchema.safeParse(buildGatheringInput({ ends_at: "2027-04-14T07:00:00Z" })).success).toBe(true);
  });

  test("removes the spaces of a postal code", () => {
    expect(gatheringSchema.parse(buildGatheringInput({ postal_code: "69 003" })).postal_code).toBe("69003");
  });
});

test.each([
  ["2027-04-11T06:59:00Z", "upcoming"],
  ["2027-04-11T07:00:00Z", "ongoing"],
  ["2027-04-11T14:30:00Z", "ended"],
])("at %s a published gathering is %s", (now, expectedPhase) => {
  expect(getGatheringPhase(buildGathering(), Date.parse(now))).toBe(expectedPhase);
});

describe("resolveTimeRange", () => {
  test.each([
    ["today", "2027-04-08T08:00:00Z", "2027-04-08T08:00:00Z", "2027-04-08T22:00:00Z"],
    ["weekend", "2027-04-08T08:00:00Z", "2027-04-09T22:00:00Z", "2027-04-11T22:00:00Z"],
    ["weekend", "2027-04-11T15:00:00Z", "2027-04-11T15:00:00Z", "2027-04-11T22:00:00Z"],
    ["weekend", "2027-03-25T08:00:00Z", "2027-03-26T23:00:00Z", "2027-03-28T22:00:00Z"],
    ["month", "2027-04-08T08:00:00Z", "2027-04-08T08:00:00Z", "2027-05-08T22:00:00Z"],
  ])("resolves %s at %s", (preset, now, expectedFrom, expectedTo) => {
    const range = resolveTimeRange({ area: {}, period: { preset } }, Date.parse(now));

    expect(range).toEqual({ fromMs: Date.parse(expectedFrom), toMs: Date.parse(expectedTo) });
  });

  test("ends the day at midnight in the selected département", () => {
    const range = resolveTimeRange({ area: { dept: "974" }, period: { preset: "today" } }, NOW.getTime());

    expect(range.toMs).toBe(Date.parse("2027-04-08T20:00:00Z"));
  });
});

test("a gathering matches a custom range that it only overlaps", () => {
  const gathering = buildGathering({
    starts_at: Date.parse("2027-05-14T16:00:00Z"),
    ends_at: Date.parse("2027-05-16T16:00:00Z"),
  });
  const filters = { area: {}, period: { preset: "custom", firstDay: "2027-05-15", lastDay: "2027-05-15" } };

  expect(filterGatherings([gathering], filters, NOW.getTime())).toEqual([gathering]);
});

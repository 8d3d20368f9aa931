import { buildDuplicateValues } from "@core/gatherings/formValues";
import { expandRecurrence, listRecurrenceDays } from "../../functions/domain/recurrence";
import { buildGathering, buildGatheringInput, SAINT_PIERRE } from "../support/builders";

function repeatOnce(frequency, overrides) {
  return expandRecurrence(buildGatheringInput(overrides), { frequency, dateCount: 2 });
}

test.each([
  ["the first Sunday", "2027-03-07", ["2027-03-07", "2027-04-04", "2027-05-02"]],
  ["the fourth Sunday, although it is also the last", "2027-04-25", ["2027-04-25", "2027-05-23", "2027-06-27"]],
  ["the last Sunday when it starts on a fifth", "2027-01-31", ["2027-01-31", "2027-02-28", "2027-03-28"]],
  ["the second Saturday, into the next year", "2027-11-13", ["2027-11-13", "2027-12-11", "2028-01-08"]],
])("a monthly series keeps %s", (description, firstDay, expectedDays) => {
  expect(listRecurrenceDays(firstDay, { frequency: "monthly", dateCount: 3 })).toEqual(expectedDays);
});

test("a weekly series advances by seven days", () => {
  expect(listRecurrenceDays("2027-03-21", { frequency: "weekly", dateCount: 3 })).toEqual([
    "2027-03-21",
    "2027-03-28",
    "2027-04-04",
  ]);
});

test("a series in Lyon stays at 09:00 after the change to summer time", () => {
  expect(repeatOnce("monthly", { starts_at: "2027-03-07T08:00:00Z", ends_at: "2027-03-07T11:00:00Z" })).toMatchObject([
    { starts_at: "2027-03-07T08:00:00.000Z", ends_at: "2027-03-07T11:00:00.000Z" },
    { starts_at: "2027-04-04T07:00:00.000Z", ends_at: "2027-04-04T10:00:00.000Z" },
  ]);
});

test("a series in Réunion ignores the summer time of Paris", () => {
  const [, second] = repeatOnce("monthly", {
    ...SAINT_PIERRE,
    starts_at: "2027-03-07T05:00:00Z",
    ends_at: "2027-03-07T08:00:00Z",
  });

  expect(second.starts_at).toBe("2027-04-04T05:00:00.000Z");
});

test("a date that spans the change to winter time lasts at most 72 hours", () => {
  const [, second] = repeatOnce("weekly", { starts_at: "2027-10-22T16:00:00Z", ends_at: "2027-10-25T16:00:00Z" });

  expect(second).toMatchObject({ starts_at: "2027-10-29T16:00:00.000Z", ends_at: "2027-11-01T16:00:00.000Z" });
});

test.each([
  ["2027-04-08T08:00:00Z", "2027-04-18T09:00", "2027-04-18T16:30"],
  ["2027-11-03T08:00:00Z", "2027-11-07T09:00", "2027-11-07T16:30"],
  ["2027-11-07T18:00:00Z", "2027-11-14T09:00", "2027-11-14T16:30"],
])("on %s, a copy of the gathering of Sunday 11 April starts on %s", (now, starts_at, ends_at) => {
  expect(buildDuplicateValues(buildGathering(), Date.parse(now))).toMatchObject({ starts_at, ends_at });
});

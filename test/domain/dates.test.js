import { formatDate, formatDateTime, fromLocalDateTime, toLocalDateTime } from "../../functions/domain/dates";

describe.each([
  ["Europe/Paris", "2027-07-04T07:00:00.000Z"],
  ["America/Guadeloupe", "2027-07-04T13:00:00.000Z"],
  ["America/Martinique", "2027-07-04T13:00:00.000Z"],
  ["America/Cayenne", "2027-07-04T12:00:00.000Z"],
  ["Indian/Reunion", "2027-07-04T05:00:00.000Z"],
  ["Indian/Mayotte", "2027-07-04T06:00:00.000Z"],
])("09:00 on 4 July in %s", (timeZone, instant) => {
  test(`is stored as ${instant}`, () => {
    expect(fromLocalDateTime("2027-07-04T09:00", timeZone).toISOString()).toBe(instant);
  });

  test("is read back as 09:00", () => {
    expect(toLocalDateTime(instant, timeZone)).toBe("2027-07-04T09:00");
  });
});

describe("with the output of Hermes's Intl", () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ["04/04/2027, 24:30", "2027-04-04T00:30"],
    ["04/04/2027, 9:30", "2027-04-04T09:30"],
  ])("reads %s as %s", (formattedText, expectedLocalDateTime) => {
    jest.spyOn(Intl.DateTimeFormat.prototype, "format", "get").mockReturnValue(() => formattedText);

    expect(toLocalDateTime(0, "UTC")).toBe(expectedLocalDateTime);
  });
});

test("formats a time that does not exist in the phone's own zone", () => {
  expect(formatDateTime("2027-03-27T22:30:00Z", { language: "en", timeZone: "Indian/Reunion" })).toBe(
    "Sun 28 Mar, 02:30",
  );
});

test.each([
  ["2027-04-04T07:30:00Z", "dim. 4 avr., 9\u00a0h\u00a030"],
  ["2027-04-04T07:00:00Z", "dim. 4 avr., 9\u00a0h"],
  ["2027-04-03T22:00:00Z", "dim. 4 avr., 0\u00a0h"],
])("formats %s in French", (instant, expectedText) => {
  expect(formatDateTime(instant, { language: "fr", timeZone: "Europe/Paris" })).toBe(expectedText);
});

test("writes the first of the month as an ordinal in French", () => {
  expect(formatDate("2027-05-01T10:00:00Z", { language: "fr", style: "long" })).toBe("samedi 1er mai");
});

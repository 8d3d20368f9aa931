import { readFileSync } from "node:fs";
import { buildSnapshot } from "@core/widgets/snapshot";
import { buildWidgetTimeline } from "@core/widgets/timeline";
import * as colors from "../../themes/colors";
import { buildGathering, NOW } from "../support/builders";

const RIDE = buildGathering({ id: "ride" });
const NIGHT = buildGathering({
  id: "night",
  title: "Nocturne japonaises",
  starts_at: Date.parse("2027-04-24T18:00Z"),
  ends_at: Date.parse("2027-04-24T23:00Z"),
});

function buildAccountSnapshot(savedGatherings, { now = NOW, language = "en", ...counts } = {}) {
  const account = { savedGatherings, unreadMessageCount: 0, unreadNotificationCount: 0, ...counts };
  return buildSnapshot({ account, language, now: new Date(now).getTime() });
}

describe("snapshot", () => {
  test("lists the gatherings by start time", () => {
    expect(buildAccountSnapshot([NIGHT, RIDE]).gatherings).toMatchObject([{ id: "ride" }, { id: "night" }]);
  });

  test.each([
    ["cancelled", { status: "cancelled" }],
    ["ended", { ends_at: NOW.getTime() }],
  ])("leaves out a gathering that is %s", (description, overrides) => {
    expect(buildAccountSnapshot([{ ...RIDE, ...overrides }]).gatherings).toEqual([]);
  });

  test("formats its texts in the given language", () => {
    expect(buildAccountSnapshot([RIDE], { language: "fr" }).gatherings[0].startLabel).toBe("dim. 11 avr. · 9\u00a0h");
  });

  test("names a time zone that differs from the phone's", () => {
    const { gatherings } = buildAccountSnapshot([{ ...RIDE, time_zone: "Indian/Reunion" }]);

    expect(gatherings[0].startLabel).toBe("Sun 11 Apr · 11:00 (Réunion time)");
  });

  test("abbreviates an unread count above 99", () => {
    expect(buildAccountSnapshot([], { unreadMessageCount: 100 }).unreadMessages.badge).toBe("99+");
  });
});

describe("Live Activity", () => {
  test.each([
    ["2027-04-11T04:59Z", false],
    ["2027-04-11T05:00Z", true],
    ["2027-04-11T14:29Z", true],
    ["2027-04-11T14:30Z", false],
  ])("runs from 2 hours before the start until the end: at %s, %s", (now, expected) => {
    expect(buildAccountSnapshot([RIDE], { now }).liveActivity !== null).toBe(expected);
  });

  test("prefers a gathering that is about to start to an ongoing one", () => {
    const festival = buildGathering({ id: "festival", starts_at: Date.parse("2027-04-10T07:00Z") });

    expect(buildAccountSnapshot([festival, RIDE], { now: "2027-04-11T06:00Z" }).liveActivity.gatheringId).toBe("ride");
  });

  test("names an overseas time zone", () => {
    const gathering = { ...RIDE, time_zone: "Indian/Reunion" };

    const { liveActivity } = buildAccountSnapshot([gathering], { now: "2027-04-11T06:00Z" });

    expect(liveActivity.summary).toContain("Starts: 11:00 (Réunion time)");
  });

  test("names the day of an end that is not today", () => {
    const { liveActivity } = buildAccountSnapshot([NIGHT], { now: "2027-04-24T19:00Z" });

    expect(liveActivity.summary).toBe("Happening now · Ends: Sun 25 Apr, 01:00 · Place Guichard, Lyon 3e");
  });
});

describe("timeline", () => {
  const timeline = buildWidgetTimeline(buildAccountSnapshot([RIDE, NIGHT]), NOW.getTime());

  test("moves to the following gathering once one ends, then to the empty state", () => {
    expect(timeline).toMatchObject([
      { date: NOW, props: { title: "Balade du Beaujolais", overline: "SUN 11 APR · 09:00" } },
      { date: new Date("2027-04-11T07:00Z"), props: { title: "Balade du Beaujolais", overline: "HAPPENING NOW" } },
      { date: new Date("2027-04-11T14:30Z"), props: { title: "Nocturne japonaises", overline: "SAT 24 APR · 20:00" } },
      { date: new Date("2027-04-24T18:00Z"), props: { title: "Nocturne japonaises", overline: "HAPPENING NOW" } },
      { date: new Date("2027-04-24T23:00Z"), props: { title: "No meets planned" } },
    ]);
  });

  test("holds no null, which UserDefaults cannot store", () => {
    expect(JSON.stringify(timeline)).not.toContain(":null");
  });
});

describe("watch contract", () => {
  const swiftSource = readFileSync("targets/watch/Snapshot.swift", "utf8");

  /** Returns a matcher for the JSON that has exactly the fields and types of `swiftType`. An array has one element. */
  function buildMatcher(swiftType) {
    const primitiveType = { String, Double: Number, Int: Number }[swiftType];
    if (primitiveType) {
      return expect.any(primitiveType);
    }
    if (swiftType.startsWith("[")) {
      return [buildMatcher(swiftType.slice(1, -1))];
    }
    const [structSource] = swiftSource.match(new RegExp(`^struct ${swiftType}:.*?^}`, "ms"));
    const fields = [...structSource.matchAll(/^ {2}let (\w+): (\S+)$/gm)];
    return Object.fromEntries(fields.map(([, name, fieldType]) => [name, buildMatcher(fieldType)]));
  }

  test("the Swift model has the snapshot's fields and types, liveActivity aside", () => {
    expect(buildAccountSnapshot([RIDE])).toEqual({ ...buildMatcher("Snapshot"), liveActivity: null });
  });

  test("the watch's colours are the theme's", () => {
    const { $accent, ...otherColors } = JSON.parse(
      readFileSync("targets/watch/expo-target.config.json", "utf8"),
    ).colors;

    expect(colors).toMatchObject({ accent: $accent, ...otherColors });
  });
});

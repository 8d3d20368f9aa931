import * as calendar from "@core/device/calendar";
import { screen, waitFor } from "@testing-library/react-native";
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import { buildGathering, buildUser, SAINT_PIERRE } from "../support/builders";
import { pressButton, pressControl } from "../support/interactions";
import { renderScreen, setOnline } from "../support/renderScreen";

function renderDetail(overrides, commands) {
  const documents = {
    "gatherings/ride": buildGathering({ attendee_count: 2, save_count: 5, ...overrides }),
    "gatherings/ride/attendees/zoe": { user_id: "zoe" },
    "gatherings/ride/attendees/max": { user_id: "max" },
    "users/zoe": buildUser({ display_name: "Zoé" }),
    "users/camille/indexes/relations": { friend_ids: ["zoe", "tom"] },
  };
  return renderScreen("GatheringDetail", { params: { gatheringId: "ride" }, documents, commands });
}

test("attending shows the gathering as saved before the server answers", async () => {
  await renderDetail({}, { setReaction: () => new Promise(() => {}) });

  await pressControl("checkbox", "I'm going");

  expect(screen.getByRole("checkbox", { name: "Save, 6" })).toBeChecked();
});

test("attending takes the save count from the server's answer", async () => {
  await renderDetail({}, { setReaction: () => ({ count: 4, linkedCount: 9 }) });

  await pressControl("checkbox", "I'm going");

  expect(await screen.findByRole("checkbox", { name: "Save, 9" })).toBeChecked();
});

test("attending is not queued offline", async () => {
  await renderDetail();
  await screen.findByText("2 going");
  setOnline(false);

  await pressControl("checkbox", "I'm going");

  expect(await screen.findByRole("checkbox", { name: "I'm going" })).not.toBeChecked();
});

test("the count opens the friends who attend", async () => {
  await renderDetail();

  await pressButton(/2 going, including 1 friend/);

  expect(await screen.findByText("Zoé")).toBeOnTheScreen();
});

describe("the calendar", () => {
  test("gets the title as typed and the time in the gathering's zone", async () => {
    await renderDetail({
      ...SAINT_PIERRE,
      title: '<b>Rasso</b> & "café" 🏁',
      time_zone: "Indian/Reunion",
      starts_at: Date.parse("2027-07-04T05:00:00Z"),
      ends_at: Date.parse("2027-07-04T08:00:00Z"),
    });

    await pressButton("Calendar");

    await waitFor(() =>
      expect(createEventInCalendarAsync).toHaveBeenCalledWith({
        title: '<b>Rasso</b> & "café" 🏁',
        startDate: new Date("2027-07-04T05:00:00Z"),
        endDate: new Date("2027-07-04T08:00:00Z"),
        timeZone: "Indian/Reunion",
        location: "Place Guichard, 97410 Saint-Pierre",
        notes: "Départ à 9 h 30, plein fait.\n\nhttps://links.example/gatherings/ride",
        url: "https://links.example/gatherings/ride",
      }),
    );
  });

  test("links to Settings when access is denied", async () => {
    jest.spyOn(calendar, "requestAccess").mockResolvedValueOnce(false);
    await renderDetail();

    await pressButton("Calendar");

    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  });

  test("reports a phone without a calendar app", async () => {
    createEventInCalendarAsync.mockRejectedValue(new Error("No Activity found to handle Intent"));
    await renderDetail();

    await pressButton("Calendar");

    expect(await screen.findByText("This phone's calendar could not be opened.")).toBeOnTheScreen();
  });

  test.each([
    ["16.4", Platform.select({ ios: 1, android: 0 })],
    ["17.0", 0],
  ])("on system version %s asks for %d permission", async (version, expectedCallCount) => {
    const versionSpy = jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

    await calendar.requestAccess();

    versionSpy.mockRestore();
    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCallCount);
  });
});

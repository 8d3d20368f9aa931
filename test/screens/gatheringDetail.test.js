import { act, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { getForegroundPermissionsAsync } from "expo-location";
import { Platform, Share } from "react-native";
import { buildGathering, buildUser } from "../support/builders";
import { pressButton, pressControl, typeText } from "../support/interactions";
import { buildCommandError, PREVIOUS_SCREEN_TEXT, renderScreen, setOnline } from "../support/renderScreen";
import { buildStory } from "../support/stories";

async function renderDetail(overrides, commands) {
  const documents = {
    "gatherings/ride": buildGathering({ like_count: 7, ...overrides }),
    "users/lea": buildUser({ handle: "lea.desmo", display_name: "Léa Desmo" }),
    "users/max": buildUser({ display_name: "Max" }),
    "stories/linked": buildStory({ author_id: "max", linked_gathering_id: "ride" }),
  };
  const view = await renderScreen("GatheringDetail", { params: { gatheringId: "ride" }, documents, commands });
  await screen.findByText("Organises this meet");
  return view;
}

test.each([
  "Sunday 11 April",
  "09:00 – 16:30 · in 3 days",
  "Place Guichard",
  "69003 Lyon 3e Rhône (69)",
  "Léa Desmo",
  "Départ à 9 h 30, plein fait.",
])("shows %j", async (text) => {
  await renderDetail();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("shows a title with markup as typed", async () => {
  await renderDetail({ title: '<b>Rasso</b> & "café" 🏁' });

  expect(screen.getByText('<b>Rasso</b> & "café" 🏁')).toBeOnTheScreen();
});

test("shares the link of the gathering", async () => {
  await renderDetail();

  await pressButton("Share");

  expect(Share.share).toHaveBeenCalledWith({
    message: "Balade du Beaujolais · Sun 11 Apr · 09:00 · Lyon 3e\nhttps://links.example/gatherings/ride",
  });
});

test("opens directions in the phone's map app", async () => {
  await renderDetail();

  await pressButton("Directions");

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({ ios: "https://maps.apple.com/?daddr=45.761,4.852", android: "geo:45.761,4.852?q=45.761,4.852" }),
  );
});

test("offers a way back from a removed gathering", async () => {
  await renderScreen("GatheringDetail", { params: { gatheringId: "missing" } });

  await pressButton("Go back");

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test("shows a cancelled gathering whose organiser deleted their account", async () => {
  await renderScreen("GatheringDetail", {
    params: { gatheringId: "ride" },
    documents: { "gatherings/ride": buildGathering({ organiser_id: null, status: "cancelled" }) },
  });

  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
});

test("a cancelled gathering leads to the map", async () => {
  await renderDetail({ status: "cancelled" });

  await pressButton("Other meets");

  expect(await screen.findByTestId("map")).toBeOnTheScreen();
});

test("shows the reason of a cancellation", async () => {
  await renderDetail({ status: "cancelled", cancellation_reason: "Orage." });

  expect(screen.getByText("Orage.")).toBeOnTheScreen();
});

test.each([
  [{ original_starts_at: Date.parse("2027-04-04T07:00:00Z") }, "Originally planned for Sun 4 Apr, 09:00."],
  [{ is_moved: true }, "New venue"],
  [{ announcements: [{ id: "first", text: "Entrée nord.", created_at: Date.parse("2027-04-07") }] }, "Entrée nord."],
])("with %j shows %j", async (overrides, expectedText) => {
  await renderDetail(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("shows the distance when location is allowed", async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });

  await renderDetail();

  expect(await screen.findByText("69003 Lyon 3e Rhône (69) · 2 km")).toBeOnTheScreen();
});

test("opens the organiser's profile", async () => {
  await renderDetail();

  await pressButton(/Organises this meet/);

  expect(await screen.findByText(/@lea\.desmo/)).toBeOnTheScreen();
});

test("offers a member to report the gathering", async () => {
  await renderDetail();

  await pressButton("More options");

  expect(await screen.findByRole("button", { name: /^Report/ })).toBeOnTheScreen();
});

test("opens a linked story", async () => {
  await renderDetail();

  await pressButton("Story by Max");

  expect(await screen.findByText("Les cols sont secs")).toBeOnTheScreen();
});

describe("reactions", () => {
  test("a like counts before the server answers", async () => {
    await renderDetail({}, { setReaction: () => new Promise(() => {}) });

    await pressControl("checkbox", "Like, 7");

    expect(screen.getByRole("checkbox", { name: "Like, 8" })).toBeChecked();
  });

  test("a refused like is undone and explained", async () => {
    await renderDetail({}, { setReaction: () => Promise.reject(buildCommandError("blocked")) });

    await pressControl("checkbox", "Like, 7");

    expect(await screen.findByText("You cannot do this with this member.")).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Like, 7" })).not.toBeChecked();
  });

  test("like, unlike and like offline send one like on reconnection", async () => {
    const { runCommand } = await renderDetail({}, { setReaction: () => ({ count: 8 }) });
    setOnline(false);
    await pressControl("checkbox", "Like, 7");
    await pressControl("checkbox", "Like, 8");
    await pressControl("checkbox", "Like, 7");

    setOnline(true);

    await waitFor(() =>
      expect(runCommand.mock.calls).toEqual([
        ["setReaction", { type: "gathering_like", targetId: "ride", isActive: true }],
      ]),
    );
  });

  test("a like in flight is not counted twice after a refetch", async () => {
    const { database, session } = await renderDetail({}, { setReaction: () => new Promise(() => {}) });
    await pressControl("checkbox", "Like, 7");
    database.setDocument("gatherings/ride", { like_count: 8, address: "Place Bellecour" });

    await act(() => session.queryClient.invalidateQueries({ queryKey: ["gatherings"] }));

    await screen.findByText("Place Bellecour");
    expect(screen.getByRole("checkbox", { name: "Like, 8" })).toBeChecked();
  });

  test("a save whose response is lost shows the server's state", async () => {
    function setReaction(input, database) {
      database.setDocument("gatherings/ride", { save_count: 4 });
      database.setDocument("users/camille/indexes/reactions", { saved_gathering_ids: ["ride"] });
      return Promise.reject(buildCommandError("timeout"));
    }
    await renderDetail({}, { setReaction });

    await pressControl("checkbox", "Save, 0");

    expect(await screen.findByRole("checkbox", { name: "Save, 4" })).toBeChecked();
  });

  test("a save is not queued offline", async () => {
    await renderDetail();
    setOnline(false);

    await pressControl("checkbox", "Save, 0");

    expect(await screen.findByRole("checkbox", { name: "Save, 0" })).not.toBeChecked();
  });
});

describe("for the organiser", () => {
  test("has no like button", async () => {
    await renderDetail({ organiser_id: "camille" });

    expect(screen.queryByRole("checkbox", { name: /^Like/ })).not.toBeOnTheScreen();
  });

  test("stays open when a form that was left finishes saving", async () => {
    let finishCommand;
    const cancelGathering = () => new Promise((resolve) => (finishCommand = resolve));
    await renderDetail({ organiser_id: "camille" }, { cancelGathering });
    await pressButton("More options");
    await pressButton("Cancel meet");
    await typeText("Reason", "Orage.");
    await pressButton("Confirm cancellation");
    await pressButton("Close");
    await pressButton("Discard");
    await screen.findByText("Place Guichard");

    finishCommand();

    await screen.findByText("Your meet is cancelled");
    expect(screen.getByText("Place Guichard")).toBeOnTheScreen();
  });

  test("offers to duplicate a cancelled gathering", async () => {
    await renderDetail({ organiser_id: "camille", status: "cancelled" });

    await pressButton("Duplicate");

    expect(await screen.findByDisplayValue("Balade du Beaujolais")).toBeOnTheScreen();
  });

  test("cancels with a reason", async () => {
    const { runCommand } = await renderDetail({ organiser_id: "camille" });

    await pressButton("More options");
    await pressButton("Cancel meet");
    await typeText("Reason", "Orage.");
    await pressButton("Confirm cancellation");

    expect(runCommand).toHaveBeenCalledWith("cancelGathering", { gatheringId: "ride", cancellationReason: "Orage." });
  });

  test("keeps the reason when the cancellation fails offline", async () => {
    await renderScreen("CancelGathering", { params: { gatheringId: "ride" } });
    await typeText("Reason", "Orage.");
    setOnline(false);

    await pressButton("Confirm cancellation");

    expect(await screen.findByText("No connection")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Orage.")).toBeOnTheScreen();
  });
});

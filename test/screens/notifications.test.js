import { AppError } from "@core/lib/errors";
import { openLinkPath } from "@core/lib/links";
import { APPEARANCES_BY_TYPE } from "@core/notifications/appearance";
import { CATEGORIES_BY_TYPE } from "@pleins-phares/functions/domain/notifications";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { requestPermissionsAsync } from "expo-notifications";
import { buildGathering, buildUser, buildVehicle, NOW } from "../support/builders";
import { pressButton } from "../support/interactions";
import { setPushPermission } from "../support/notifications";
import { PREVIOUS_SCREEN_TEXT, renderScreen } from "../support/renderScreen";

const NOTIFICATION_PATH = "users/camille/notifications/likes";
const LIKE_GROUP = {
  type: "gathering_like",
  params: { actor_id: "lea", actor_name: "Former name", label: "Balade du Beaujolais" },
  path: "gatherings/ride",
  actor_ids: ["max", "lea"],
  is_read: false,
  created_at: NOW.getTime(),
};
const PROFILES = { "users/lea": buildUser({ display_name: "Léa" }), "users/max": buildUser({ display_name: "Max" }) };

function renderInbox(documents) {
  return renderScreen("Notifications", {
    documents: { ...PROFILES, [NOTIFICATION_PATH]: LIKE_GROUP, ...documents },
    commands: {
      markNotificationsRead: (input, database) => database.setDocument(NOTIFICATION_PATH, { is_read: true }),
    },
  });
}

test("the Home button counts the unread notifications", async () => {
  await renderScreen("Tabs", {
    documents: {
      [NOTIFICATION_PATH]: LIKE_GROUP,
      "users/camille/notifications/read": { ...LIKE_GROUP, is_read: true },
    },
  });

  expect(await screen.findByRole("button", { name: "Notifications, 1 unread" })).toBeOnTheScreen();
});

test("a link to the visible screen does not open it a second time", async () => {
  await renderInbox();

  act(() => openLinkPath("notifications"));
  await pressButton("Back");

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

describe("inbox", () => {
  test("has an icon for every type but the push-only message", () => {
    expect(Object.keys(CATEGORIES_BY_TYPE).filter((type) => !APPEARANCES_BY_TYPE[type])).toEqual(["message"]);
  });

  test("shows the current name of the latest actor", async () => {
    await renderInbox();

    expect(await screen.findByText("Léa and 1 other like your meet")).toBeOnTheScreen();
  });

  test("leaves a blocked user out of a group", async () => {
    await renderInbox({ "users/camille/indexes/relations": { friend_ids: [], excluded_user_ids: ["lea"] } });

    expect(await screen.findByText("Max likes your meet")).toBeOnTheScreen();
  });

  test("refreshes the cached name of the actor who replaces a blocked one", async () => {
    const { session } = await renderScreen("Tabs", {
      documents: {
        ...PROFILES,
        [NOTIFICATION_PATH]: { ...LIKE_GROUP, is_read: true },
        "users/camille/indexes/relations": { excluded_user_ids: ["lea"] },
      },
    });
    session.queryClient.setQueryData(["users", "document", "max"], { display_name: "Former name" }, { updatedAt: 1 });

    act(() => openLinkPath("notifications"));

    expect(await screen.findByText("Max likes your meet")).toBeOnTheScreen();
  });

  test("keeps a notification highlighted after marking it read", async () => {
    const { runCommand } = await renderInbox();

    await waitFor(() => expect(runCommand).toHaveBeenCalledWith("markNotificationsRead", {}));

    expect(await screen.findByRole("button", { name: /^New, Léa/ })).toBeOnTheScreen();
  });

  test("shows a notification that arrives while it is open", async () => {
    const { database } = await renderScreen("Notifications", { documents: PROFILES });
    await screen.findByText("Nothing new yet");

    database.setDocument(NOTIFICATION_PATH, LIKE_GROUP);

    expect(await screen.findByText("Léa and 1 other like your meet")).toBeOnTheScreen();
  });

  test("opens the screen of a tapped notification", async () => {
    await renderInbox({ "gatherings/ride": buildGathering() });

    await pressButton(/like your meet/);

    expect(await screen.findByText("Place Guichard")).toBeOnTheScreen();
  });

  test("a tap replaces the cached copy of the linked vehicle", async () => {
    const { session } = await renderInbox({
      [NOTIFICATION_PATH]: { ...LIKE_GROUP, type: "vehicle_like", path: "vehicles/ducati" },
      "vehicles/ducati": buildVehicle({ description: "Pneus neufs" }),
    });
    session.queryClient.setQueryData(["vehicles", "document", "ducati"], { id: "ducati", ...buildVehicle() });

    await pressButton(/like your/);

    expect(await screen.findByText("Pneus neufs")).toBeOnTheScreen();
  });
});

describe("permission prompt", () => {
  test("explains before the system asks", async () => {
    await renderInbox();

    await screen.findByText("Don't miss a thing");

    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each(["Notify me", "Not now"])("closes after %s", async (buttonName) => {
    await renderInbox();

    await pressButton(buttonName);

    await waitFor(() => expect(screen.queryByText("Don't miss a thing")).not.toBeOnTheScreen());
  });
});

describe("settings", () => {
  test("saves a switch", async () => {
    const { database } = await renderScreen("NotificationSettings");

    fireEvent(await screen.findByLabelText("Likes"), "valueChange", false);

    await waitFor(() =>
      expect(database.mergeDocument).toHaveBeenCalledWith("users/camille/private/push_preferences", { likes: false }),
    );
  });

  test("reports a switch that could not be saved", async () => {
    const { database } = await renderScreen("NotificationSettings");
    database.mergeDocument.mockRejectedValue(new AppError("timeout", "no response within timeoutMs 15000"));

    fireEvent(await screen.findByLabelText("Likes"), "valueChange", false);

    expect(await screen.findByText("The server is taking too long. Try again.")).toBeOnTheScreen();
  });

  test("links to the phone's Settings when the permission is denied", async () => {
    setPushPermission("denied");
    await renderScreen("NotificationSettings");

    await pressButton("Open Settings");

    expect(openSettings).toHaveBeenCalled();
  });
});

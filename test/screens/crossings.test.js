import { act, fireEvent, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { requestForegroundPermissionsAsync } from "expo-location";
import { getItemAsync, setItemAsync } from "expo-secure-store";
import { buildUser } from "../support/builders";
import { pressButton, pressControl } from "../support/interactions";
import { setLocationPermission } from "../support/location";
import { PREVIOUS_SCREEN_TEXT, renderScreen, setOnline } from "../support/renderScreen";

const CONSENTS_PATH = "users/camille/private/consents";
const GROUP_KEY = { commune: "Écully", crossed_at: Date.parse("2027-04-07T07:00:00Z") };
const USER_ITEM = { ...GROUP_KEY, type: "user", user_id: "ines", occurrence_count: 3 };
const GROUP_ITEM = { ...GROUP_KEY, type: "group", user_count: 42, preview_user_ids: ["ines"] };

function renderTab({ items = [], isEnabled = true } = {}) {
  return renderScreen("Tabs", {
    params: { screen: "Crossings" },
    documents: {
      [CONSENTS_PATH]: { crossings_enabled: isEnabled },
      "users/ines": buildUser({
        handle: "ines.mt",
        display_name: "Inès",
        main_vehicle: { make: "Yamaha", model: "R6" },
      }),
    },
    commands: {
      listCrossings: () => ({ items, nextCursor: null }),
      listGroupMembers: () => ({ items: ["ines"], nextCursor: null }),
      setCrossingsEnabled: (input, database) =>
        database.setDocument(CONSENTS_PATH, { crossings_enabled: input.isEnabled }),
    },
  });
}

async function setSwitch(isOn) {
  await screen.findByText(/^Crossings are (on|off)$/);
  // The tab has the same label.
  const [control] = screen.getAllByLabelText("Crossings");
  await act(async () => fireEvent(control, "valueChange", isOn));
}

describe("the list", () => {
  test("shows the day, the main vehicle, the hour and the commune", async () => {
    await renderTab({ items: [USER_ITEM] });

    expect(await screen.findByText("Yamaha R6")).toBeOnTheScreen();
    expect(screen.getByText("Yesterday")).toBeOnTheScreen();
    expect(screen.getByText("Around 09:00 · Écully · 3 times")).toBeOnTheScreen();
  });

  test("opens the profile of a person", async () => {
    await renderTab({ items: [USER_ITEM] });

    await pressButton(/Inès/);

    expect(await screen.findByText("@ines.mt")).toBeOnTheScreen();
  });

  test("expands a group into its members", async () => {
    await renderTab({ items: [GROUP_ITEM] });

    await pressButton(/^42 enthusiasts crossed/);

    expect(await screen.findByText("Yamaha R6")).toBeOnTheScreen();
  });

  test("shows the empty state once its only crossing is 7 days old", async () => {
    await renderTab({ items: [{ ...USER_ITEM, crossed_at: Date.parse("2027-04-01T08:00:00Z") }] });

    expect(await screen.findByText("Open the app when you're out on the road")).toBeOnTheScreen();
  });
});

describe("the switch", () => {
  test("explains crossings before the system's prompt", async () => {
    await renderTab({ isEnabled: false });

    await setSwitch(true);

    expect(await screen.findByText("Never your exact position")).toBeOnTheScreen();
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("turns on after consent and permission", async () => {
    await renderTab({ isEnabled: false });

    await setSwitch(true);
    await pressButton("Turn on crossings");

    expect(await screen.findByText("Crossings are on")).toBeOnTheScreen();
  });

  test("records no consent when the permission is denied", async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied", granted: false });
    const { runCommand } = await renderScreen("CrossingConsent");

    await pressButton("Turn on crossings");

    expect(await screen.findByText(/^Crossings cannot work without your location/)).toBeOnTheScreen();
    expect(runCommand).not.toHaveBeenCalled();
  });

  test("is followed by a link to Settings when the permission is denied", async () => {
    setLocationPermission("denied");
    await renderTab({ isEnabled: false });

    await pressButton(/^Open settings$/i);

    expect(openSettings).toHaveBeenCalled();
  });

  test("turns off at once", async () => {
    await renderTab();

    await setSwitch(false);

    expect(await screen.findByText("Crossings are off")).toBeOnTheScreen();
  });

  test("stays on when turning off fails offline", async () => {
    await renderTab();
    await screen.findByText("Crossings are on");
    setOnline(false);

    await setSwitch(false);

    expect(await screen.findAllByText("No connection")).toHaveLength(2);
    expect(screen.getByText("Crossings are on")).toBeOnTheScreen();
  });
});

describe("the exclusion zone", () => {
  test("is stored on the phone only", async () => {
    const { runCommand, database } = await renderScreen("ExclusionZone");

    await pressButton("Place the zone on my position");
    await pressControl("tab", "2 km");
    await pressButton("Save zone");
    await screen.findByText(PREVIOUS_SCREEN_TEXT);

    expect(await getItemAsync("exclusion_zone")).toBe('{"lat":45.7578,"lng":4.832,"radiusKm":2}');
    expect(runCommand).not.toHaveBeenCalled();
    expect(database.mergeDocument).not.toHaveBeenCalled();
  });

  test("is named as the reason of a pause before a ping is due", async () => {
    setLocationPermission("granted");
    await setItemAsync("exclusion_zone", '{"lat":45.76,"lng":4.83,"radiusKm":1}');

    await renderTab();

    expect(await screen.findByText("Paused: you are in your private zone.")).toBeOnTheScreen();
  });

  test("is drawn where the map is tapped", async () => {
    await renderScreen("ExclusionZone");

    fireEvent.press(await screen.findByTestId("map"), {
      nativeEvent: { coordinate: { latitude: 45.9, longitude: 4.7 } },
    });

    expect((await screen.findByTestId("circle")).props).toMatchObject({
      center: { latitude: 45.9, longitude: 4.7 },
      radius: 1000,
    });
  });

  test("is removed after confirmation", async () => {
    await setItemAsync("exclusion_zone", '{"lat":45.9,"lng":4.7,"radiusKm":1}');
    await renderScreen("ExclusionZone");

    await pressButton("Remove");
    await pressButton("Remove zone");
    await screen.findByText(PREVIOUS_SCREEN_TEXT);

    expect(await getItemAsync("exclusion_zone")).toBeNull();
  });
});

describe("the first onboarding step", () => {
  test("saves the chosen département", async () => {
    const { runCommand } = await renderScreen("OnboardingStep", { params: { stepIndex: 0 } });

    await pressButton(/^Département, /);
    await pressControl("radio", "Ain");
    await pressButton("Continue");
    await screen.findByRole("progressbar", { name: "Step 2 of 4" });

    expect(runCommand).toHaveBeenCalledWith("updateProfile", { home_dept: "01" });
  });

  test("can be skipped offline", async () => {
    await renderScreen("OnboardingStep", { params: { stepIndex: 0 } });
    setOnline(false);

    await pressButton("Skip");

    expect(await screen.findByRole("progressbar", { name: "Step 2 of 4" })).toBeOnTheScreen();
  });
});

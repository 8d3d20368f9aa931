import { encodePin } from "@pleins-phares/functions/domain/mapPins";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";
import { BORDEAUX, buildGathering, buildUser, MARSEILLE } from "../support/builders";
import { pressButton, pressControl, selectArea } from "../support/interactions";
import { renderScreen, setOnline } from "../support/renderScreen";

function renderMap(gatheringsById, documents) {
  const entries = Object.entries(gatheringsById);
  return renderScreen("Tabs", {
    params: { screen: "Map" },
    documents: {
      "map_regions/84": { pins: Object.fromEntries(entries.map(([id, gathering]) => [id, encodePin(gathering)])) },
      ...Object.fromEntries(entries.map(([id, gathering]) => [`gatherings/${id}`, gathering])),
      ...documents,
    },
  });
}

function getMapLongitude() {
  return screen.getByTestId("map").props.region.longitude;
}

test("centres on the home département without location permission", async () => {
  await renderMap({}, { "users/camille": buildUser({ home_dept: "33" }) });

  expect(getMapLongitude()).toBeCloseTo(-0.47);
});

test("centres on the user when location is allowed", async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  await renderMap({});

  await waitFor(() => expect(getMapLongitude()).toBe(4.832));
});

test("recentring explains a denied permission", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied", granted: false });
  await renderMap({});

  await pressButton("Centre on my position");

  expect(await screen.findByText("Location is off")).toBeOnTheScreen();
});

test("recentring outside the filtered area widens it, and stays on the user", async () => {
  await renderMap({}, { "users/camille": buildUser({ home_dept: "33" }) });

  await pressButton("Centre on my position");

  expect(await screen.findByRole("button", { name: "Area: All of France" })).toBeOnTheScreen();
  expect(getMapLongitude()).toBe(4.832);
});

test("a pin's preview card leads to the detail", async () => {
  await renderMap({ ride: buildGathering() });

  await pressButton("Balade du Beaujolais");
  await pressButton("View meet");

  expect(await screen.findByText("Place Guichard")).toBeOnTheScreen();
});

test("a pin's preview shows its date offline", async () => {
  await renderMap({ ride: buildGathering() });
  await screen.findByTestId("marker");
  setOnline(false);

  await pressButton("Balade du Beaujolais");

  expect(screen.getByText("Sun 11 Apr · 09:00")).toBeOnTheScreen();
});

test("centres a pressed pin that the preview card would cover", async () => {
  await renderMap({ ride: buildGathering(MARSEILLE) });

  await pressButton("Balade du Beaujolais");

  expect(getMapLongitude()).toBe(5.38);
});

test("pressing the map closes the preview card", async () => {
  await renderMap({ ride: buildGathering() });
  await pressButton("Balade du Beaujolais");

  fireEvent.press(screen.getByTestId("map"));

  expect(screen.queryByText("View meet")).not.toBeOnTheScreen();
});

test("a cluster at one spot lists its gatherings by date", async () => {
  await renderMap({
    first: buildGathering({ title: "Rasso C", starts_at: Date.parse("2027-04-11T12:00Z") }),
    second: buildGathering({ title: "Rasso A", starts_at: Date.parse("2027-04-11T06:00Z") }),
    third: buildGathering({ title: "Rasso B", starts_at: Date.parse("2027-04-11T09:00Z") }),
  });

  await pressButton("3 meets");

  expect(screen.getAllByText(/^Rasso/).map((title) => title.props.children)).toEqual(["Rasso A", "Rasso B", "Rasso C"]);
});

test("one request reads the gatherings at one spot", async () => {
  const { database } = await renderMap({ first: buildGathering(), second: buildGathering(), third: buildGathering() });
  await screen.findByRole("button", { name: "3 meets" });
  database.getPage.mockClear();

  await pressButton("3 meets");

  expect(await screen.findAllByText("Lyon 3e")).toHaveLength(3);
  expect(database.getPage).toHaveBeenCalledTimes(1);
  expect(database.getDocument).not.toHaveBeenCalledWith("gatherings/first");
});

test("the list at one spot repeats the offline notice that it covers", async () => {
  await renderMap({ first: buildGathering(), second: buildGathering() });
  await pressButton("2 meets");

  setOnline(false);

  expect(within(screen.getByLabelText("2 meets at this spot")).getByText("No connection")).toBeOnTheScreen();
});

test("a cluster of nearby gatherings zooms in to its pins", async () => {
  await renderMap({ first: buildGathering(), second: buildGathering({ title: "Nocturne JDM", lng: 4.95 }) });

  await pressButton("2 meets");

  expect(await screen.findByRole("button", { name: "Nocturne JDM" })).toBeOnTheScreen();
});

test("moves to the chosen area", async () => {
  await renderMap({});

  await selectArea("Gironde");

  expect(getMapLongitude()).toBeCloseTo(-0.47);
});

test("keeps the user's viewport when Android reports the map ready again", async () => {
  await renderMap({ first: buildGathering(), second: buildGathering({ lng: 4.95 }) });
  fireEvent(screen.getByTestId("map"), "mapReady");
  await pressButton("2 meets");

  fireEvent(screen.getByTestId("map"), "mapReady");

  expect(getMapLongitude()).toBeCloseTo(4.9);
});

test("the car chip keeps mixed gatherings", async () => {
  await renderMap({
    moto: buildGathering(),
    mixed: buildGathering({ ...BORDEAUX, title: "Rasso des quais", type: "mixed" }),
  });
  await screen.findAllByTestId("marker");

  await pressControl("checkbox", "Car");

  expect(screen.getByTestId("marker")).toHaveAccessibleName("Rasso des quais");
});

test("hides the pins of a blocked organiser", async () => {
  await renderMap(
    { ride: buildGathering() },
    { "users/camille/indexes/relations": { friend_ids: [], excluded_user_ids: ["lea"] } },
  );

  expect(await screen.findByText("No meet here yet — create one")).toBeOnTheScreen();
});

test("invites to create a gathering when there is no pin", async () => {
  await renderMap({});

  expect(await screen.findByText("No meet here yet — create one")).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";
import { buildGathering, buildVehicle } from "../support/builders";
import { pressControl } from "../support/interactions";
import { renderScreen } from "../support/renderScreen";

function renderFavourites(overrides) {
  return renderScreen("Favourites", {
    documents: {
      "gatherings/ride": buildGathering(overrides),
      "vehicles/ducati": buildVehicle(),
      "users/camille/indexes/reactions": { saved_gathering_ids: ["ride"], liked_vehicle_ids: ["ducati"] },
    },
    commands: { setReaction: () => ({ count: 0 }) },
  });
}

test.each([
  ["Cancelled", { status: "cancelled" }],
  ["Ended", { starts_at: Date.parse("2027-04-04T07:00Z"), ends_at: Date.parse("2027-04-04T09:00Z") }],
])("keeps a saved gathering with the badge %s", async (badgeText, overrides) => {
  await renderFavourites(overrides);

  expect(await screen.findByText(badgeText)).toBeOnTheScreen();
});

test("a saved gathering is not among the liked ones", async () => {
  await renderFavourites();

  await pressControl("tab", "Liked");

  expect(await screen.findByText("No liked meets")).toBeOnTheScreen();
});

test("removing a save removes its row", async () => {
  await renderFavourites();

  await pressControl("checkbox", "Save");

  expect(await screen.findByText("No saved meets")).toBeOnTheScreen();
});

test("lists a liked vehicle", async () => {
  await renderFavourites();

  await pressControl("tab", "Vehicles");

  expect(await screen.findByText("Ducati SuperSport S")).toBeOnTheScreen();
});

test("unliking a vehicle removes its tile", async () => {
  await renderFavourites();
  await pressControl("tab", "Vehicles");

  await pressControl("checkbox", "Like");

  expect(await screen.findByText("No liked vehicles")).toBeOnTheScreen();
});

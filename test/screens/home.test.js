import { screen } from "@testing-library/react-native";
import { BORDEAUX, buildGathering, buildUser } from "../support/builders";
import { pressButton, pressControl, typeText } from "../support/interactions";
import { renderScreen, setOnline } from "../support/renderScreen";

const GATHERINGS = {
  "gatherings/lyon": buildGathering(),
  "gatherings/bordeaux": buildGathering({ ...BORDEAUX, title: "Cars & Coffee des quais", type: "car" }),
};

function renderHome(documents, options) {
  return renderScreen("Tabs", { documents: { ...GATHERINGS, ...documents }, ...options });
}

test("lists all of France for a user without a home département", async () => {
  await renderHome();

  expect(await screen.findByText("Balade du Beaujolais")).toBeOnTheScreen();
  expect(await screen.findByText("Cars & Coffee des quais")).toBeOnTheScreen();
});

test("starts on the home département", async () => {
  await renderHome({ "users/camille": buildUser({ home_dept: "33" }) });

  expect(await screen.findByText("Cars & Coffee des quais")).toBeOnTheScreen();
  expect(screen.queryByText("Balade du Beaujolais")).not.toBeOnTheScreen();
});

test("the car chip hides moto gatherings", async () => {
  await renderHome();

  await pressControl("checkbox", "Car");

  expect(await screen.findByText("Cars & Coffee des quais")).toBeOnTheScreen();
  expect(screen.queryByText("Balade du Beaujolais")).not.toBeOnTheScreen();
});

test("invites to create a gathering in a département that has none", async () => {
  await renderHome();

  await pressButton("Area: All of France");
  await typeText("Département, number or region", "2a");
  await pressControl("radio", "Corse-du-Sud");

  expect(await screen.findByText("No meet here yet — create one")).toBeOnTheScreen();
});

test("marks a gathering that started yesterday as ongoing", async () => {
  await renderHome({
    "gatherings/lyon": buildGathering({
      starts_at: Date.parse("2027-04-07T16:00Z"),
      ends_at: Date.parse("2027-04-09T16:00Z"),
    }),
  });

  expect(await screen.findByText("Ongoing")).toBeOnTheScreen();
});

test("shows an overseas gathering at its local time, and names the zone", async () => {
  await renderHome({
    "gatherings/reunion": buildGathering({
      dept: "974",
      starts_at: Date.parse("2027-07-04T05:00Z"),
      ends_at: Date.parse("2027-07-04T08:00Z"),
    }),
  });

  expect(await screen.findByText("Sun 4 Jul · 09:00 (Réunion time)")).toBeOnTheScreen();
});

test("hides the gatherings of a blocked organiser", async () => {
  await renderHome({ "users/camille/indexes/relations": { friend_ids: [], excluded_user_ids: ["lea"] } });

  expect(await screen.findByText("No meet here yet — create one")).toBeOnTheScreen();
});

test("shows a cancellation found by opening the gathering", async () => {
  const { database } = await renderHome();
  await screen.findByText("Balade du Beaujolais");
  database.setDocument("gatherings/lyon", { status: "cancelled", cancellation_reason: "Orage." });
  await pressButton(/Balade du Beaujolais/);
  await screen.findByText("Orage.");

  await pressButton("Back");

  await screen.findByText("Upcoming meets");
  expect(screen.getByText("Cancelled")).toBeOnTheScreen();
});

test("drops a gathering found to be removed by opening it", async () => {
  const { database } = await renderHome({ "users/camille": buildUser({ home_dept: "69" }) });
  await screen.findByText("Balade du Beaujolais");
  database.deleteDocument("gatherings/lyon");
  await pressButton(/Balade du Beaujolais/);

  await pressButton("Go back");

  expect(await screen.findByText("No meet here yet — create one")).toBeOnTheScreen();
});

test("loads the list on Retry after a failure", async () => {
  const { database } = await renderHome();
  await screen.findByText("Balade du Beaujolais");
  database.getPage.mockRejectedValueOnce({ code: "unavailable" });
  await pressControl("checkbox", "Moto");

  await pressButton("Retry");

  expect(await screen.findByText("Balade du Beaujolais")).toBeOnTheScreen();
});

test("keeps the list under the offline banner", async () => {
  await renderHome();
  await screen.findByText("Balade du Beaujolais");

  setOnline(false);

  expect(screen.getByText(/^Last updated at 10:0/)).toBeOnTheScreen();
  expect(screen.getByText("Balade du Beaujolais")).toBeOnTheScreen();
});

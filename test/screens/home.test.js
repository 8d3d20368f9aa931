import { updateCachedDocument } from "@core/lib/queryClient";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { BORDEAUX, buildGathering, buildUser } from "../support/builders";
import { pickDateTime, pressButton, pressControl, selectArea, typeText } from "../support/interactions";
import { renderScreen, setOnline } from "../support/renderScreen";

const GATHERINGS = {
  "gatherings/lyon": buildGathering(),
  "gatherings/bordeaux": buildGathering({ ...BORDEAUX, title: "Cars & Coffee des quais", type: "car" }),
};

function storeFilters(state) {
  return AsyncStorage.setItem("account:camille:gatheringFilters", JSON.stringify({ state, version: 0 }));
}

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

test("starts on the area chosen in an earlier run", async () => {
  await storeFilters({ area: { dept: "33" } });

  await renderHome({ "users/camille": buildUser({ home_dept: "69" }) });

  expect(await screen.findByText("Cars & Coffee des quais")).toBeOnTheScreen();
});

test("a new home département replaces the chosen area", async () => {
  const { session } = await renderHome();
  await selectArea("Lozère");

  act(() => updateCachedDocument(session.queryClient, "users", "camille", { home_dept: "33" }));

  expect(await screen.findByText("Cars & Coffee des quais")).toBeOnTheScreen();
});

test("the area picker starts with the home département and its region", async () => {
  await renderHome({ "users/camille": buildUser({ home_dept: "33" }) });

  await pressButton("Area: 33 Gironde");

  expect(screen.getAllByRole("radio")[1]).toHaveTextContent(/Gironde/);
  expect(screen.getAllByRole("radio")[2]).toHaveTextContent(/Nouvelle-Aquitaine/);
});

test("an empty list offers to clear the category before leaving the area", async () => {
  await renderHome({ "users/camille": buildUser({ home_dept: "33" }) });
  await pressControl("checkbox", "Moto");

  await pressButton("Clear filters");

  expect(await screen.findByText("Cars & Coffee des quais")).toBeOnTheScreen();
});

test("ignores stored dates that are over", async () => {
  await storeFilters({ category: "car", period: { preset: "custom", firstDay: "2027-04-03", lastDay: "2027-04-07" } });

  await renderHome();

  await screen.findByRole("checkbox", { name: "Car", checked: true });
  expect(await screen.findByText("Cars & Coffee des quais")).toBeOnTheScreen();
});

test("a past day picked as a filter becomes today", async () => {
  await renderHome();
  await pressButton("Dates");
  await pressControl("radio", "Choose dates");

  await pickDateTime("To", "2027-04-01T12:00");

  expect(screen.getByRole("button", { name: "To, Thu 8 Apr" })).toBeOnTheScreen();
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

test("drops a gathering found to be cancelled by opening it", async () => {
  const { database } = await renderHome();
  await screen.findByText("Balade du Beaujolais");
  database.setDocument("gatherings/lyon", { status: "cancelled", cancellation_reason: "Orage." });
  await pressButton(/Balade du Beaujolais/);
  await screen.findByText("Orage.");

  await pressButton("Back");

  await screen.findByText("Upcoming meets");
  expect(screen.queryByText("Balade du Beaujolais")).not.toBeOnTheScreen();
});

test("features the second gathering once the first is cancelled", async () => {
  const { session } = await renderHome({ "gatherings/lyon": buildGathering({ attendee_count: 38 }) });
  await screen.findByText("Balade du Beaujolais");

  act(() => updateCachedDocument(session.queryClient, "gatherings", "bordeaux", { status: "cancelled" }));

  expect(await screen.findByText("38 going")).toBeOnTheScreen();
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

describe("after the organiser's write", () => {
  function updateGathering({ gatheringId, gathering }, database) {
    const dates = { starts_at: Date.parse(gathering.starts_at), ends_at: Date.parse(gathering.ends_at) };
    database.setDocument(`gatherings/${gatheringId}`, { ...gathering, ...dates });
  }

  async function openOwnGathering() {
    const { database } = await renderHome(
      { "gatherings/lyon": buildGathering({ organiser_id: "camille" }) },
      { commands: { updateGathering } },
    );
    await pressButton(/Balade du Beaujolais/);
    database.getPage.mockClear();
    return database;
  }

  test("a publication in another département causes no list request", async () => {
    const { database } = await renderHome({ "users/camille": buildUser({ home_dept: "33" }) });
    await pressButton("Create");
    await typeText("Title", "Café-bécanes");
    await typeText("Postal code", "69003");
    await typeText("Address", "Place Guichard");
    database.getPage.mockClear();

    await pressButton("Publish");

    await screen.findByText("Your meet is published");
    expect(database.getPage).not.toHaveBeenCalledWith(expect.objectContaining({ path: "gatherings" }));
  });

  test("a new title shows without a list request", async () => {
    const database = await openOwnGathering();
    await pressButton("Edit");
    await typeText("Title", "Balade des cols");

    await pressButton("Save changes");
    await pressButton("Back");

    expect(await screen.findByRole("button", { name: /Balade des cols/ })).toBeOnTheScreen();
    expect(database.getPage).not.toHaveBeenCalledWith(expect.objectContaining({ path: "gatherings" }));
  });

  test("a new start fetches the list again", async () => {
    const database = await openOwnGathering();
    await pressButton("Edit");
    await pickDateTime("Start", "2027-04-10T09:00");

    await pressButton("Save changes");

    expect(database.getPage).toHaveBeenCalledWith(expect.objectContaining({ path: "gatherings" }));
  });

  test("a cancelled gathering leaves without a list request", async () => {
    const database = await openOwnGathering();
    await pressButton("More options");
    await pressButton("Cancel meet");
    await typeText("Reason", "Orage.");

    await pressButton("Confirm cancellation");
    await pressButton("Back");

    expect(screen.queryByText("Balade du Beaujolais")).not.toBeOnTheScreen();
    expect(database.getPage).not.toHaveBeenCalledWith(expect.objectContaining({ path: "gatherings" }));
  });
});

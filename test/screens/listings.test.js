import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform, RefreshControl } from "react-native";
import { buildListing, buildListingInput, buildUser, buildVehicle, PHOTO_URL } from "../support/builders";
import { pressButton, pressControl, typeText } from "../support/interactions";
import { PREVIOUS_SCREEN_TEXT, renderScreen, setOnline } from "../support/renderScreen";

function buildSaleDocuments(sellerId, listingOverrides) {
  return {
    "users/lea": buildUser({ handle: "lea.desmo", display_name: "Léa" }),
    "vehicles/ducati": buildVehicle({ owner_id: sellerId, active_listing_id: "sale" }),
    "listings/sale": buildListing({ seller_id: sellerId, ...listingOverrides }),
  };
}

async function pickCondition(condition) {
  if (Platform.OS === "ios") {
    await pressButton(/^Condition, /);
  }
  await act(async () => fireEvent(screen.getByTestId("condition-picker"), "valueChange", condition));
  if (Platform.OS === "ios") {
    await pressButton("Confirm");
  }
}

describe("the For sale list", () => {
  async function renderList(documents, commands) {
    const result = await renderScreen("Tabs", {
      params: { screen: "Discover" },
      documents: { "listings/sale": buildListing(), ...documents },
      commands,
    });
    await pressControl("tab", "For sale");
    return result;
  }

  test("leaves out a listing over the maximum price", async () => {
    await renderList();

    await pressButton("Price");
    await typeText("Maximum", "9 000");
    await pressButton("Apply");

    expect(await screen.findByText("No listing matches")).toBeOnTheScreen();
  });

  test("shows every listing again once the filters are cleared", async () => {
    await renderList();
    await pressControl("checkbox", "Car");

    await pressButton("Clear filters");

    expect(await screen.findByText("9,400 €")).toBeOnTheScreen();
  });

  test("leaves out the listing of a blocked seller", async () => {
    await renderList({ "users/camille/indexes/relations": { friend_ids: [], excluded_user_ids: ["lea"] } });

    expect(await screen.findByText("Nothing for sale yet")).toBeOnTheScreen();
  });

  test("opens a listing without waiting for its vehicle", async () => {
    await renderList();
    await screen.findByText("9,400 €");
    setOnline(false);

    await pressButton("Ducati SuperSport S");

    expect(await screen.findByText("Excellent condition")).toBeOnTheScreen();
  });

  describe("after a sale made since it loaded", () => {
    beforeEach(async () => {
      const { database } = await renderList();
      await screen.findByText("9,400 €");
      database.setDocument("listings/sale", { status: "sold" });
      database.setDocument("vehicles/ducati", buildVehicle());
      await pressButton("Ducati SuperSport S");
    });

    test("tells the buyer who opens the listing", async () => {
      expect(await screen.findByText("This vehicle has been sold")).toBeOnTheScreen();
    });

    test("drops the listing once it has been opened", async () => {
      await pressButton("Back");

      expect(await screen.findByText("Nothing for sale yet")).toBeOnTheScreen();
    });
  });

  test("drops a listing found to be removed by opening it", async () => {
    const { database } = await renderList({ "vehicles/ducati": buildVehicle() });
    await screen.findByText("9,400 €");
    database.deleteDocument("listings/sale");
    await pressButton("Ducati SuperSport S");
    await screen.findByText("This listing is no longer available");

    await pressButton("Back");

    expect(await screen.findByText("Nothing for sale yet")).toBeOnTheScreen();
  });

  test("drops the seller's listing once its new price is over the maximum", async () => {
    await renderList(buildSaleDocuments("camille"), {
      updateListing: ({ listing }, database) => database.setDocument("listings/sale", listing),
    });
    await pressButton("Price");
    await typeText("Maximum", "10 000");
    await pressButton("Apply");
    await pressButton("Ducati SuperSport S");
    await pressButton("Manage listing");
    await pressButton("Edit listing");
    await typeText("Price", "12000");

    await pressButton("Save changes");
    await pressButton("Back");

    expect(await screen.findByText("No listing matches")).toBeOnTheScreen();
  });

  test("shows the new name of the seller's vehicle", async () => {
    const vehicle = { ...buildListing().vehicle, model: "Monster" };
    await renderList(buildSaleDocuments("camille"), {
      updateVehicle: (input, database) => database.setDocument("listings/sale", { vehicle }),
    });
    await pressButton("Ducati SuperSport S");
    await pressButton("More options");
    await pressButton("Edit vehicle");
    await typeText("Model", "Monster");

    await pressButton("Save changes");
    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "Ducati Monster" })).toBeOnTheScreen();
  });

  test("drops the listing of the seller's deleted vehicle", async () => {
    await renderList(buildSaleDocuments("camille"));
    await pressButton("Ducati SuperSport S");
    await pressButton("More options");
    await pressButton("Delete vehicle");

    await pressButton("Delete");

    expect(await screen.findByText("Nothing for sale yet")).toBeOnTheScreen();
  });

  test("drops the seller's withdrawn listing without reading a page", async () => {
    const { database } = await renderList(buildSaleDocuments("camille"));
    await pressButton("Ducati SuperSport S");
    await pressButton("Manage listing");
    await pressButton("Withdraw listing");
    database.getPage.mockClear();

    await pressButton("Withdraw");
    await screen.findByText("Listing withdrawn");
    await pressButton("Back");

    expect(await screen.findByText("Nothing for sale yet")).toBeOnTheScreen();
    expect(database.getPage).not.toHaveBeenCalled();
  });
});

describe("the listing form", () => {
  async function fillForm(priceText, commands) {
    const result = await renderScreen("CreateListing", {
      params: { vehicleId: "ducati" },
      documents: {
        "users/camille": buildUser({ home_dept: "69" }),
        "vehicles/ducati": buildVehicle({ owner_id: "camille" }),
      },
      commands,
    });
    await typeText("Price", priceText);
    await typeText("Mileage", "18 200");
    return result;
  }

  test("publishes what the seller entered", async () => {
    const { runCommand } = await fillForm("15.000");
    await pickCondition("project");
    await pressButton("Add a photo");
    await pressButton("Choose from library");

    await pressButton("Publish");

    await screen.findByText(PREVIOUS_SCREEN_TEXT);
    expect(runCommand).toHaveBeenCalledWith("createListing", {
      listingId: "generated-1",
      vehicleId: "ducati",
      listing: {
        price_eur: 15_000,
        mileage_km: 18_200,
        condition: "project",
        dept: "69",
        description: "",
        extra_photo_urls: [PHOTO_URL],
      },
    });
  });

  test("explains a price out of range", async () => {
    await fillForm("0");

    await pressButton("Publish");

    expect(await screen.findByText("Enter a whole number from 1 to 10,000,000 €.")).toBeOnTheScreen();
  });

  test("retries a lost response with the same listing id", async () => {
    const createListing = jest.fn().mockRejectedValueOnce({ code: "functions/deadline-exceeded" });
    await fillForm("15000", { createListing });
    await pressButton("Publish");

    await pressButton("Publish");

    await screen.findByText(PREVIOUS_SCREEN_TEXT);
    expect(createListing.mock.calls.map(([input]) => input.listingId)).toEqual(["generated-1", "generated-1"]);
  });

  test("keeps the draft when offline", async () => {
    await fillForm("15000");
    setOnline(false);

    await pressButton("Publish");

    await screen.findByText("No connection");
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("15000");
  });
});

describe("Vehicle detail", () => {
  function renderDetail(documents) {
    return renderScreen("VehicleDetail", { params: { vehicleId: "ducati" }, documents });
  }

  test("lets a buyer open the chat about the listing", async () => {
    await renderDetail(buildSaleDocuments("lea"));

    await pressButton("Message seller");

    expect(await screen.findByText("Hi! Is it still available?")).toBeOnTheScreen();
  });

  test("offers the seller's garage once the listing turns out to be sold", async () => {
    await renderDetail(buildSaleDocuments("lea", { status: "sold" }));

    expect(await screen.findByRole("button", { name: "Visit the garage" })).toBeOnTheScreen();
  });

  test("shows a new price on pull to refresh", async () => {
    const { database } = await renderDetail(buildSaleDocuments("lea"));
    await screen.findByText("9,400 €");
    database.setDocument("listings/sale", { price_eur: 8900 });

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"));

    expect(await screen.findByText("8,900 €")).toBeOnTheScreen();
  });

  test("lets the seller change the price", async () => {
    const { runCommand } = await renderDetail(buildSaleDocuments("camille"));
    await pressButton("Manage listing");
    await pressButton("Edit listing");

    await typeText("Price", "8900");
    await pressButton("Save changes");

    await screen.findByText("Changes saved");
    expect(runCommand).toHaveBeenCalledWith("updateListing", {
      listingId: "sale",
      listing: buildListingInput({ price_eur: 8900 }),
    });
  });

  test("lets the seller withdraw the listing after a confirmation", async () => {
    const { runCommand } = await renderDetail(buildSaleDocuments("camille"));
    await pressButton("Manage listing");

    await pressButton("Withdraw listing");
    await pressButton("Withdraw");

    await screen.findByText("Listing withdrawn");
    expect(runCommand).toHaveBeenCalledWith("closeListing", { listingId: "sale", status: "withdrawn" });
  });
});

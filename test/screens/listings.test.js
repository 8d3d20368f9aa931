import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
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
  async function renderList(documents) {
    await renderScreen("Tabs", {
      params: { screen: "Discover" },
      documents: { "listings/sale": buildListing(), ...documents },
    });
    await pressControl("tab", "For sale");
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

    expect(await screen.findByText("Enter a whole price from 1 to 10,000,000 €.")).toBeOnTheScreen();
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

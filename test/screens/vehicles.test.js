import { screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { buildUser, buildVehicle, PHOTO_URL } from "../support/builders";
import { pressButton, pressControl, typeText } from "../support/interactions";
import { renderScreen, setOnline } from "../support/renderScreen";

const OWN_VEHICLE = buildVehicle({ owner_id: "camille" });

function renderGarage(documents) {
  return renderScreen("Tabs", {
    params: { screen: "Garage" },
    documents,
    commands: {
      createVehicle: ({ vehicleId, vehicle }, database) =>
        database.setDocument(`vehicles/${vehicleId}`, { ...OWN_VEHICLE, ...vehicle }),
      deleteVehicle: ({ vehicleId }, database) => database.deleteDocument(`vehicles/${vehicleId}`),
    },
  });
}

function renderDetail(documents) {
  return renderScreen("VehicleDetail", {
    params: { vehicleId: "ducati" },
    documents: {
      "users/lea": buildUser({ display_name: "Léa", vehicle_count: 2 }),
      "vehicles/ducati": buildVehicle(),
      ...documents,
    },
    commands: { setReaction: () => ({ count: 1 }) },
  });
}

async function addVehicle() {
  await pressButton("Add a vehicle");
  await typeText("Make", "Facel Vega");
  await typeText("Model", "HK500");
  await typeText("Year", "1959");
  await pressButton("Add to garage");
}

describe("Garage", () => {
  test("sums the power of the user's own vehicles", async () => {
    await renderGarage({
      "vehicles/ducati": OWN_VEHICLE,
      "vehicles/monster": { ...OWN_VEHICLE, power_hp: 80 },
      "vehicles/other": buildVehicle(),
    });

    expect(await screen.findByText("190 hp")).toBeOnTheScreen();
  });

  test("shows a vehicle as soon as it is added", async () => {
    await renderGarage();

    await addVehicle();

    expect(await screen.findByText("Facel Vega HK500")).toBeOnTheScreen();
  });

  test("a tile that moves to the other column takes that column's padding", async () => {
    await renderGarage({ "vehicles/ducati": OWN_VEHICLE });

    await addVehicle();

    await screen.findByText("Facel Vega HK500");
    const addCell = screen.getAllByTestId("vehicle-cell").find((cell) => within(cell).queryByText("Add a vehicle"));
    expect(addCell).toHaveStyle({ paddingRight: 5 });
  });

  test("shows an edit without reading the garage again", async () => {
    const { database } = await renderGarage({ "vehicles/ducati": OWN_VEHICLE });
    await pressButton("Ducati SuperSport S");
    await pressButton("More options");
    await pressButton("Edit vehicle");
    await typeText("Model", "Monster");
    database.getPage.mockClear();

    await pressButton("Save changes");
    await pressButton("Back");

    expect(await screen.findByRole("button", { name: "Ducati Monster" })).toBeOnTheScreen();
    expect(database.getPage).not.toHaveBeenCalled();
  });

  test("is empty once its last vehicle is deleted", async () => {
    await renderGarage({ "vehicles/ducati": OWN_VEHICLE });
    await pressButton("Ducati SuperSport S");

    await pressButton("More options");
    await pressButton("Delete vehicle");
    await pressButton("Delete");

    expect(await screen.findByText("Add your first vehicle")).toBeOnTheScreen();
  });
});

describe("Vehicle detail", () => {
  test("shows only the known figures", async () => {
    await renderDetail({ "vehicles/ducati": buildVehicle({ torque_nm: null }) });

    expect(await screen.findByText("3.4 s")).toBeOnTheScreen();
    expect(screen.queryByText("Torque")).not.toBeOnTheScreen();
  });

  test("shows the owner's other vehicles", async () => {
    await renderDetail({ "vehicles/monster": buildVehicle({ model: "Monster" }) });

    expect(await screen.findByText("Ducati Monster")).toBeOnTheScreen();
  });

  test("sends an offline like on reconnection", async () => {
    const { runCommand } = await renderDetail();
    await screen.findByText("Léa");
    setOnline(false);
    await pressControl("checkbox", "Like, 0");

    setOnline(true);

    await waitFor(() =>
      expect(runCommand).toHaveBeenCalledWith("setReaction", {
        type: "vehicle_like",
        targetId: "ducati",
        isActive: true,
      }),
    );
  });

  test("opens the viewer at the pressed photo", async () => {
    await renderDetail({
      "vehicles/ducati": buildVehicle({ photo_urls: [PHOTO_URL, PHOTO_URL.replace("photo1", "photo2")] }),
    });

    await pressButton("Photo 2 of 2");

    expect(await screen.findByText("2 / 2")).toBeOnTheScreen();
  });

  test.each([
    ["deleted", { "vehicles/ducati": null }],
    ["blocked user's", { "users/camille/indexes/relations": { friend_ids: [], excluded_user_ids: ["lea"] } }],
  ])("shows a notice for a %s vehicle", async (name, documents) => {
    await renderDetail(documents);

    expect(await screen.findByText("This vehicle is no longer available")).toBeOnTheScreen();
  });
});

test("the photo viewer draws the full rendition over the thumbnail", async () => {
  await renderScreen("PhotoViewer", { params: { urls: [PHOTO_URL] } });

  const fileNames = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri.split("/").at(-1));

  expect(fileNames).toEqual(["thumbnail.webp", "full.webp"]);
});

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { requestCameraPermissionsAsync } from "expo-image-picker";
import { openSettings } from "expo-linking";
import { geocodeAsync } from "expo-location";
import { Platform } from "react-native";
import { buildGathering, buildGatheringInput, PHOTO_URL } from "../support/builders";
import { answerAndroidDialog, pickDateTime, pressButton, pressControl, typeText } from "../support/interactions";
import { PREVIOUS_SCREEN_TEXT, renderScreen, setOnline } from "../support/renderScreen";

const createGathering = jest.fn();

async function renderFilledForm(postalCode = "69003") {
  await renderScreen("CreateGathering", { commands: { createGathering } });
  await typeText("Title", "Café-bécanes");
  await typeText("Address", "Place Guichard");
  await typeText("Postal code", postalCode);
}

function renderEditForm() {
  return renderScreen("EditGathering", {
    params: { gatheringId: "ride" },
    documents: { "gatherings/ride": buildGathering({ organiser_id: "camille" }) },
  });
}

async function publishForm() {
  await pressButton("Publish");
  await screen.findByText("Your meet is published");
  return createGathering.mock.lastCall[0].gathering;
}

async function addCover() {
  await pressButton("Add a photo");
  await pressButton("Choose from library");
  await screen.findByRole("button", { name: "Change" });
}

test("names each missing field", async () => {
  await renderScreen("CreateGathering");

  await pressButton("Publish");

  expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
    "Enter a title of at least 3 characters.",
    "Enter 5 digits.",
    "Enter the meeting point.",
  ]);
});

describe("location", () => {
  test("resolves a postal code typed with a space", async () => {
    await renderFilledForm("69 003");

    expect(await publishForm()).toMatchObject({
      postal_code: "69003",
      commune: "Lyon 3e",
      dept: "69",
      lat: 45.761,
      lng: 4.852,
    });
  });

  test("takes the département of the commune picked for a shared postal code", async () => {
    await renderFilledForm("33220");

    await typeText("Search communes", "port ste foy");
    await pressControl("radio", "Port-Sainte-Foy-et-Ponchapt");

    expect(await publishForm()).toMatchObject({ commune: "Port-Sainte-Foy-et-Ponchapt", dept: "24" });
  });

  test("lets the organiser locate an unknown postal code", async () => {
    await renderFilledForm("01959");

    await typeText("Commune", "Bourg Cedex");
    await pressButton(/^Département, /);
    await pressControl("radio", "Ain");

    expect(await publishForm()).toMatchObject({ postal_code: "01959", commune: "Bourg Cedex", dept: "01" });
  });

  test("publishes the point where the pin is dropped", async () => {
    await renderFilledForm();

    fireEvent(screen.getByLabelText("Meet pin"), "dragEnd", {
      nativeEvent: { coordinate: { latitude: 45.7591234, longitude: 4.847 } },
    });

    expect(await publishForm()).toMatchObject({ lat: 45.75912, lng: 4.847 });
  });

  test.each([
    ["in the commune", 45.759, 45.759],
    ["in another town", 48.85, 45.761],
  ])(
    "with an address geocoded %s, at latitude %d, the pin is at %d",
    async (description, latitude, expectedLatitude) => {
      await renderFilledForm();
      geocodeAsync.mockResolvedValue([{ latitude, longitude: 4.847 }]);

      await act(async () => fireEvent(screen.getByLabelText("Address"), "blur"));

      expect(await publishForm()).toMatchObject({ lat: expectedLatitude });
    },
  );

  test("the geocoder leaves a dropped pin where it is", async () => {
    await renderFilledForm();
    const coordinate = { latitude: 45.755, longitude: 4.847 };
    fireEvent(screen.getByLabelText("Meet pin"), "dragEnd", { nativeEvent: { coordinate } });
    geocodeAsync.mockResolvedValue([{ latitude: 45.759, longitude: 4.847 }]);

    await act(async () => fireEvent(screen.getByLabelText("Address"), "blur"));

    expect(await publishForm()).toMatchObject({ lat: 45.755 });
  });

  test("geocodes an address typed before the postal code", async () => {
    geocodeAsync.mockResolvedValue([{ latitude: 45.759, longitude: 4.847 }]);

    await renderFilledForm();

    expect(await publishForm()).toMatchObject({ lat: 45.759 });
  });

  test.each([
    ["Parc Bazin", 45.753],
    ["Place Guichard, côté nord", 45.761],
  ])("editing the address into %j leaves the pin at latitude %d", async (address, expectedLatitude) => {
    geocodeAsync.mockResolvedValue([{ latitude: 45.753, longitude: 4.883 }]);
    const { runCommand } = await renderEditForm();

    await typeText("Address", address);
    await act(async () => fireEvent(screen.getByLabelText("Address"), "blur"));
    await pressButton("Save changes");

    expect(runCommand.mock.lastCall).toMatchObject(["updateGathering", { gathering: { lat: expectedLatitude } }]);
  });
});

describe("dates", () => {
  test("are entered in the time zone of the département", async () => {
    await renderFilledForm("97410");

    await pickDateTime("Start", "2027-07-04T09:00");

    expect(await publishForm()).toMatchObject({ starts_at: "2027-07-04T05:00:00.000Z" });
  });

  test("the end follows the start", async () => {
    await renderScreen("CreateGathering");

    await pickDateTime("Start", "2027-07-04T09:00");

    expect(screen.getByRole("button", { name: "End, Sun 4 Jul, 12:00" })).toBeOnTheScreen();
  });

  test("a start in the past is reported at once", async () => {
    await renderScreen("CreateGathering");

    await pickDateTime("Start", "2027-04-08T09:00");

    expect(await screen.findByText("The start must be in the future.")).toBeOnTheScreen();
  });

  test("only Android opens a date dialog and then a time dialog", async () => {
    await renderScreen("CreateGathering");

    await pickDateTime("Start", "2027-07-04T09:00");

    expect(DateTimePickerAndroid.open.mock.calls.map(([{ mode }]) => mode)).toEqual(
      Platform.select({ android: ["date", "time"], ios: [] }),
    );
  });

  test("cancelling the picker keeps the value", async () => {
    const cancelPicker = Platform.select({
      android: answerAndroidDialog,
      ios: () => fireEvent(screen.getByLabelText("Start"), "requestClose"),
    });
    await renderScreen("CreateGathering");
    await pressButton(/^Start, /);

    await cancelPicker();

    expect(screen.getByRole("button", { name: "Start, Sun 11 Apr, 10:00" })).toBeOnTheScreen();
  });
});

describe("cover", () => {
  test("a HEIC photo is uploaded as JPEG", async () => {
    await renderScreen("CreateGathering");

    await addCover();

    await waitFor(() =>
      expect(File.prototype.upload).toHaveBeenCalledWith(
        expect.any(String),
        expect.objectContaining({ headers: { "Content-Type": "image/jpeg" } }),
      ),
    );
  });

  test("a failed upload can be retried", async () => {
    File.prototype.upload.mockRejectedValueOnce(new Error("connection reset"));
    await renderFilledForm();
    await addCover();

    await pressButton("Retry");

    expect(await publishForm()).toMatchObject({ cover_url: PHOTO_URL });
  });

  test("a denied camera links to Settings", async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await renderScreen("CreateGathering");

    await pressButton("Add a photo");
    await pressButton("Take a photo");
    await pressButton("Open Settings");

    await waitFor(() => expect(openSettings).toHaveBeenCalled());
  });
});

test("offline, Publish keeps the draft and nothing is sent on reconnection", async () => {
  await renderFilledForm();
  setOnline(false);
  await pressButton("Publish");
  await screen.findByText("No connection");

  setOnline(true);

  expect(await screen.findByDisplayValue("Café-bécanes")).toBeOnTheScreen();
  expect(createGathering).not.toHaveBeenCalled();
});

test("a retry after a lost response reuses the id", async () => {
  createGathering.mockRejectedValueOnce({ code: "functions/internal" });
  await renderFilledForm();
  await pressButton("Publish");

  await publishForm();

  expect(createGathering.mock.calls.map(([{ gatheringId }]) => gatheringId)).toEqual(["generated-1", "generated-1"]);
});

test("closes a draft only after confirmation", async () => {
  await renderFilledForm();

  await pressButton("Close");
  await pressButton("Discard");

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test("editing sends the other fields unchanged", async () => {
  const { runCommand } = await renderEditForm();

  await typeText("Title", "Balade des cols");
  await pressButton("Save changes");

  expect(runCommand).toHaveBeenCalledWith("updateGathering", {
    gatheringId: "ride",
    gathering: buildGatheringInput({
      title: "Balade des cols",
      starts_at: "2027-04-11T07:00:00.000Z",
      ends_at: "2027-04-11T14:30:00.000Z",
    }),
  });
});

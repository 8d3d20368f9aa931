import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { buildVehicle, buildVehicleInput, PHOTO_URL } from "../support/builders";
import { pressButton, typeText } from "../support/interactions";
import { buildCommandError, PREVIOUS_SCREEN_TEXT, renderScreen, setOnline } from "../support/renderScreen";

const STORED_URLS = Array.from({ length: 10 }, (value, index) => PHOTO_URL.replace("photo1", `stored${index}`));
const [FIRST_URL, SECOND_URL] = STORED_URLS;
const saveVehicle = jest.fn();

function renderCreateForm(commands) {
  return renderScreen("CreateVehicle", { commands: { createVehicle: saveVehicle, ...commands } });
}

async function renderEditForm(overrides, commands) {
  const result = await renderScreen("EditVehicle", {
    params: { vehicleId: "ducati" },
    documents: { "vehicles/ducati": buildVehicle({ owner_id: "camille", photo_urls: [], ...overrides }) },
    commands: { updateVehicle: saveVehicle, ...commands },
  });
  await screen.findByLabelText("Make");
  return result;
}

async function submitForm(label = "Save changes") {
  await pressButton(label);
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return saveVehicle.mock.lastCall[0];
}

async function fillFromPlate(text) {
  await typeText("Licence plate", text);
  await pressButton("Fill from plate");
}

test("names each missing field", async () => {
  await renderCreateForm();

  await pressButton("Add to garage");

  expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
    "This field is required.",
    "This field is required.",
    "Enter a year from 1885 to next year.",
  ]);
});

test("a suggestion completes the make", async () => {
  await renderCreateForm();
  await typeText("Make", "sub");

  await pressButton("Subaru");

  expect(screen.getByLabelText("Make")).toHaveDisplayValue("Subaru");
});

test("saves unedited values unchanged", async () => {
  await renderEditForm({ power_hp: 1001 });

  expect((await submitForm()).vehicle).toEqual(buildVehicleInput({ power_hp: 1001 }));
});

test("accepts a decimal comma", async () => {
  await renderEditForm();

  await typeText("0–100 km/h", "7,8");

  expect((await submitForm()).vehicle.zero_to_100_s).toBe(7.8);
});

test("reports a figure that is not a number", async () => {
  await renderEditForm();
  await typeText("Power", "7 CV");

  await pressButton("Save changes");

  expect(screen.getByText("Enter a whole number.")).toBeOnTheScreen();
});

test("keeps the draft when saving offline", async () => {
  await renderEditForm();
  await typeText("Model", "Monster");
  setOnline(false);

  await pressButton("Save changes");

  expect(await screen.findByText("No connection")).toBeOnTheScreen();
  expect(screen.getByLabelText("Model")).toHaveDisplayValue("Monster");
});

test("retries a lost response with the same vehicle id", async () => {
  saveVehicle.mockRejectedValueOnce({ code: "functions/deadline-exceeded" });
  await renderCreateForm();
  await typeText("Make", "Facel Vega");
  await typeText("Model", "HK500");
  await typeText("Year", "1959");
  await pressButton("Add to garage");

  await submitForm("Add to garage");

  expect(saveVehicle.mock.calls.map(([input]) => input.vehicleId)).toEqual(["generated-1", "generated-1"]);
});

describe("plate lookup", () => {
  test("fills the fields that the registry knows", async () => {
    const vehicle = { category: "moto", make: "Yamaha", model: "MT-07", year: 2021, power_hp: 73 };
    await renderCreateForm({ lookUpPlate: () => vehicle });

    await fillFromPlate("ab123cd");
    await screen.findByText("Vehicle found. Check the details.");

    expect(await submitForm("Add to garage")).toMatchObject({ plate: "AB-123-CD", vehicle });
  });

  test.each([
    ["1234 AB 69", /^Only plates in the AA-123-AA format/],
    ["AB 12", "Enter a plate in the AA-123-AA format."],
  ])("explains %j without a request", async (text, message) => {
    const lookUpPlate = jest.fn();
    await renderCreateForm({ lookUpPlate });

    await fillFromPlate(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(lookUpPlate).not.toHaveBeenCalled();
  });

  test("an old-format plate does not block saving", async () => {
    await renderEditForm();

    await fillFromPlate("1234 AB 69");

    expect((await submitForm()).plate).toBeNull();
  });

  test("an unknown plate shows a toast and keeps the typed fields", async () => {
    await renderCreateForm({ lookUpPlate: () => Promise.reject(buildCommandError("plate_not_found")) });
    await typeText("Make", "Facel Vega");

    await fillFromPlate("ab123cd");

    expect(await screen.findByText("Plate not found. Fill in the details yourself.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Make")).toHaveDisplayValue("Facel Vega");
  });
});

describe("photos", () => {
  test("are saved in the chosen order", async () => {
    await renderEditForm({ photo_urls: [FIRST_URL, SECOND_URL] });

    await pressButton("Photo 2 of 2");
    await pressButton("Move to first");
    await waitFor(() => expect(screen.queryByText("Move to first")).not.toBeOnTheScreen());

    expect((await submitForm()).vehicle.photo_urls).toEqual([SECOND_URL, FIRST_URL]);
  });

  test("cannot be added beyond 10", async () => {
    await renderEditForm({ photo_urls: STORED_URLS });

    expect(screen.queryByText("Add a photo")).not.toBeOnTheScreen();
  });

  test("a failed upload can be retried", async () => {
    File.prototype.upload.mockResolvedValueOnce({ status: 500 });
    await renderEditForm();
    await pressButton("Add a photo");
    await pressButton("Take a photo");

    await pressButton("Retry");

    expect((await submitForm()).vehicle.photo_urls).toEqual([PHOTO_URL]);
  });

  test("a refused file can be removed", async () => {
    await renderEditForm({}, { finalizeUpload: () => Promise.reject(buildCommandError("media_corrupt")) });
    await pressButton("Add a photo");
    await pressButton("Take a photo");

    await pressButton("Remove");

    expect((await submitForm()).vehicle.photo_urls).toEqual([]);
  });

  test("a stored photo is replaced by its masked copy at the same index", async () => {
    await renderEditForm({ photo_urls: [FIRST_URL, SECOND_URL] });

    await pressButton("Mask the plate");
    await pressButton("Photo 1 of 2");
    await pressButton("Apply");

    expect((await submitForm()).vehicle.photo_urls).toEqual([PHOTO_URL, SECOND_URL]);
    expect(File.downloadFileAsync.mock.lastCall[0]).toBe(FIRST_URL);
  });

  test("the unmasked upload of a photo masked offline is deleted on save", async () => {
    const { runCommand } = await renderEditForm();
    await pressButton("Add a photo");
    await pressButton("Take a photo");
    await pressButton("Mask the plate");
    await waitFor(() => expect(runCommand).toHaveBeenCalledWith("finalizeUpload", { mediaId: "photo1", masks: [] }));
    setOnline(false);
    await pressButton("Apply");
    setOnline(true);

    await submitForm();

    expect(runCommand).toHaveBeenCalledWith("removeUpload", { url: PHOTO_URL });
  });

  test("buttons move and resize the mask", async () => {
    const { runCommand } = await renderEditForm({ photo_urls: [FIRST_URL] });
    await pressButton("Mask the plate");
    await pressButton("Adjust with buttons");

    await pressButton("Move up");
    await pressButton("Wider");
    await pressButton("Apply");
    await submitForm();

    expect(runCommand).toHaveBeenCalledWith("finalizeUpload", {
      mediaId: "photo1",
      masks: [{ x: 0.35, y: 0.58, width: 0.32, height: 0.12 }],
    });
  });
});

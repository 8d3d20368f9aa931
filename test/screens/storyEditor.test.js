import { act, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildGathering, buildVehicle, PHOTO_URL } from "../support/builders";
import { pressButton, pressControl, typeText } from "../support/interactions";
import { PREVIOUS_SCREEN_TEXT, renderScreen } from "../support/renderScreen";

const RECORD_LABEL = "Record a video (20 s max)";
const { VideoPlayer } = jest.requireMock("expo-video");
const createStory = jest.fn();

async function pickFromLibrary() {
  const result = await renderScreen("CreateStory", {
    documents: { "gatherings/ride": buildGathering(), "vehicles/ducati": buildVehicle({ owner_id: "camille" }) },
    commands: { createStory },
  });
  await pressButton("Choose from library");
  return result;
}

function pickVideo({ durationSeconds = 10, byteCount = 400_000 }) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///clip.mp4", type: "video" }] });
  VideoPlayer.prototype.duration = durationSeconds;
  File.prototype.size = byteCount;
  return pickFromLibrary();
}

async function publishDraft(buttonName = "Publish") {
  await pressButton(buttonName);
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return createStory.mock.lastCall[0].story;
}

test("fits the picture without cropping it", async () => {
  await pickFromLibrary();

  expect(await screen.findByLabelText("Story preview")).toHaveProp("contentFit", "contain");
});

test("requests a video of the library at 720p", async () => {
  await pickFromLibrary();

  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall).toMatchObject([
    { videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720 },
  ]);
});

test("stops a recording at the duration that its button states", async () => {
  await renderScreen("CreateStory");

  await pressButton(RECORD_LABEL);

  expect(ImagePicker.launchCameraAsync.mock.lastCall).toMatchObject([{ videoMaxDuration: 20 }]);
});

test("records at the camera's default quality", async () => {
  await renderScreen("CreateStory");

  await pressButton(RECORD_LABEL);

  expect(ImagePicker.launchCameraAsync.mock.lastCall[0]).not.toHaveProperty("videoQuality");
});

test("publishing from Home reads only the user's own summary again", async () => {
  const { database } = await renderScreen("Tabs");
  await pressButton("Add a story");
  await pressButton("Choose from library");
  database.getPage.mockClear();

  await pressButton("Publish");

  await screen.findByText("Your story is published");
  expect(database.getPage.mock.calls).toMatchObject([[{ path: "story_summaries", limit: 1 }]]);
});

test("publishes a video of 30.0 s with its poster", async () => {
  await pickVideo({ durationSeconds: 30 });

  expect(await publishDraft()).toMatchObject({ poster_url: PHOTO_URL });
});

test("offers no sound button, since a video is published with its sound", async () => {
  await pickVideo({});

  await screen.findByLabelText("Story preview");

  expect(screen.queryByLabelText("Turn sound off")).not.toBeOnTheScreen();
});

test.each([
  [{ durationSeconds: 31 }, "This video is longer than 30 seconds."],
  [{ byteCount: 51 * 1024 * 1024 }, "This file is over 50 MB."],
])("refuses a video with %j before any upload", async (video, expectedMessage) => {
  const { runCommand } = await pickVideo(video);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(runCommand).not.toHaveBeenCalled();
});

test("uploads a friends-only story as private media", async () => {
  const { runCommand } = await pickFromLibrary();
  await pressButton("Audience: Everyone");
  await pressControl("radio", "My friends");

  await publishDraft();

  expect(runCommand.mock.calls[0]).toMatchObject(["createUpload", { kind: "friends_story" }]);
});

test("publishes the text with its style and position", async () => {
  await pickFromLibrary();
  await pressButton("Text on the picture");
  await typeText("Text", "En route");
  await pressControl("radio", "Plate blue");
  await pressControl("tab", "Bottom");
  await pressButton("Confirm");

  expect(await publishDraft()).toMatchObject({ overlay: { text: "En route", style: "plate", x: 0.5, y: 0.66 } });
});

test.each([
  ["as a fraction of the canvas", { translationX: 97.5 }, { x: 0.75, y: 0.3 }],
  ["above the bottom controls", { translationX: 0, translationY: 600 }, { x: 0.5, y: 0.7 }],
])("stores a drag %s", async (description, translation, expectedPosition) => {
  await pickFromLibrary();
  await pressButton("Text on the picture");
  await typeText("Text", "En route");
  await pressButton("Confirm");

  await act(async () => fireGestureHandler(getByGestureTestId("overlay-pan"), [{ translationX: 0 }, translation]));

  expect(await publishDraft()).toMatchObject({ overlay: expectedPosition });
});

test("a linked vehicle replaces the linked gathering", async () => {
  await pickFromLibrary();
  await pressButton("Link a meet or a vehicle");
  await pressButton(/Balade du Beaujolais/);
  await pressButton("Link a meet or a vehicle");
  await pressControl("tab", "My garage");
  await pressButton(/Ducati SuperSport S/);

  expect(await publishDraft()).toMatchObject({ linked_gathering_id: null, linked_vehicle_id: "ducati" });
});

test("reports a caption of 201 characters", async () => {
  await pickFromLibrary();

  await typeText("Caption", "a".repeat(201));

  expect(await screen.findByText("This text is too long.")).toBeOnTheScreen();
});

test("a failed upload keeps the draft for a retry", async () => {
  File.prototype.upload.mockResolvedValueOnce({ status: 500 });
  await pickFromLibrary();
  await typeText("Caption", "Au sommet");
  await pressButton("Publish");
  await screen.findByText("The upload failed. Your draft is kept.");

  expect(await publishDraft("Retry")).toMatchObject({ caption: "Au sommet" });
});

test("a retry after a lost response repeats the command without a second upload", async () => {
  createStory.mockRejectedValueOnce({ code: "functions/deadline-exceeded" });
  await pickFromLibrary();
  await pressButton("Publish");

  await publishDraft("Retry");

  expect(createStory.mock.calls[1][0]).toEqual(createStory.mock.calls[0][0]);
  expect(File.prototype.upload).toHaveBeenCalledTimes(1);
});

test("asks before discarding a draft", async () => {
  await pickFromLibrary();
  await screen.findByLabelText("Story preview");

  await pressButton("Close");

  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});

test("a draft discarded during its upload is not published", async () => {
  let finishTransfer;
  File.prototype.upload.mockReturnValueOnce(new Promise((resolve) => (finishTransfer = resolve)));
  await pickFromLibrary();
  await pressButton("Publish");
  await pressButton("Close");
  await pressButton("Discard");
  await screen.findByText(PREVIOUS_SCREEN_TEXT);

  await act(async () => finishTransfer({ status: 200 }));

  await screen.findByText("Upload cancelled. Nothing was saved.");
  expect(createStory).not.toHaveBeenCalled();
});

test("links to Settings when photo access is denied", async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  await pickFromLibrary();

  expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

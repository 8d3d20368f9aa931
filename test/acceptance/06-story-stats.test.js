import { readFileSync } from "node:fs";
import { DAY_MS } from "@pleins-phares/functions/domain/durations";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { createAccount, launchApp, quitApp, readDocument, readCollection } from "../support/acceptance";
import { pressButton, pressControl } from "../support/interactions";

// The native upload is replaced by a real transfer of a JPEG.
beforeEach(() => {
  const body = readFileSync("dev/seed/media/story-1.jpg");
  File.prototype.size = body.length;
  File.prototype.upload.mockImplementation((url, { headers }) => fetch(url, { method: "PUT", headers, body }));
});

async function postStory(account) {
  await launchApp(account);
  await pressButton("Add a story");
  await pressButton("Choose from library");
  await pressButton("Publish");
  await screen.findByRole("button", { name: "Your story, new" });
  await quitApp();
  const [story] = await readCollection("stories");
  return story.id;
}

async function viewAndLikeStory(account, storyId) {
  await launchApp(account);
  await pressButton("Story by lea, new");
  await pressButton("Pause");
  fireEvent(screen.getByLabelText("Story photo"), "load", { nativeEvent: {} });
  await pressControl("checkbox", "Like");
  await waitFor(async () => expect(await readDocument(`stories/${storyId}`)).toMatchObject({ like_count: 1 }));
  await pressButton("Close");
  await screen.findByRole("button", { name: "Story by lea" });
  await quitApp();
}

test("a story seen by two users and liked by one shows 2 views and 1 like, and leaves the strip after 24 hours", async () => {
  const [lea, max, zoe] = await Promise.all(["lea", "max", "zoe"].map((handle) => createAccount(handle)));
  const storyId = await postStory(lea);
  await viewAndLikeStory(max, storyId);
  await zoe.runCommand("recordStoryView", { storyId });

  await launchApp(lea);
  await pressButton("Your story, new");
  await pressButton(/Stats$/);
  expect(await screen.findByLabelText("2 views, 1 like", { exact: false })).toBeOnTheScreen();
  expect(await screen.findByLabelText("max liked it")).toBeOnTheScreen();
  expect(screen.getByText("zoe")).toBeOnTheScreen();
  await quitApp();

  const getRealTime = Date.now;
  jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + DAY_MS);
  await launchApp(max);
  await screen.findByText("No meet here yet — create one");
  await waitFor(() => expect(screen.getByLabelText("Stories")).not.toBeBusy());
  expect(screen.queryByRole("button", { name: /Story by lea/ })).not.toBeOnTheScreen();
});

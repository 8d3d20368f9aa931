import { screen, waitFor } from "@testing-library/react-native";
import { buildUser, NOW } from "../support/builders";
import { pressButton, pressControl } from "../support/interactions";
import { renderScreen } from "../support/renderScreen";
import { buildStory } from "../support/stories";

const DOCUMENTS = {
  "users/lea": buildUser({ display_name: "Léa" }),
  "users/max": buildUser({ display_name: "Max" }),
  "stories/recent": buildStory({ author_id: "camille", ageHours: 4.5, view_count: 148 }),
  "stories/recent/views/lea": { user_id: "lea", created_at: NOW.getTime() },
  "stories/recent/likes/lea": { user_id: "lea", created_at: NOW.getTime() },
  "stories/expired": buildStory({ author_id: "camille", ageHours: 72, is_expired: true, view_count: 12 }),
  "stories/expired/views/max": { user_id: "max", created_at: NOW.getTime() },
};
const TWO_PAGES_OF_STORIES = Object.fromEntries(
  Array.from({ length: 31 }, (value, index) => [
    `stories/story${index}`,
    buildStory({ author_id: "camille", ageHours: index, view_count: 100 + index }),
  ]),
);

function renderStats(storyId, documents = DOCUMENTS) {
  const commands = {
    signStoryMedia: () => [],
    deleteStory: (input, database) => database.deleteDocument(`stories/${input.storyId}`),
  };
  return renderScreen("StoryStats", { params: { storyId }, documents, commands });
}

test("shows the time that is left", async () => {
  await renderStats("recent");

  expect(await screen.findByText("19 h")).toBeOnTheScreen();
});

test("signs the media of a public story only once it has expired", async () => {
  const { runCommand } = await renderStats("expired");

  await screen.findByText("Max");

  expect(runCommand.mock.calls).toEqual([["signStoryMedia", { storyIds: ["expired"] }]]);
});

test("marks a viewer who liked", async () => {
  await renderStats("recent");

  expect(await screen.findByLabelText("Léa liked it")).toBeOnTheScreen();
});

test("shows the viewers of an expired story once it is selected", async () => {
  await renderStats("recent");

  await pressControl("tab", /Mon/);

  expect(await screen.findByText("Max")).toBeOnTheScreen();
});

test("selects the remaining story after a deletion", async () => {
  await renderStats("recent");

  await pressButton("Delete story");
  await pressButton("Delete");

  expect(await screen.findByText("12")).toBeOnTheScreen();
  expect(screen.queryByText("This story is no longer available")).not.toBeOnTheScreen();
});

test("finds the story of a link beyond the first page", async () => {
  await renderStats("story30", TWO_PAGES_OF_STORIES);

  expect(await screen.findByText("130")).toBeOnTheScreen();
});

test("signs the friends-only thumbnails in one command", async () => {
  const { runCommand } = await renderStats("first", {
    "stories/first": buildStory({ author_id: "camille", audience: "friends", ageHours: 1 }),
    "stories/second": buildStory({ author_id: "camille", audience: "friends", ageHours: 2 }),
  });

  await waitFor(() => expect(runCommand.mock.calls).toEqual([["signStoryMedia", { storyIds: ["first", "second"] }]]));
});

test("says that the story of a link is gone", async () => {
  await renderStats("deleted");

  expect(await screen.findByText("This story is no longer available")).toBeOnTheScreen();
});

test("invites a user without stories to add one", async () => {
  await renderStats("deleted", {});

  expect(await screen.findByRole("button", { name: "Add a story" })).toBeOnTheScreen();
});

import { useStoryProgress } from "@core/stories/useStoryProgress";
import { act, fireEvent, renderHook, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildGathering, buildUser, PHOTO_URL } from "../support/builders";
import { pressButton, typeText } from "../support/interactions";
import { PREVIOUS_SCREEN_TEXT, renderScreen, setOnline } from "../support/renderScreen";
import { buildStory, buildStorySummary } from "../support/stories";

const DOCUMENTS = {
  "users/lea": buildUser({ handle: "lea.desmo" }),
  "users/camille/indexes/relations": { friend_ids: ["lea"], excluded_user_ids: [] },
  "stories/first": buildStory({ caption: "First", ageHours: 3 }),
  "stories/second": buildStory({ caption: "Second", media_url: "https://media.example/public/second/full.webp" }),
  "stories/other": buildStory({ caption: "Other author", author_id: "zoe" }),
  "story_summaries/lea_friends": buildStorySummary("lea", { audience: "friends" }),
  "story_summaries/zoe_public": buildStorySummary("zoe"),
};
const FRIEND_IDS = ["ines", "karim", "odile", "paul", "tom", "lea"];
const FULL_FIRST_PAGE = Object.fromEntries([
  ["users/camille/indexes/relations", { friend_ids: FRIEND_IDS }],
  ...FRIEND_IDS.map((id, ageHours) => [
    `story_summaries/${id}_friends`,
    buildStorySummary(id, { audience: "friends", ageHours }),
  ]),
]);

async function renderViewer({ params, documents, commands, expectedText = "First" } = {}) {
  const result = await renderScreen("StoryViewer", {
    params: { authorId: "lea", ...params },
    documents: { ...DOCUMENTS, ...documents },
    commands,
  });
  await screen.findByText(expectedText);
  return result;
}

async function openViewerFromStrip(documents) {
  await renderScreen("Tabs", { documents: { ...DOCUMENTS, ...documents } });
  await pressButton("Story by lea, new");
  await screen.findByText("First");
}

function replaceFirstStory(overrides) {
  return { "stories/first": { ...DOCUMENTS["stories/first"], ...overrides } };
}

function firePhotoEvent(eventName) {
  fireEvent(screen.getByLabelText("Story photo"), eventName, { nativeEvent: {} });
}

function swipeViewer(gestureTestId, translation) {
  return act(async () => fireGestureHandler(getByGestureTestId(gestureTestId), [translation]));
}

test("starts at the first unseen story", async () => {
  await renderViewer({
    documents: { "users/camille/indexes/stories": { seen_stories: [{ id: "first" }] } },
    expectedText: "Second",
  });

  expect(screen.getByLabelText("Story 2 of 2")).toBeOnTheScreen();
});

test("a tap on the left goes back from the story given by the route", async () => {
  await renderViewer({ params: { storyId: "second" }, expectedText: "Second" });

  await pressButton("Previous story");

  expect(screen.getByText("First")).toBeOnTheScreen();
});

test("taps on the right go through every author, then close", async () => {
  await openViewerFromStrip();

  await pressButton("Next story");
  await pressButton("Next story");
  await screen.findByText("Other author");
  await pressButton("Next story");

  expect(await screen.findByRole("button", { name: "Add a story" })).toBeOnTheScreen();
});

test("a swipe to the left skips to the next author", async () => {
  await openViewerFromStrip();

  await swipeViewer("viewer-horizontal-pan", { translationX: -200 });

  expect(await screen.findByText("Other author")).toBeOnTheScreen();
});

test("goes on from the last author of a page of the strip to the next page", async () => {
  await openViewerFromStrip(FULL_FIRST_PAGE);

  await swipeViewer("viewer-horizontal-pan", { translationX: -200 });

  expect(await screen.findByText("Other author")).toBeOnTheScreen();
});

test("a swipe down closes", async () => {
  await renderViewer();

  await swipeViewer("viewer-vertical-pan", { translationY: 200 });

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test("loads the next photo in advance", async () => {
  await renderViewer();

  expect(screen.getByTestId("story-prefetch").props.source).toMatchObject([
    { uri: "https://media.example/public/second/full.webp" },
  ]);
});

test("records the view only once the photo has loaded", async () => {
  const { runCommand } = await renderViewer();
  expect(runCommand).not.toHaveBeenCalled();

  firePhotoEvent("load");

  await waitFor(() => expect(runCommand.mock.calls).toEqual([["recordStoryView", { storyId: "first" }]]));
});

test("offers to retry a photo that failed to load", async () => {
  await renderViewer();

  firePhotoEvent("error");

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test("a retry skips a story that has been deleted since", async () => {
  const { database } = await renderViewer();
  database.deleteDocument("stories/first");
  firePhotoEvent("error");

  await pressButton("Retry");

  expect(await screen.findByText("Second")).toBeOnTheScreen();
});

test("shows a friends-only photo through its signed URL", async () => {
  await renderViewer({
    documents: replaceFirstStory({ audience: "friends", media_url: "private/first/full.webp" }),
    commands: { signStoryMedia: () => [{ storyId: "first", imageUrl: "https://media.example/signed" }] },
  });

  await waitFor(() =>
    expect(screen.getByLabelText("Story photo").props.source).toMatchObject([{ uri: "https://media.example/signed" }]),
  );
});

test("opens the linked gathering", async () => {
  await renderViewer({
    documents: { ...replaceFirstStory({ linked_gathering_id: "ride" }), "gatherings/ride": buildGathering() },
  });

  await pressButton(/Balade du Beaujolais/);

  expect(await screen.findByText("Place Guichard")).toBeOnTheScreen();
});

test("says that a requested story is gone", async () => {
  await renderScreen("StoryViewer", { params: { authorId: "lea", storyId: "deleted" }, documents: DOCUMENTS });

  expect(await screen.findByText("This story is no longer available")).toBeOnTheScreen();
});

test("closes once the author has deleted their only story", async () => {
  await renderViewer({
    params: { authorId: "camille" },
    documents: replaceFirstStory({ author_id: "camille" }),
    commands: { deleteStory: ({ storyId }, database) => database.deleteDocument(`stories/${storyId}`) },
  });

  await pressButton("More options");
  await pressButton("Delete story");
  await pressButton("Delete");

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

describe("a reply", () => {
  test("goes to a friend as a message", async () => {
    const { runCommand } = await renderViewer();

    await typeText("Reply to the story", "Superbe");
    await pressButton("Send reply");

    await screen.findByText("Reply sent");
    expect(runCommand.mock.lastCall).toMatchObject([
      "sendMessage",
      { recipientId: "lea", message: { text: "Replying to your story: Superbe" } },
    ]);
  });

  test("is kept when it cannot be sent", async () => {
    await renderViewer();
    await typeText("Reply to the story", "Superbe");
    setOnline(false);

    await pressButton("Send reply");

    await screen.findByText("No connection");
    expect(screen.getByDisplayValue("Superbe")).toBeOnTheScreen();
  });

  test("is a new message once edited after a lost response", async () => {
    const sendMessage = jest.fn().mockRejectedValueOnce({ code: "functions/deadline-exceeded" });
    await renderViewer({ commands: { sendMessage } });
    await typeText("Reply to the story", "Superbe");
    await pressButton("Send reply");

    await typeText("Reply to the story", "Magnifique");
    await pressButton("Send reply");

    expect(sendMessage.mock.calls[1][0].messageId).not.toBe(sendMessage.mock.calls[0][0].messageId);
  });

  test("is not offered to a stranger", async () => {
    await renderViewer({ params: { authorId: "zoe" }, expectedText: "Other author" });

    expect(screen.queryByLabelText("Reply to the story")).not.toBeOnTheScreen();
  });
});

describe("a video", () => {
  let player;

  beforeEach(async () => {
    await renderViewer({
      documents: replaceFirstStory({ media_type: "video", poster_url: PHOTO_URL, duration_ms: 9000 }),
    });
    ({ player } = screen.getByTestId("video").props);
  });

  test("plays with sound", async () => {
    await waitFor(() => expect(player).toMatchObject({ playing: true, muted: false }));
  });

  test("is muted by the sound button", async () => {
    await pressButton("Turn sound off");

    expect(player.muted).toBe(true);
  });

  test("pauses while the screen is held", () => {
    fireEvent(screen.getByRole("button", { name: "Next story" }), "longPress");

    expect(player.playing).toBe(false);
  });

  test("pauses while a reply is typed", () => {
    fireEvent(screen.getByLabelText("Reply to the story"), "focus");

    expect(player.playing).toBe(false);
  });

  test("advances to the next story at its end", async () => {
    await act(async () => player.emit("playToEnd"));

    expect(screen.getByText("Second")).toBeOnTheScreen();
  });
});

describe("the timer of a 6 s photo, paused after 4 s", () => {
  const onEnd = jest.fn();
  let setIsRunning;

  beforeEach(() => {
    jest.useFakeTimers();
    setIsRunning = renderHook((isRunning) => useStoryProgress({ durationMs: 6000, isRunning, onEnd }), {
      initialProps: true,
    }).rerender;
    jest.advanceTimersByTime(4000);
    setIsRunning(false);
  });

  afterEach(() => jest.useRealTimers());

  test("does not end during the pause", () => {
    jest.advanceTimersByTime(6000);

    expect(onEnd).not.toHaveBeenCalled();
  });

  test("ends 2 s after it resumes", () => {
    setIsRunning(true);

    jest.advanceTimersByTime(2000);

    expect(onEnd).toHaveBeenCalledTimes(1);
  });
});

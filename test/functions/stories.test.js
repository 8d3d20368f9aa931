import { runMaintenance } from "../../functions/runMaintenance";
import { context, createUsers, readCollection, readDocument, runCommand, writeDocuments } from "../support/server";
import { likeStory, publishStory, signStoryMedia, viewStory } from "../support/storyCommands";

const ONE_DAY_LATER = new Date("2027-04-09T08:00:00Z");

let mediaUrl;

beforeEach(async () => {
  await createUsers("lea", "max");
  mediaUrl = await publishStory("lea", "pass");
});

test("counts one view per viewer", async () => {
  await viewStory("max", "pass");
  await viewStory("max", "pass");

  expect(await readDocument("stories/pass")).toMatchObject({ view_count: 1 });
});

test("does not count the author's view", async () => {
  await viewStory("lea", "pass");

  expect(await readDocument("stories/pass")).toMatchObject({ view_count: 0 });
});

test("refuses the author's like", async () => {
  await expect(likeStory("lea", "pass")).rejects.toMatchObject({ reason: "own_content" });
});

test("a view drops the expired stories from the viewer's seen stories", async () => {
  await viewStory("max", "pass");
  await publishStory("lea", "garage", { now: ONE_DAY_LATER });

  await viewStory("max", "garage", { now: ONE_DAY_LATER });

  expect(await readDocument("users/max/indexes/stories")).toMatchObject({ seen_stories: [{ id: "garage" }] });
});

describe.each([
  ["a view", viewStory],
  ["a like", likeStory],
])("%s", (description, runStoryCommand) => {
  test("is refused outside the audience", async () => {
    await publishStory("lea", "garage", { audience: "friends" });

    await expect(runStoryCommand("max", "garage")).rejects.toMatchObject({ reason: "not_found" });
  });

  test("is refused across a block", async () => {
    await writeDocuments({ "users/max/indexes/relations": { excluded_user_ids: ["lea"] } });

    await expect(runStoryCommand("max", "pass")).rejects.toMatchObject({ reason: "blocked" });
  });

  test("is refused after 24 hours, before maintenance has run", async () => {
    await expect(runStoryCommand("max", "pass", { now: ONE_DAY_LATER })).rejects.toMatchObject({
      reason: "story_expired",
    });
  });
});

describe("a friends-only photo", () => {
  beforeEach(async () => {
    await writeDocuments({ "users/max/indexes/relations": { friend_ids: ["lea"] } });
    await publishStory("lea", "garage", { audience: "friends" });
  });

  test.each([
    ["a friend", "max", context.now],
    ["its author after expiry", "lea", ONE_DAY_LATER],
  ])("can be downloaded by %s", async (description, userId, now) => {
    const [{ imageUrl }] = await signStoryMedia(userId, ["garage"], { now });

    expect((await fetch(imageUrl)).status).toBe(200);
  });

  test("is signed although another story of the call has been deleted", async () => {
    expect(await signStoryMedia("max", ["deleted", "garage"])).toMatchObject([{ storyId: "garage" }]);
  });

  test.each([
    ["outside the audience", { "users/max/indexes/relations": { friend_ids: [] } }],
    ["across a block", { "users/max/indexes/relations": { excluded_user_ids: ["lea"] } }],
    ["once hidden", { "stories/garage": { is_hidden: true } }],
    ["after expires_at", { "stories/garage": { expires_at: context.now } }],
  ])("is not signed %s", async (description, documents) => {
    await writeDocuments(documents);

    expect(await signStoryMedia("max", ["garage"])).toEqual([]);
  });
});

test("maintenance expires a story after 24 hours", async () => {
  await runMaintenance({ ...context, now: ONE_DAY_LATER });

  expect(await readDocument("stories/pass")).toMatchObject({ is_expired: true });
  expect(await readCollection("story_summaries")).toEqual([]);
});

test("maintenance keeps the views until 30 days have passed", async () => {
  await viewStory("max", "pass");

  await runMaintenance({ ...context, now: new Date("2027-05-08T07:59:00Z") });

  expect(await readCollection("stories/pass/views")).toMatchObject([{ user_id: "max" }]);
});

test.each([
  ["deleteStory", () => runCommand("lea", "deleteStory", { storyId: "pass" })],
  ["maintenance after 30 days", () => runMaintenance({ ...context, now: new Date("2027-05-08T08:00:00Z") })],
])("%s leaves nothing of a story", async (description, removeStory) => {
  await viewStory("max", "pass");
  await likeStory("max", "pass");

  await removeStory();

  const paths = ["stories", "story_summaries", "stories/pass/views", "stories/pass/likes", "media"];
  expect(await Promise.all(paths.map(readCollection))).toEqual([[], [], [], [], []]);
  expect(await readDocument("users/max/indexes/reactions")).toMatchObject({ liked_story_ids: [] });
  expect((await fetch(mediaUrl)).status).toBe(404);
});

test("deleteStory refuses another user's story", async () => {
  await expect(runCommand("max", "deleteStory", { storyId: "pass" })).rejects.toMatchObject({ reason: "not_owner" });
});

test("deleteStory can be repeated", async () => {
  await runCommand("lea", "deleteStory", { storyId: "pass" });

  await expect(runCommand("lea", "deleteStory", { storyId: "pass" })).resolves.toBeNull();
});

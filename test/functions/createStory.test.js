import { syncStoryAuthor } from "../../functions/stories/syncStoryAuthor";
import { createVideo } from "../support/recordings";
import { context, createUsers, readCollection, readDocument, uploadMedia, writeDocuments } from "../support/server";
import { buildStory } from "../support/stories";
import { publishStory, viewStory } from "../support/storyCommands";

const ONE_HOUR_LATER = new Date("2027-04-08T09:00:00Z");

beforeEach(() => createUsers("lea", "max"));

test("a story expires 24 hours after its publication", async () => {
  await publishStory("lea", "pass");

  expect(await readDocument("stories/pass")).toMatchObject({ expires_at: new Date("2027-04-09T08:00:00Z") });
});

test("only the friends summary lists a friends-only story", async () => {
  await publishStory("lea", "pass");
  await publishStory("lea", "garage", { audience: "friends", now: ONE_HOUR_LATER });

  expect(await readCollection("story_summaries")).toMatchObject([
    { id: "lea_friends", stories: [{ id: "pass" }, { id: "garage" }] },
    { id: "lea_public", stories: [{ id: "pass" }] },
  ]);
});

test("a video story takes its duration from the stored file", async () => {
  const video = await uploadMedia("lea", "public_story", await createVideo());
  const poster = await uploadMedia("lea", "public_story");

  await publishStory("lea", "pass", { media_url: video.url, poster_url: poster.url });

  expect(await readDocument("stories/pass")).toMatchObject({ media_type: "video", duration_ms: 3000 });
});

test("refuses a video without a poster", async () => {
  const { url } = await uploadMedia("lea", "public_story", await createVideo());

  await expect(publishStory("lea", "pass", { media_url: url })).rejects.toMatchObject({ reason: "invalid_input" });
});

test("refuses public media in a friends-only story", async () => {
  const { url } = await uploadMedia("lea", "public_story");

  const publication = publishStory("lea", "pass", { audience: "friends", media_url: url });

  await expect(publication).rejects.toMatchObject({ reason: "media_not_found" });
});

test.each([
  ["a caption of 201 characters", { caption: "a".repeat(201) }, "invalid_input"],
  ["an overlay outside the canvas", { overlay: { text: "Go", style: "accent", x: 1.2, y: 0 } }, "invalid_input"],
  ["two links", { linked_gathering_id: "ride", linked_vehicle_id: "ducati" }, "invalid_input"],
  ["a missing gathering", { linked_gathering_id: "ride" }, "story_link_unavailable"],
  ["a missing vehicle", { linked_vehicle_id: "ducati" }, "story_link_unavailable"],
])("refuses %s", async (description, overrides, reason) => {
  await expect(publishStory("lea", "pass", overrides)).rejects.toMatchObject({ reason });
});

test("refuses a 31st active story", async () => {
  await writeDocuments(
    Object.fromEntries(Array.from({ length: 30 }, (value, index) => [`stories/story${index}`, buildStory()])),
  );

  await expect(publishStory("lea", "pass")).rejects.toMatchObject({ reason: "story_limit_reached" });
});

describe("with a published story", () => {
  beforeEach(() => publishStory("lea", "pass"));

  test("a retry keeps its expiry and its counts", async () => {
    await viewStory("max", "pass");

    await publishStory("lea", "pass", { now: ONE_HOUR_LATER });

    expect(await readCollection("stories")).toMatchObject([
      { view_count: 1, expires_at: new Date("2027-04-09T08:00:00Z") },
    ]);
  });

  test("a retry for friends only removes the public summary", async () => {
    await publishStory("lea", "pass", { audience: "friends" });

    expect(await readCollection("story_summaries")).toMatchObject([{ id: "lea_friends" }]);
  });

  test("another user cannot replace it", async () => {
    await expect(publishStory("max", "pass")).rejects.toMatchObject({ reason: "not_owner" });
  });

  test("syncStoryAuthor copies a new handle to the summaries", async () => {
    await writeDocuments({ "users/lea": { handle: "lea.desmo" } });

    await syncStoryAuthor({ ...context, userId: "lea" });

    expect(await readDocument("story_summaries/lea_public")).toMatchObject({ handle: "lea.desmo" });
  });

  test("syncStoryAuthor leaves out a hidden story", async () => {
    await writeDocuments({ "stories/pass": { is_hidden: true } });

    await syncStoryAuthor(context, "lea");

    expect(await readCollection("story_summaries")).toEqual([]);
  });
});

import { fetchActiveStories, fetchStoryArchive, fetchStoryViews, sendStoryReply } from "@core/stories/service";
import { fetchOwnSummary, fetchStorySummaries } from "@core/stories/stripService";
import { NOW } from "../support/builders";
import { createServiceSession } from "../support/rules";
import { createUsers, readCollection, writeDocuments } from "../support/server";
import { buildStorySummary } from "../support/stories";
import { likeStory, publishStory, viewStory } from "../support/storyCommands";

const now = NOW.getTime();
const ONE_HOUR_LATER = new Date("2027-04-08T09:00:00Z");
const MEMBER_IDS = Array.from({ length: 40 }, (value, index) => `member${index}`);

function listIds(documents) {
  return documents.map(({ id }) => id);
}

async function fetchAllSummaries(session, cursor) {
  const { items, nextCursor } = await fetchStorySummaries(session, { now, cursor });
  return nextCursor ? [...items, ...(await fetchAllSummaries(session, nextCursor))] : items;
}

function writeSummaries(authorIds, audience) {
  const entries = authorIds.map((authorId) => [
    `story_summaries/${authorId}_${audience}`,
    { ...buildStorySummary(authorId, { audience }), expires_at: ONE_HOUR_LATER },
  ]);
  return writeDocuments(Object.fromEntries(entries));
}

beforeEach(async () => {
  await createUsers("lea", "max", "zoe");
  await writeDocuments({ "users/max/indexes/relations": { friend_ids: ["lea"] } });
});

describe("with a public, a friends-only and an expired story", () => {
  beforeEach(async () => {
    await publishStory("lea", "expired", { now: new Date("2027-04-01T08:00:00Z") });
    await publishStory("lea", "public");
    await publishStory("lea", "friends", { audience: "friends", now: ONE_HOUR_LATER });
  });

  test.each([
    ["lea", ["public", "friends"]],
    ["max", ["public", "friends"]],
    ["zoe", ["public"]],
  ])("%s watches %j", async (userId, expectedIds) => {
    const stories = await fetchActiveStories(createServiceSession(userId), { authorId: "lea", now });

    expect(listIds(stories)).toEqual(expectedIds);
  });

  test.each([
    ["max", "lea_friends"],
    ["zoe", "lea_public"],
  ])("the strip of %s has only the summary %s", async (userId, expectedId) => {
    const { items } = await fetchStorySummaries(createServiceSession(userId), { now });

    expect(listIds(items)).toEqual([expectedId]);
  });

  test("the author's own summary lists both active stories", async () => {
    const summary = await fetchOwnSummary(createServiceSession("lea"), now);

    expect(listIds(summary.stories)).toEqual(["public", "friends"]);
  });

  test("the strip still loads after a friendship has ended elsewhere", async () => {
    const session = createServiceSession("max");
    await fetchStorySummaries(session, { now });
    await writeDocuments({ "users/max/indexes/relations": { friend_ids: [] } });

    const { items } = await fetchStorySummaries(session, { now });

    expect(listIds(items)).toEqual(["lea_public"]);
  });

  test("the archive includes the expired story, newest first", async () => {
    const { items } = await fetchStoryArchive(createServiceSession("lea"), { now });

    expect(listIds(items)).toEqual(["friends", "public", "expired"]);
  });

  test("the views tell who liked, newest first", async () => {
    await viewStory("max", "public");
    await likeStory("max", "public");
    await viewStory("zoe", "public", { now: ONE_HOUR_LATER });

    const { items } = await fetchStoryViews(createServiceSession("lea"), { storyId: "public" });

    expect(items).toMatchObject([
      { user_id: "zoe", hasLiked: false },
      { user_id: "max", hasLiked: true },
    ]);
  });
});

describe("with 40 friends who have stories", () => {
  beforeEach(() =>
    Promise.all([
      writeDocuments({ "users/max/indexes/relations": { friend_ids: MEMBER_IDS } }),
      writeSummaries(MEMBER_IDS, "friends"),
      writeSummaries([...MEMBER_IDS, "ines"], "public"),
    ]),
  );

  test("the first page of the strip has 12 of them", async () => {
    const { items } = await fetchStorySummaries(createServiceSession("max"), { now });

    expect(items).toHaveLength(12);
  });

  test("the pages list each friend once, then the other author", async () => {
    const summaryIds = listIds(await fetchAllSummaries(createServiceSession("max")));

    expect(new Set(summaryIds).size).toBe(41);
    expect(summaryIds.slice(40)).toEqual(["ines_public"]);
  });

  test("the next page still loads after the friends have shrunk to one batch", async () => {
    const { nextCursor } = await fetchStorySummaries(createServiceSession("max"), { now });
    await writeDocuments({ "users/max/indexes/relations": { friend_ids: MEMBER_IDS.slice(0, 30) } });

    const { items } = await fetchStorySummaries(createServiceSession("max"), { now, cursor: nextCursor });

    expect(items).toHaveLength(12);
  });
});

test("a friend's reply starts a conversation with the author", async () => {
  await sendStoryReply(createServiceSession("max"), { messageId: "reply", authorId: "lea", text: "Superbe" });

  expect(await readCollection("conversations")).toHaveLength(1);
});

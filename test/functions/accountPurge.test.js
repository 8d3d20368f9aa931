import { purgeAccount } from "../../functions/account/purgeAccount";
import {
  completeDeletion,
  createActiveUser,
  requestDeletion,
  resumeDeletions,
  searchDatabase,
  searchMediaStore,
} from "../support/account";
import { searchFunctionsSource } from "../support/functionsSource";
import { context, readDocument, runCommand } from "../support/server";

const ROOT_COLLECTION_PATTERN = /db\s*\.(?:doc|collection)\(["`](\w+)/g;
const COLLECTIONS_WITHOUT_USER_DATA = ["maintenance"];
const RETAINED_PATHS = [
  // The other participant keeps the conversation, whose id is built from the two user ids.
  "conversations/lea~zoltan",
  "conversations/lea~zoltan/messages/received",
  "conversations/lea~zoltan/messages/sent",
  // A viewer's seen stories hold only story ids, which are random outside this test.
  "users/lea/indexes/stories",
];

let mediaIds;

async function listRemains() {
  return { paths: await searchDatabase(["zoltan", ...mediaIds]), files: searchMediaStore(mediaIds) };
}

beforeEach(async () => {
  mediaIds = await createActiveUser();
});

// When this fails for a new collection, use its feature in createActiveUser.
test("before the purge, the search finds the user in every collection and in the media store", async () => {
  await requestDeletion("zoltan");

  const { paths, files } = await listRemains();

  expect(new Set([...paths.map((path) => path.split("/")[0]), ...COLLECTIONS_WITHOUT_USER_DATA])).toEqual(
    new Set(searchFunctionsSource(ROOT_COLLECTION_PATTERN)),
  );
  expect(files).toHaveLength(24);
});

test("only another user's conversation and seen stories remain", async () => {
  await completeDeletion("zoltan");

  expect(await listRemains()).toEqual({ paths: RETAINED_PATHS, files: [] });
});

test("nothing remains once that other user is deleted too", async () => {
  await completeDeletion("zoltan");

  await completeDeletion("lea");

  expect(await listRemains()).toEqual({ paths: [], files: [] });
});

test("the hidden content of a suspended account is removed", async () => {
  await runCommand(
    "paul",
    "suspendUser",
    { otherUserId: "zoltan", reason: "Arnaque" },
    { token: { role: "moderator" } },
  );

  await completeDeletion("zoltan");

  expect(await listRemains()).toEqual({
    paths: ["conversations/lea~zoltan", "conversations/lea~zoltan/messages/received", "users/lea/indexes/stories"],
    files: [],
  });
});

test("maintenance completes an interrupted purge", async () => {
  const mediaStore = { remove: () => Promise.reject(new Error("storage is unreachable")) };
  await requestDeletion("zoltan");
  await expect(purgeAccount({ ...context, mediaStore }, "zoltan")).rejects.toThrow("storage is unreachable");

  await resumeDeletions(10);
  await resumeDeletions(70);

  expect(await listRemains()).toEqual({ paths: RETAINED_PATHS, files: [] });
});

test("each count that included the user is decremented once over both passes", async () => {
  await completeDeletion("zoltan");

  expect(await readDocument("gatherings/vercors")).toMatchObject({ like_count: 0, save_count: 0, attendee_count: 0 });
  expect(await readDocument("stories/lea-story")).toMatchObject({ like_count: 0, view_count: 0 });
  expect(await readDocument("vehicles/lea-vehicle")).toMatchObject({ like_count: 0 });
  expect(await readDocument("users/lea")).toMatchObject({ friend_count: 0 });
});

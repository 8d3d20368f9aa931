// These tests call the handlers directly, as requests that have already passed the checks of executeCommand.
import { commands } from "../../functions/commands";
import { requestDeletion } from "../support/account";
import {
  buildGatheringInput,
  buildListingInput,
  buildUser,
  buildVehicle,
  buildVehicleInput,
} from "../support/builders";
import { buildMessageInput, FRIENDSHIP_DOCUMENTS } from "../support/messages";
import { context, createUsers, runCommand, uploadMedia, writeDocuments } from "../support/server";
import { buildStoryInput } from "../support/stories";

function runHandler(name, input) {
  return commands[name].handler({ ...context, userId: "lea", user: buildUser({ id: "lea" }) }, input);
}

function createGathering(gatheringId) {
  return runHandler("createGathering", { gatheringId, gathering: buildGatheringInput() });
}

function createVehicle(vehicleId) {
  return runHandler("createVehicle", { vehicleId, vehicle: buildVehicleInput() });
}

function writeCopies(collection, copyCount, fields) {
  const entries = Array.from({ length: copyCount }, (value, index) => [`${collection}/copy${index}`, fields]);
  return writeDocuments(Object.fromEntries(entries));
}

async function listRefusalReasons(requests) {
  const results = await Promise.allSettled(requests);
  return results.filter(({ status }) => status === "rejected").map(({ reason: error }) => error.reason);
}

async function uploadStoryInput() {
  const { url } = await uploadMedia("lea", "friends_story");
  return buildStoryInput({ audience: "friends", media_url: url });
}

beforeEach(() => createUsers("lea", "camille", "max"));

describe("a command in flight", () => {
  test.each([
    ["createGathering", { gatheringId: "ride", gathering: buildGatheringInput() }],
    ["createVehicle", { vehicleId: "monster", vehicle: buildVehicleInput() }],
    ["createListing", { listingId: "sale", vehicleId: "ducati", listing: buildListingInput() }],
    ["sendMessage", buildMessageInput("camille")],
    ["sendFriendRequest", { otherUserId: "max" }],
  ])("%s is refused once its author is suspended", async (name, input) => {
    await writeDocuments({
      ...FRIENDSHIP_DOCUMENTS,
      "vehicles/ducati": buildVehicle(),
      "users/lea": { is_suspended: true },
    });

    await expect(runHandler(name, input)).rejects.toMatchObject({ reason: "account_suspended" });
  });

  test("createStory is refused once its author is suspended", async () => {
    const input = { storyId: "sunrise", story: await uploadStoryInput() };
    await writeDocuments({ "users/lea": { is_suspended: true } });

    await expect(runHandler("createStory", input)).rejects.toMatchObject({ reason: "account_suspended" });
  });

  test("updateProfile is refused once its author is deleted", async () => {
    await requestDeletion("lea");

    await expect(runHandler("updateProfile", { bio: "Motarde" })).rejects.toMatchObject({ reason: "account_deleted" });
  });
});

describe("one of two simultaneous requests is refused", () => {
  test("at 99 gatherings", async () => {
    await writeCopies("gatherings", 99, { organiser_id: "lea", status: "published" });

    const reasons = await listRefusalReasons([createGathering("first"), createGathering("second")]);

    expect(reasons).toEqual(["gathering_limit_reached"]);
  });

  test("at 49 vehicles", async () => {
    await writeDocuments({ "users/lea": { vehicle_count: 49 } });

    const reasons = await listRefusalReasons([createVehicle("first"), createVehicle("second")]);

    expect(reasons).toEqual(["garage_full"]);
  });

  test("at 29 stories", async () => {
    const story = await uploadStoryInput();
    await writeCopies("stories", 29, { author_id: "lea", is_expired: false, expires_at: new Date("2027-04-09") });

    const reasons = await listRefusalReasons([
      runHandler("createStory", { storyId: "first", story }),
      runHandler("createStory", { storyId: "second", story }),
    ]);

    expect(reasons).toEqual(["story_limit_reached"]);
  });

  test("at 4,999 friends", async () => {
    await runCommand("camille", "sendFriendRequest", { otherUserId: "lea" });
    await runCommand("max", "sendFriendRequest", { otherUserId: "lea" });
    await writeDocuments({ "users/lea": { friend_count: 4999 } });

    const reasons = await listRefusalReasons([
      runHandler("acceptFriendRequest", { otherUserId: "camille" }),
      runHandler("acceptFriendRequest", { otherUserId: "max" }),
    ]);

    expect(reasons).toEqual(["friend_limit_reached"]);
  });
});

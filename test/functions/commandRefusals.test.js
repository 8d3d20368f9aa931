import { commands } from "../../functions/commands";
import { mediaProcessingCommands } from "../../functions/media/commands";
import { findRowError, prepareScenario, runRow, runScenario } from "../support/commandScenario";
import { COMMAND_TABLE } from "../support/commandTable";
import {
  addUnknownField,
  changeType,
  enlargeValue,
  insertSlashInId,
  listAcceptedPaths,
  omitValue,
} from "../support/inputVariants";
import { writeDocuments } from "../support/server";

const REGISTRY = { ...commands, ...mediaProcessingCommands };

test("the table has one row per registered command", () => {
  expect(COMMAND_TABLE.map(([name]) => name).sort()).toEqual(Object.keys(REGISTRY).sort());
});

describe("every command", () => {
  test("refuses a missing field, unless it is optional", async () => {
    expect(await listAcceptedPaths(omitValue)).toEqual([
      "updateProfile.display_name",
      "updateProfile.bio",
      "updateProfile.home_dept",
      "updateProfile.avatar_url",
      "finalizeUpload.masks",
      "createVehicle.plate",
      "sendMessage.listingId",
    ]);
  });

  test("refuses a mistyped field", async () => {
    expect(await listAcceptedPaths(changeType)).toEqual([]);
  });

  // The handler of createUpload refuses an oversized byteCount, with a reason of its own.
  test("refuses an oversized field", async () => {
    expect(await listAcceptedPaths(enlargeValue)).toEqual(["createUpload.byteCount"]);
  });

  test("refuses an unknown field", async () => {
    expect(await listAcceptedPaths(addUnknownField)).toEqual([]);
  });

  test("refuses an id that contains a slash", async () => {
    expect(await listAcceptedPaths(insertSlashInId)).toEqual([]);
  });
});

test.each(COMMAND_TABLE)("%s refuses a call over its rate limit", async (name, userId, input) => {
  const usage = { call_count: REGISTRY[name].rateLimit.maxCallCount, resets_at: new Date("2027-04-08T08:00:01Z") };
  await writeDocuments({ [`users/${userId}`]: { role: "user" }, [`users/${userId}/rate_limits/${name}`]: usage });

  expect(await findRowError([name, userId, input])).toBe("rate_limited");
});

test.each([
  [
    "account_suspended",
    { is_suspended: true },
    [
      "registerPushToken",
      "registerLiveActivity",
      "markNotificationsRead",
      "unregisterPushToken",
      "exportAccountData",
      "deleteAccount",
    ],
  ],
  ["account_deleted", { deleted_at: new Date(0) }, ["deleteAccount"]],
])("only the listed commands are not refused with %s", async (reason, fields, expectedNames) => {
  await writeDocuments({ "users/lea": fields });

  const errors = await runScenario(([name, , input]) => findRowError([name, "lea", input]));

  expect(Object.keys(errors).filter((name) => errors[name] !== reason)).toEqual(expectedNames);
});

// The commands that are not listed act only on the caller's own data.
test("a stranger who sends the same input is refused wherever it names another user's document or media", async () => {
  await prepareScenario();

  const reasons = await runScenario(async ([name, userId, input]) => {
    const reason = await findRowError([name, "tom", input]);
    await runRow([name, userId, input]);
    return reason;
  });

  expect(reasons).toEqual({
    updateProfile: "media_not_found",
    finalizeUpload: "not_owner",
    removeUpload: "not_owner",
    acceptFriendRequest: "friend_request_missing",
    createGathering: "media_not_found",
    createGatheringSeries: "media_not_found",
    updateGathering: "not_owner",
    postAnnouncement: "not_owner",
    cancelGathering: "not_owner",
    createVehicle: "media_not_found",
    updateVehicle: "not_owner",
    createListing: "not_owner",
    updateListing: "not_owner",
    closeListing: "not_owner",
    deleteVehicle: "not_owner",
    createStory: "media_not_found",
    recordStoryView: "not_found",
    deleteStory: "not_owner",
    sendMessage: "media_not_found",
    markConversationRead: "not_found",
    requestCertification: "media_not_found",
    signCertificationProof: "forbidden",
    decideCertification: "forbidden",
    revokeCertification: "forbidden",
    createReport: "not_found",
    getCaseDetail: "forbidden",
    decideCase: "forbidden",
    setRole: "forbidden",
    suspendUser: "forbidden",
  });
});

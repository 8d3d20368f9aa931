import { readdirSync } from "node:fs";
import { purgeAccount } from "../../functions/account/purgeAccount";
import { resumeAccountDeletions } from "../../functions/account/resumeAccountDeletions";
import { MINUTE_MS, SECOND_MS } from "../../functions/domain/durations";
import { buildGatheringInput, buildListingInput, buildVehicleInput, NOW } from "./builders";
import { context, createUsers, readCollection, runCommand, uploadMedia, writeDocuments } from "./server";
import { publishStory, viewStory } from "./storyCommands";

const MODERATOR = { token: { role: "moderator" } };

export function buildToken({ provider = "password", ageMinutes = 0 } = {}) {
  return { auth_time: (NOW - ageMinutes * MINUTE_MS) / SECOND_MS, firebase: { sign_in_provider: provider } };
}

export function requestDeletion(userId, token = buildToken()) {
  return runCommand(userId, "deleteAccount", {}, { token });
}

export function resumeDeletions(elapsedMinutes) {
  return resumeAccountDeletions({ ...context, now: new Date(NOW.getTime() + elapsedMinutes * MINUTE_MS) });
}

/** Runs the command, its trigger, and the second pass an hour later. */
export async function completeDeletion(userId) {
  await requestDeletion(userId);
  await purgeAccount(context, userId);
  await resumeDeletions(60);
}

export function addReaction(userId, type, targetId) {
  return runCommand(userId, "setReaction", { type, targetId, isActive: true });
}

export async function createFriendship(userId, otherUserId) {
  await runCommand(userId, "sendFriendRequest", { otherUserId });
  await runCommand(otherUserId, "acceptFriendRequest", { otherUserId: userId });
}

export function sendText(userId, recipientId, messageId) {
  return runCommand(userId, "sendMessage", { messageId, recipientId, message: { kind: "text", text: "Salut" } });
}

export function createGathering(userId, gatheringId, overrides, now = NOW) {
  return runCommand(userId, "createGathering", { gatheringId, gathering: buildGatheringInput(overrides) }, { now });
}

async function uploadPhoto(userId, kind) {
  const { url } = await uploadMedia(userId, kind);
  return url;
}

async function publishContent(userId, gatheringId) {
  const vehicleId = `${userId}-vehicle`;
  const vehicle = buildVehicleInput({ photo_urls: [await uploadPhoto(userId, "vehicle_photo")] });
  const listing = buildListingInput({ extra_photo_urls: [await uploadPhoto(userId, "vehicle_photo")] });
  await runCommand(userId, "updateProfile", { avatar_url: await uploadPhoto(userId, "avatar") });
  await createGathering(userId, gatheringId, { description: userId, cover_url: await uploadPhoto(userId, "cover") });
  await runCommand(userId, "postAnnouncement", { gatheringId, announcementId: "first", text: userId });
  await runCommand(userId, "createVehicle", { vehicleId, vehicle, plate: "AB-123-CD" });
  await runCommand(userId, "createListing", { listingId: `${userId}-listing`, vehicleId, listing });
  await publishStory(userId, `${userId}-story`);
  await publishStory(userId, `${userId}-private-story`, { audience: "friends" });
  await runCommand(userId, "registerPushToken", { token: `${userId}-device-push-token`, platform: "ios" });
  await runCommand(userId, "setCrossingsEnabled", { isEnabled: true });
}

async function interactWithUser(userId, ownerId, gatheringId) {
  await addReaction(userId, "gathering_like", gatheringId);
  await addReaction(userId, "gathering_attendance", gatheringId);
  await addReaction(userId, "vehicle_like", `${ownerId}-vehicle`);
  await addReaction(userId, "story_like", `${ownerId}-story`);
  await viewStory(userId, `${ownerId}-story`);
  await runCommand(userId, "sendPing", { geohash6: "u05kq5" });
  const report = { targetType: "vehicle", targetId: `${ownerId}-vehicle`, ownerId, reason: "scam", details: userId };
  await runCommand(userId, "createReport", report);
}

async function dismissCases(moderatorId) {
  await writeDocuments({ [`users/${moderatorId}`]: { role: "moderator" } });
  for (const { id: caseId } of await readCollection("moderation_cases")) {
    await runCommand(moderatorId, "decideCase", { caseId, action: "dismiss" }, MODERATOR);
  }
}

/** Creates the user "zoltan", who uses every feature with others. Resolves to the ids of that user's media. */
export async function createActiveUser() {
  await createUsers("zoltan", "lea", "max", "tom", "paul");
  await createFriendship("lea", "zoltan");
  await runCommand("max", "blockUser", { otherUserId: "zoltan" });
  await runCommand("zoltan", "blockUser", { otherUserId: "tom" });
  await runCommand("zoltan", "sendFriendRequest", { otherUserId: "paul" });
  await runCommand("paul", "declineFriendRequest", { otherUserId: "zoltan" });
  const pastDates = { starts_at: "2027-03-07T08:00:00Z", ends_at: "2027-03-07T11:00:00Z" };
  await createGathering("zoltan", "zoltan-past", pastDates, new Date("2027-03-01T08:00:00Z"));
  await Promise.all([publishContent("zoltan", "beaujolais"), publishContent("lea", "vercors")]);
  await interactWithUser("zoltan", "lea", "vercors");
  await interactWithUser("lea", "zoltan", "beaujolais");
  await dismissCases("paul");
  await sendText("lea", "zoltan", "received");
  await runCommand("zoltan", "markConversationRead", { otherUserId: "lea" });
  await sendText("zoltan", "lea", "sent");
  const message = { kind: "photo", media_url: await uploadPhoto("zoltan", "chat_photo") };
  await runCommand("zoltan", "sendMessage", { messageId: "photo", recipientId: "lea", message });
  const proofUrl = await uploadPhoto("zoltan", "certification_proof");
  await runCommand("zoltan", "requestCertification", { requestId: "first", reason: "Club", proofUrl });
  return (await readCollection("media")).filter((media) => media.owner_id === "zoltan").map(({ id }) => id);
}

// listDocuments also returns the deleted parents of remaining subcollections.
async function listSnapshots(parent) {
  // The `recorded_*` collections are the fake Push's log.
  const collections = (await parent.listCollections()).filter(({ id }) => !id.startsWith("recorded_"));
  const references = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  const lists = await Promise.all(
    references.map(async (reference) => [await reference.get(), ...(await listSnapshots(reference))]),
  );
  return lists.flat();
}

/** Resolves to the sorted paths of the documents, at any depth, whose path or fields contain one of `terms`. */
export async function searchDatabase(terms) {
  const snapshots = (await listSnapshots(context.db)).filter(({ exists }) => exists);
  return snapshots
    .filter((snapshot) => terms.some((term) => JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(term)))
    .map((snapshot) => snapshot.ref.path)
    .sort();
}

/** Returns the paths of the stored files that belong to `mediaIds`. */
export function searchMediaStore(mediaIds) {
  return readdirSync(process.env.DEV_MEDIA_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => `${entry.parentPath}/${entry.name}`)
    .filter((filePath) => mediaIds.some((id) => filePath.includes(id)));
}

// In these tests Léa is the author, Max and Camille report, and Alex moderates.
import { buildGatheringInput, buildListingInput, buildVehicleInput, NOW } from "./builders";
import { buildMessageInput, FRIENDSHIP_DOCUMENTS } from "./messages";
import { createUsers, readCollection, runCommand, writeDocuments } from "./server";
import { publishStory } from "./storyCommands";

export const MODERATOR_CLAIMS = { role: "moderator" };

const TARGET_IDS = {
  user: "lea",
  gathering: "ride",
  story: "sunrise",
  vehicle: "ducati",
  listing: "sale",
  message: "first",
};

export async function createCommunity() {
  await createUsers("lea", "camille", "max", "alex");
  await writeDocuments({ ...FRIENDSHIP_DOCUMENTS, "users/alex": { role: "moderator" } });
}

export function runAsModerator(name, input, contextOverrides) {
  return runCommand("alex", name, input, { token: MODERATOR_CLAIMS, ...contextOverrides });
}

export function publishVehicle(vehicleId, overrides, now = NOW) {
  return runCommand("lea", "createVehicle", { vehicleId, vehicle: buildVehicleInput(overrides) }, { now });
}

/** Deletes Léa's vehicle, then creates one of Max's with the same id. */
export async function reuseVehicleId() {
  await runCommand("lea", "deleteVehicle", { vehicleId: "ducati" });
  await runCommand("max", "createVehicle", { vehicleId: "ducati", vehicle: buildVehicleInput() });
}

export function publishListing(listingId) {
  return runCommand("lea", "createListing", { listingId, vehicleId: "ducati", listing: buildListingInput() });
}

const PUBLISHERS = {
  gathering: () => runCommand("lea", "createGathering", { gatheringId: "ride", gathering: buildGatheringInput() }),
  story: () => publishStory("lea", "sunrise", { caption: "Au col" }),
  vehicle: () => publishVehicle("ducati"),
  listing: () => publishVehicle("ducati").then(() => publishListing("sale")),
  message: () => runCommand("lea", "sendMessage", buildMessageInput("camille")),
};

/** Creates Léa's document of `targetType`, with the id in TARGET_IDS. */
export async function publishTarget(targetType) {
  await PUBLISHERS[targetType]?.();
}

export function reportTarget(targetType, { reporterId = "camille", now = NOW, ...overrides } = {}) {
  const input = { targetType, targetId: TARGET_IDS[targetType], ownerId: "lea", reason: "scam", details: "" };
  return runCommand(reporterId, "createReport", { ...input, ...overrides }, { now });
}

export async function openCase(targetType) {
  await publishTarget(targetType);
  await reportTarget(targetType);
}

export async function readCase(targetType) {
  const cases = await readCollection("moderation_cases");
  return cases.find((moderationCase) => moderationCase.target_type === targetType);
}

export async function decideCase(targetType, action, contextOverrides) {
  const { id: caseId } = await readCase(targetType);
  await runAsModerator(
    "decideCase",
    { caseId, action, ...(action === "hide" && { reason: "Arnaque" }) },
    contextOverrides,
  );
}

export async function hideTarget(targetType) {
  await openCase(targetType);
  await decideCase(targetType, "hide");
}

export function suspendLea() {
  return runAsModerator("suspendUser", { otherUserId: "lea", reason: "Arnaques répétées" });
}

import { buildGatheringInput } from "./builders";
import { runCommand } from "./server";

export function publishGathering(userId, gatheringId, overrides) {
  return runCommand(userId, "createGathering", { gatheringId, gathering: buildGatheringInput(overrides) });
}

export function attendGathering(userId, gatheringId) {
  return runCommand(userId, "setReaction", { type: "gathering_attendance", targetId: gatheringId, isActive: true });
}

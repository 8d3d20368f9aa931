import { getGatheringPhase, isGatheringActive } from "../domain/gatherings.js";
import { CommandError } from "../lib/CommandError.js";

/** Refuses with "gathering_cancelled" or "gathering_ended". */
export function assertGatheringActive(gathering, now) {
  if (!isGatheringActive(gathering, now)) {
    const phase = getGatheringPhase(gathering, now);
    throw new CommandError(`gathering_${phase}`, `gatheringId ${gathering.id} is in phase ${phase}`);
  }
}

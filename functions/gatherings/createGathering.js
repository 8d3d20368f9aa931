import { publishGatherings } from "./publishGatherings.js";

export function createGathering(context, { gatheringId, gathering }) {
  return publishGatherings(context, [{ gatheringId, gathering }]);
}

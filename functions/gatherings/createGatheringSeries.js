import { expandRecurrence } from "../domain/recurrence.js";
import { publishGatherings } from "./publishGatherings.js";

/** Publishes one ordinary gathering per date. Their ids derive from `gatheringId`, so a retry duplicates none. */
export function createGatheringSeries(context, { gatheringId, gathering, recurrence }) {
  const drafts = expandRecurrence(gathering, recurrence).map((occurrence, index) => ({
    // The number is a prefix because the last character of an id selects the default cover.
    gatheringId: index === 0 ? gatheringId : `${index + 1}-${gatheringId}`,
    gathering: occurrence,
  }));
  return publishGatherings(context, drafts);
}

import { assertOwner } from "../lib/assertOwner.js";
import { getVisibleDocument } from "../lib/documents.js";
import { assertGatheringActive } from "./assertGatheringActive.js";

/** Returns the gathering at `reference`, or refuses unless it is visible, active and organised by the caller. */
export async function getEditableGathering({ userId, now }, transaction, reference) {
  const gathering = await getVisibleDocument(reference, transaction);
  assertOwner(gathering, "organiser_id", userId);
  assertGatheringActive(gathering, now);
  return gathering;
}

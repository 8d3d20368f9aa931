import { isGatheringActive } from "../domain/gatherings.js";
import { removePin } from "../gatherings/mapIndex.js";
import { writeGatheringEvent } from "../gatherings/writeGatheringEvent.js";
import { findDocument } from "../lib/documents.js";
import { deleteMatches, listMatches } from "../lib/queries.js";
import { buildOwnedQuery } from "./userQueries.js";

// Like a reason that an organiser types, it is shown untranslated.
const CANCELLATION_REASON = "Le compte qui organisait ce rasso a été supprimé.";
const ANONYMOUS_FIELDS = { organiser_id: null, cover_url: null, description: "", announcements: [] };

async function anonymizeGathering(context, reference) {
  const { db, now } = context;
  await deleteMatches(reference.collection("events"));
  await db.runTransaction(async (transaction) => {
    const gathering = await findDocument(reference, transaction);
    transaction.update(reference, {
      ...ANONYMOUS_FIELDS,
      status: "cancelled",
      cancellation_reason: CANCELLATION_REASON,
    });
    removePin(db, transaction, gathering);
    if (isGatheringActive(gathering, now) && !gathering.is_hidden) {
      writeGatheringEvent(context, transaction, {
        gathering: { ...gathering, ...ANONYMOUS_FIELDS },
        type: "gathering_cancelled",
        params: { reason: CANCELLATION_REASON },
      });
    }
  });
}

/** Cancels the gatherings of `userId` and detaches them. Savers see the badge until removeOrphanedGatherings runs. */
export async function anonymizeGatherings(context, userId) {
  const { db } = context;
  // One at a time: the gatherings of a region contend for its pin document.
  for (const { id } of await listMatches(buildOwnedQuery(db, "gatherings", userId))) {
    await anonymizeGathering(context, db.doc(`gatherings/${id}`));
  }
}

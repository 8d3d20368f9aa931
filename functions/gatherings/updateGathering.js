import { hasStartChanged, hasVenueChanged } from "../domain/gatheringChanges.js";
import { deleteRemovedMedia } from "../media/deleteMedia.js";
import { getOwnMedia, updateMediaReferences } from "../media/references.js";
import { buildGatheringFields } from "./buildGatheringFields.js";
import { getEditableGathering } from "./getEditableGathering.js";
import { removePin, writePin } from "./mapIndex.js";
import { writeGatheringEvent } from "./writeGatheringEvent.js";

// A gathering that returns to its first published start is no longer postponed.
function buildChangeFields(previous, next) {
  const originalStartsAt = previous.original_starts_at ?? previous.starts_at;
  return {
    original_starts_at: hasStartChanged({ starts_at: originalStartsAt }, next) ? originalStartsAt : null,
    is_moved: previous.is_moved || hasVenueChanged(previous, next),
  };
}

// One edit sends one notification, also when it changes both the start and the venue.
function writeChangeEvent(context, transaction, previous, next) {
  if (hasStartChanged(previous, next)) {
    const params = { is_earlier: next.starts_at < previous.starts_at };
    writeGatheringEvent(context, transaction, { gathering: next, type: "gathering_postponed", params });
  } else if (hasVenueChanged(previous, next)) {
    const params = { address: next.address, commune: next.commune };
    writeGatheringEvent(context, transaction, { gathering: next, type: "gathering_moved", params });
  }
}

export async function updateGathering(context, { gatheringId, gathering: input }) {
  const { db, now } = context;
  const reference = db.doc(`gatherings/${gatheringId}`);
  const nextUrls = [input.cover_url];

  const previousUrls = await db.runTransaction(async (transaction) => {
    const gathering = await getEditableGathering(context, transaction, reference);
    const fields = buildGatheringFields(input, { now, previousStartsAt: gathering.starts_at });
    await getOwnMedia(context, transaction, { kind: "cover", urls: nextUrls });

    const nextGathering = { ...gathering, ...fields };
    transaction.update(reference, { ...fields, ...buildChangeFields(gathering, nextGathering) });
    writeChangeEvent(context, transaction, gathering, nextGathering);
    if (fields.region !== gathering.region) {
      removePin(db, transaction, gathering);
    }
    writePin(db, transaction, nextGathering);
    updateMediaReferences(db, transaction, { reference, previousUrls: [gathering.cover_url], nextUrls });
    return [gathering.cover_url];
  });

  await deleteRemovedMedia(context, { previousUrls, nextUrls });
}

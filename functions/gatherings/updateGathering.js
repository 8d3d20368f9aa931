import { assertOwner } from "../lib/assertOwner.js";
import { getVisibleDocument } from "../lib/documents.js";
import { getOwnMedia, updateMediaReferences } from "../media/references.js";
import { assertGatheringActive } from "./assertGatheringActive.js";
import { buildGatheringFields } from "./buildGatheringFields.js";
import { removePin, writePin } from "./mapIndex.js";

export async function updateGathering(context, { gatheringId, gathering: input }) {
  const { db, userId, now } = context;
  const reference = db.doc(`gatherings/${gatheringId}`);

  await db.runTransaction(async (transaction) => {
    const gathering = await getVisibleDocument(reference, transaction);
    assertOwner(gathering, "organiser_id", userId);
    assertGatheringActive(gathering, now);
    const fields = buildGatheringFields(input, { now, previousStartsAt: gathering.starts_at });
    await getOwnMedia(context, transaction, { kind: "cover", urls: [fields.cover_url] });

    transaction.update(reference, fields);
    if (fields.region !== gathering.region) {
      removePin(db, transaction, gathering);
    }
    writePin(db, transaction, { ...gathering, ...fields });
    updateMediaReferences(db, transaction, {
      reference,
      previousUrls: [gathering.cover_url],
      nextUrls: [fields.cover_url],
    });
  });
}

import { FieldValue } from "firebase-admin/firestore";
import { findDocument } from "../lib/documents.js";
import { getOwnMedia, updateMediaReferences } from "../media/references.js";
import { buildGatheringFields } from "./buildGatheringFields.js";
import { writePin } from "./mapIndex.js";
import { updateGathering } from "./updateGathering.js";

export async function createGathering(context, { gatheringId, gathering: input }) {
  const { db, userId, now } = context;
  const reference = db.doc(`gatherings/${gatheringId}`);

  const isCreated = await db.runTransaction(async (transaction) => {
    if (await findDocument(reference, transaction)) {
      return false;
    }
    const gathering = {
      ...buildGatheringFields(input, { now }),
      organiser_id: userId,
      status: "published",
      like_count: 0,
      save_count: 0,
      attendee_count: 0,
      is_hidden: false,
      created_at: now,
    };
    await getOwnMedia(context, transaction, { kind: "cover", urls: [input.cover_url] });

    transaction.create(reference, gathering);
    transaction.update(db.doc(`users/${userId}`), { gathering_count: FieldValue.increment(1) });
    writePin(db, transaction, { id: gatheringId, ...gathering });
    updateMediaReferences(db, transaction, { reference, nextUrls: [input.cover_url] });
    return true;
  });

  // A double tap, or a retry after a lost response: the organiser may have edited the draft in between.
  if (!isCreated) {
    await updateGathering(context, { gatheringId, gathering: input });
  }
}

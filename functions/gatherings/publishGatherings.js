import { FieldValue } from "firebase-admin/firestore";
import { assertAccountActive } from "../lib/accountState.js";
import { assertOwner } from "../lib/assertOwner.js";
import { CommandError } from "../lib/CommandError.js";
import { findDocuments } from "../lib/documents.js";
import { getOwnMedia, updateMediaReferences } from "../media/references.js";
import { buildGatheringFields } from "./buildGatheringFields.js";
import { writePin } from "./mapIndex.js";
import { updateGathering } from "./updateGathering.js";

// Without this limit, one organiser could fill the pin document that every organiser of a region shares.
const MAX_PUBLISHED_GATHERING_COUNT = 100;

async function countPublishedGatherings(db, userId) {
  const query = db.collection("gatherings").where("organiser_id", "==", userId).where("status", "==", "published");
  return (await query.count().get()).data().count;
}

function assertWithinGatheringLimit(userId, gatheringCount) {
  if (gatheringCount > MAX_PUBLISHED_GATHERING_COUNT) {
    throw new CommandError(
      "gathering_limit_reached",
      `userId ${userId} would exceed MAX_PUBLISHED_GATHERING_COUNT ${MAX_PUBLISHED_GATHERING_COUNT}`,
      { maxCount: MAX_PUBLISHED_GATHERING_COUNT },
    );
  }
}

function writeNewGathering({ db, userId, now }, transaction, { gatheringId, gathering: input }) {
  const reference = db.doc(`gatherings/${gatheringId}`);
  const gathering = {
    ...buildGatheringFields(input, { now }),
    organiser_id: userId,
    status: "published",
    like_count: 0,
    save_count: 0,
    attendee_count: 0,
    original_starts_at: null,
    is_moved: false,
    announcements: [],
    is_hidden: false,
    created_at: now,
  };
  transaction.create(reference, gathering);
  transaction.update(db.doc(`users/${userId}`), { gathering_count: FieldValue.increment(1) });
  writePin(db, transaction, { id: gatheringId, ...gathering });
  updateMediaReferences(db, transaction, { reference, nextUrls: [input.cover_url] });
}

/** Creates `drafts`, a list of `{ gatheringId, gathering }`, in one commit. A draft that already exists is updated. */
export async function publishGatherings(context, drafts) {
  const { db, userId } = context;
  const references = drafts.map(({ gatheringId }) => db.doc(`gatherings/${gatheringId}`));
  const coverUrls = [...new Set(drafts.map(({ gathering }) => gathering.cover_url))];

  const existingDrafts = await db.runTransaction(async (transaction) => {
    const [organiser, ...storedGatherings] = await findDocuments(transaction, [
      db.doc(`users/${userId}`),
      ...references,
    ]);
    assertAccountActive(organiser);
    // Simultaneous requests contend for the profile, so the count needs no lock, which would block reactions.
    const [publishedCount] = await Promise.all([
      countPublishedGatherings(db, userId),
      getOwnMedia(context, transaction, { kind: "cover", urls: coverUrls }),
    ]);
    assertWithinGatheringLimit(userId, publishedCount + storedGatherings.filter((stored) => !stored).length);
    for (const [index, draft] of drafts.entries()) {
      if (storedGatherings[index]) {
        assertOwner(storedGatherings[index], "organiser_id", userId);
      } else {
        writeNewGathering(context, transaction, draft);
      }
    }
    return drafts.filter((draft, index) => storedGatherings[index]);
  });

  // A double tap, or a retry after a lost response: the organiser may have edited the draft in between.
  for (const draft of existingDrafts) {
    await updateGathering(context, draft);
  }
}

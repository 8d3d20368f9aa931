import { assertOwner } from "../lib/assertOwner.js";
import { getVisibleDocument } from "../lib/documents.js";
import { assertGatheringActive } from "./assertGatheringActive.js";
import { removePin } from "./mapIndex.js";
import { writeGatheringEvent } from "./writeGatheringEvent.js";

export async function cancelGathering(context, { gatheringId, cancellationReason }) {
  const { db, userId, now } = context;
  const reference = db.doc(`gatherings/${gatheringId}`);

  await db.runTransaction(async (transaction) => {
    const gathering = await getVisibleDocument(reference, transaction);
    assertOwner(gathering, "organiser_id", userId);
    if (gathering.status === "cancelled") {
      return;
    }
    assertGatheringActive(gathering, now);

    transaction.update(reference, { status: "cancelled", cancellation_reason: cancellationReason });
    removePin(db, transaction, gathering);
    writeGatheringEvent(context, transaction, {
      gathering,
      type: "gathering_cancelled",
      params: { reason: cancellationReason },
    });
  });
}

import { DAY_MS } from "../domain/durations.js";
import { MAX_DAILY_ANNOUNCEMENT_COUNT } from "../domain/gatherings.js";
import { CommandError } from "../lib/CommandError.js";
import { getEditableGathering } from "./getEditableGathering.js";
import { writeGatheringEvent } from "./writeGatheringEvent.js";

// At least MAX_DAILY_ANNOUNCEMENT_COUNT, since the daily limit is counted from the stored announcements.
const MAX_STORED_ANNOUNCEMENT_COUNT = 5;

function assertBelowDailyLimit(gathering, now) {
  const recentCount = gathering.announcements.filter(({ created_at }) => now - created_at < DAY_MS).length;
  if (recentCount >= MAX_DAILY_ANNOUNCEMENT_COUNT) {
    throw new CommandError(
      "announcement_limit_reached",
      `gatheringId ${gathering.id} reached MAX_DAILY_ANNOUNCEMENT_COUNT ${MAX_DAILY_ANNOUNCEMENT_COUNT}`,
      { maxCount: MAX_DAILY_ANNOUNCEMENT_COUNT },
    );
  }
}

/** Adds an announcement to the gathering, newest first, and sends it to the savers. */
export async function postAnnouncement(context, { gatheringId, announcementId, text }) {
  const { db, now } = context;
  const reference = db.doc(`gatherings/${gatheringId}`);

  await db.runTransaction(async (transaction) => {
    const gathering = await getEditableGathering(context, transaction, reference);
    if (gathering.announcements.some(({ id }) => id === announcementId)) {
      // A retry after a lost response: the organiser may have edited the text in between.
      transaction.update(reference, {
        announcements: gathering.announcements.map((stored) =>
          stored.id === announcementId ? { ...stored, text } : stored,
        ),
      });
      return;
    }
    assertBelowDailyLimit(gathering, now);

    const announcements = [{ id: announcementId, text, created_at: now }, ...gathering.announcements];
    transaction.update(reference, { announcements: announcements.slice(0, MAX_STORED_ANNOUNCEMENT_COUNT) });
    writeGatheringEvent(context, transaction, { gathering, type: "gathering_announcement", params: { text } });
  });
}

import { removeOrphanedGatherings } from "./account/removeContent.js";
import { resumeAccountDeletions } from "./account/resumeAccountDeletions.js";
import { removeOldCrossingData } from "./crossings/removeCrossingData.js";
import { endGatherings } from "./gatherings/endGatherings.js";
import { syncLiveActivities } from "./liveActivities/syncLiveActivities.js";
import { removeUnreferencedMedia } from "./media/removeUnreferencedMedia.js";
import { maintainCases } from "./moderation/maintainCases.js";
import { createGatheringReminders } from "./notifications/createGatheringReminders.js";
import { removeOldNotifications } from "./notifications/removeOldNotifications.js";
import { maintainStories } from "./stories/maintainStories.js";

// The tasks run in order: removeUnreferencedMedia would race with a task that deletes media.
const TASKS = [
  createGatheringReminders,
  endGatherings,
  syncLiveActivities,
  maintainStories,
  removeOldNotifications,
  removeOldCrossingData,
  maintainCases,
  removeOrphanedGatherings,
  removeUnreferencedMedia,
  resumeAccountDeletions,
];

/** Runs every scheduled task for `context.now`. A failed task does not stop the others. */
export async function runMaintenance(context) {
  const errors = [];
  for (const runTask of TASKS) {
    await runTask(context).catch((error) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${TASKS.length} maintenance tasks failed`);
  }
}

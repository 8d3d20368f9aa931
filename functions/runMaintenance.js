import { removeOrphanedGatherings } from "./account/removeContent.js";
import { resumeAccountDeletions } from "./account/resumeAccountDeletions.js";
import { removeOldCrossingData } from "./crossings/removeCrossingData.js";
import { endGatherings } from "./gatherings/endGatherings.js";
import { runForEach } from "./lib/runForEach.js";
import { syncLiveActivities } from "./liveActivities/syncLiveActivities.js";
import { removeUnreferencedMedia } from "./media/removeUnreferencedMedia.js";
import { completePendingMediaMoves } from "./media/visibility.js";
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
  // Last, since its backlog can exceed the timeout of one run.
  completePendingMediaMoves,
];

/** Runs every scheduled task for `context.now`. A failed task does not stop the others. */
export function runMaintenance(context) {
  return runForEach(TASKS, (runTask) => runTask(context), "maintenance tasks");
}

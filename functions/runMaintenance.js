import { endGatherings } from "./gatherings/endGatherings.js";
import { removeUnreferencedMedia } from "./media/removeUnreferencedMedia.js";

const TASKS = [endGatherings, removeUnreferencedMedia];

/** Runs every scheduled task for `context.now`. A failed task does not stop the others. */
export async function runMaintenance(context) {
  const results = await Promise.allSettled(TASKS.map((runTask) => runTask(context)));
  const errors = results.filter(({ status }) => status === "rejected").map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${TASKS.length} maintenance tasks failed`);
  }
}

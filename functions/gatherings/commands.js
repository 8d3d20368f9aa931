import { DAY_MS, HOUR_MS } from "../domain/durations.js";
import { cancelGatheringSchema, postAnnouncementSchema, writeGatheringSchema } from "../domain/schemas/gatherings.js";
import { createGatheringSeriesSchema } from "../domain/schemas/recurrence.js";
import { cancelGathering } from "./cancelGathering.js";
import { createGathering } from "./createGathering.js";
import { createGatheringSeries } from "./createGatheringSeries.js";
import { postAnnouncement } from "./postAnnouncement.js";
import { updateGathering } from "./updateGathering.js";

const rateLimit = { maxCallCount: 30, windowMs: HOUR_MS };

export const gatheringCommands = {
  createGathering: { handler: createGathering, schema: writeGatheringSchema, rateLimit },
  createGatheringSeries: {
    handler: createGatheringSeries,
    schema: createGatheringSeriesSchema,
    rateLimit: { maxCallCount: 10, windowMs: DAY_MS },
  },
  postAnnouncement: { handler: postAnnouncement, schema: postAnnouncementSchema, rateLimit },
  updateGathering: { handler: updateGathering, schema: writeGatheringSchema, rateLimit },
  cancelGathering: { handler: cancelGathering, schema: cancelGatheringSchema, rateLimit },
};

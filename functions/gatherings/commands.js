import { HOUR_MS } from "../domain/durations.js";
import { cancelGatheringSchema, writeGatheringSchema } from "../domain/gatherings.js";
import { cancelGathering } from "./cancelGathering.js";
import { createGathering } from "./createGathering.js";
import { updateGathering } from "./updateGathering.js";

const rateLimit = { maxCallCount: 30, windowMs: HOUR_MS };

export const gatheringCommands = {
  createGathering: { handler: createGathering, schema: writeGatheringSchema, rateLimit },
  updateGathering: { handler: updateGathering, schema: writeGatheringSchema, rateLimit },
  cancelGathering: { handler: cancelGathering, schema: cancelGatheringSchema, rateLimit },
};

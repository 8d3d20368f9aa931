import * as z from "zod";
import { FREQUENCIES, MAX_DATE_COUNT, MIN_DATE_COUNT } from "../recurrence.js";
import { idSchema } from "./common.js";
import { gatheringSchema } from "./gatherings.js";

// Leaves room for the prefix of the later dates' ids, which must also match idSchema.
const MAX_FIRST_ID_LENGTH = 100;

export const createGatheringSeriesSchema = z.strictObject({
  gatheringId: idSchema.max(MAX_FIRST_ID_LENGTH),
  gathering: gatheringSchema,
  recurrence: z.strictObject({
    frequency: z.enum(FREQUENCIES),
    dateCount: z.int().min(MIN_DATE_COUNT).max(MAX_DATE_COUNT),
  }),
});

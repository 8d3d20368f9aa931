import * as z from "zod";
import { idSchema } from "./common.js";
import { pushTokenSchema } from "./notifications.js";

export const registerLiveActivitySchema = z.strictObject({
  deviceToken: pushTokenSchema,
  startToken: pushTokenSchema.nullable(),
  activity: z.strictObject({ id: idSchema, gatheringId: idSchema, updateToken: pushTokenSchema.nullable() }).nullable(),
});

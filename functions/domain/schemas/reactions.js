import * as z from "zod";
import { REACTIONS } from "../reactions.js";
import { idSchema } from "./common.js";

export const setReactionSchema = z.strictObject({
  type: z.enum(Object.keys(REACTIONS)),
  targetId: idSchema,
  isActive: z.boolean(),
});

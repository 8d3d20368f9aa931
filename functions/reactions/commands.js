import { MINUTE_MS } from "../domain/durations.js";
import { setReactionSchema } from "../domain/schemas/reactions.js";
import { setReaction } from "./setReaction.js";

export const reactionCommands = {
  setReaction: {
    handler: setReaction,
    schema: setReactionSchema,
    rateLimit: { maxCallCount: 120, windowMs: MINUTE_MS },
  },
};

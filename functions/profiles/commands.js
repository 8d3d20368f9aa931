import { HOUR_MS } from "../domain/durations.js";
import { createProfileSchema } from "../domain/profiles.js";
import { createProfile } from "./createProfile.js";

export const profileCommands = {
  createProfile: {
    handler: createProfile,
    schema: createProfileSchema,
    rateLimit: { maxCallCount: 30, windowMs: HOUR_MS },
    allowedAccountStates: ["profile_missing", "active"],
  },
};

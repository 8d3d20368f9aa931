import { HOUR_MS } from "../domain/durations.js";
import { createProfileSchema, updateProfileSchema } from "../domain/schemas/profiles.js";
import { createProfile } from "./createProfile.js";
import { updateProfile } from "./updateProfile.js";

const rateLimit = { maxCallCount: 30, windowMs: HOUR_MS };

export const profileCommands = {
  createProfile: {
    handler: createProfile,
    schema: createProfileSchema,
    rateLimit,
    allowedAccountStates: ["profile_missing", "active"],
  },
  updateProfile: { handler: updateProfile, schema: updateProfileSchema, rateLimit },
};

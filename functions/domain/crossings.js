import * as z from "zod";
import { DAY_MS, MINUTE_MS } from "./durations.js";

export const GEOHASH_LENGTH = 6;
export const PING_INTERVAL_MS = 5 * MINUTE_MS;
export const CROSSING_WINDOW_MS = 15 * MINUTE_MS;
export const CROSSING_RETENTION_MS = 7 * DAY_MS;
export const GROUP_PREVIEW_COUNT = 5;

// A group is the crossings of one user that share an hour and a commune.
const groupKeySchema = z.strictObject({
  crossed_at: z.int().min(0).max(Date.UTC(9999)),
  commune: z.string().min(1).max(100),
});

export const setCrossingsEnabledSchema = z.strictObject({ isEnabled: z.boolean() });

export const sendPingSchema = z.strictObject({
  geohash6: z
    .string()
    .length(GEOHASH_LENGTH)
    .regex(/^[0-9b-hjkmnp-z]+$/),
});

export const listCrossingsSchema = z.strictObject({ cursor: groupKeySchema.nullable() });

export const listGroupMembersSchema = z.strictObject({
  group: groupKeySchema,
  cursor: z
    .string()
    .regex(/^[A-Za-z0-9][\w-]{0,299}$/)
    .nullable(),
});

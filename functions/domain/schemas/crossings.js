import * as z from "zod";
import { GEOHASH_LENGTH } from "../crossings.js";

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

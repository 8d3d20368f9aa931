import * as z from "zod";

// An APNs token becomes a segment of a request path, so the pattern excludes URL delimiters.
export const pushTokenSchema = z.string().regex(/^[\w:-]{16,1024}$/, "invalid_value");

export const registerPushTokenSchema = z.strictObject({ token: pushTokenSchema, platform: z.enum(["ios", "android"]) });

export const unregisterPushTokenSchema = z.strictObject({ token: pushTokenSchema });

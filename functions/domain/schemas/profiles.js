import * as z from "zod";
import { LANGUAGES } from "../languages.js";
import { MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH, MAX_HANDLE_LENGTH, normalizeHandle } from "../profiles.js";
import { buildTextSchema, departmentSchema } from "./common.js";
import { mediaUrlSchema } from "./media.js";

const MIN_HANDLE_LENGTH = 3;

const handleSchema = z
  .string("required")
  .overwrite(normalizeHandle)
  .min(MIN_HANDLE_LENGTH, "handle_too_short")
  .max(MAX_HANDLE_LENGTH, "too_long")
  .regex(/^[a-z0-9][a-z0-9._]*$/, "handle_invalid");

const displayNameSchema = buildTextSchema({ minLength: 1, maxLength: MAX_DISPLAY_NAME_LENGTH });

export const createProfileSchema = z.strictObject({
  display_name: displayNameSchema,
  handle: handleSchema,
  language: z.enum(LANGUAGES),
  hasAcceptedTerms: z.literal(true, "terms_required"),
});

export const profileSchema = z.strictObject({
  display_name: displayNameSchema,
  bio: buildTextSchema({ maxLength: MAX_BIO_LENGTH }),
  home_dept: departmentSchema.nullable(),
  avatar_url: mediaUrlSchema.nullable(),
  banner_url: mediaUrlSchema.nullable(),
});

export const updateProfileSchema = profileSchema.partial().refine((changes) => Object.keys(changes).length > 0);

export const homeDepartmentSchema = z.object({ home_dept: departmentSchema });

// Schemas shared by several features. An issue's `message` is a key of the app's `errors` translations.
import * as z from "zod";
import { findDepartment } from "../areas.js";

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, "invalid_id");

export const departmentSchema = z.string("department_required").refine(findDepartment, "department_required");

export const emptySchema = z.strictObject({});

// Firestore rejects a string with an unpaired surrogate, which a length limit leaves when it cuts an emoji.
function removeLoneSurrogates(text) {
  return Array.from(text)
    .filter((codePoint) => !/^[\ud800-\udfff]$/.test(codePoint))
    .join("");
}

export function buildTextSchema({ minLength = 0, maxLength, tooShortMessage = "required" }) {
  return z
    .string("required")
    .overwrite(removeLoneSurrogates)
    .trim()
    .min(minLength, tooShortMessage)
    .max(maxLength, "too_long");
}

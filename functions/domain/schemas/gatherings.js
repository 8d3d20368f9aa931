import * as z from "zod";
import {
  GATHERING_TYPES,
  MAX_ADDRESS_LENGTH,
  MAX_ANNOUNCEMENT_LENGTH,
  MAX_CANCELLATION_REASON_LENGTH,
  MAX_COMMUNE_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_GATHERING_DURATION_MS,
  MAX_TITLE_LENGTH,
} from "../gatherings.js";
import { normalizePostalCode, POSTAL_CODE_PATTERN } from "../postalCodes.js";
import { buildTextSchema, departmentSchema, idSchema } from "./common.js";
import { mediaUrlSchema } from "./media.js";

const MIN_TITLE_LENGTH = 3;

const instantSchema = z.iso.datetime("date_required");

function getDurationMs({ starts_at, ends_at }) {
  return Date.parse(ends_at) - Date.parse(starts_at);
}

// zod skips an object's refinements while another field is invalid, unless `when` says otherwise.
function hasBothDates({ value }) {
  return Number.isFinite(getDurationMs(value ?? {}));
}

export const gatheringSchema = z
  .strictObject({
    title: buildTextSchema({
      minLength: MIN_TITLE_LENGTH,
      maxLength: MAX_TITLE_LENGTH,
      tooShortMessage: "title_too_short",
    }),
    type: z.enum(GATHERING_TYPES),
    starts_at: instantSchema,
    ends_at: instantSchema,
    postal_code: z.string().overwrite(normalizePostalCode).regex(POSTAL_CODE_PATTERN, "postal_code_invalid"),
    commune: buildTextSchema({ minLength: 1, maxLength: MAX_COMMUNE_LENGTH, tooShortMessage: "commune_required" }),
    dept: departmentSchema,
    address: buildTextSchema({ minLength: 1, maxLength: MAX_ADDRESS_LENGTH, tooShortMessage: "address_required" }),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    cover_url: mediaUrlSchema.nullable(),
    description: buildTextSchema({ maxLength: MAX_DESCRIPTION_LENGTH }),
  })
  .refine((gathering) => getDurationMs(gathering) > 0, {
    path: ["ends_at"],
    message: "end_before_start",
    when: hasBothDates,
  })
  .refine((gathering) => getDurationMs(gathering) <= MAX_GATHERING_DURATION_MS, {
    path: ["ends_at"],
    message: "duration_too_long",
    when: hasBothDates,
  });

export const writeGatheringSchema = z.strictObject({ gatheringId: idSchema, gathering: gatheringSchema });

export const cancelGatheringSchema = z.strictObject({
  gatheringId: idSchema,
  cancellationReason: buildTextSchema({ minLength: 1, maxLength: MAX_CANCELLATION_REASON_LENGTH }),
});

export const postAnnouncementSchema = z.strictObject({
  gatheringId: idSchema,
  announcementId: idSchema,
  text: buildTextSchema({ minLength: 1, maxLength: MAX_ANNOUNCEMENT_LENGTH }),
});

import * as z from "zod";
import { HOUR_MS } from "./durations.js";
import { mediaUrlSchema } from "./media.js";
import { normalizePostalCode, POSTAL_CODE_PATTERN } from "./postalCodes.js";
import { buildTextSchema, departmentSchema, idSchema } from "./schemas.js";

export const GATHERING_TYPES = ["car", "moto", "mixed"];
export const MAX_GATHERING_DURATION_MS = 72 * HOUR_MS;
export const MAX_TITLE_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 120;
export const MAX_COMMUNE_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_CANCELLATION_REASON_LENGTH = 200;
export const MAX_ANNOUNCEMENT_LENGTH = 280;
export const MAX_DAILY_ANNOUNCEMENT_COUNT = 3;
const MIN_TITLE_LENGTH = 3;
const DEFAULT_COVERS_PER_TYPE = 2;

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

/** A new or changed `startsAt` must be in the future; an ongoing gathering may keep its `previousStartsAt`. */
export function isStartAllowed({ startsAt, previousStartsAt, now }) {
  const startMs = Date.parse(startsAt);
  return startMs > now || startMs === Number(previousStartsAt);
}

/** Returns "upcoming", "ongoing", "ended" or "cancelled". The stored `status` can lag behind `ends_at`. */
export function getGatheringPhase({ status, starts_at, ends_at }, now) {
  if (status === "cancelled") {
    return "cancelled";
  }
  if (ends_at <= now) {
    return "ended";
  }
  return starts_at <= now ? "ongoing" : "upcoming";
}

export function isGatheringActive(gathering, now) {
  return ["upcoming", "ongoing"].includes(getGatheringPhase(gathering, now));
}

/** Selects among the default covers of a type, so that the app and the share page show the same one. */
export function getDefaultCoverIndex(gatheringId) {
  return gatheringId.charCodeAt(gatheringId.length - 1) % DEFAULT_COVERS_PER_TYPE;
}

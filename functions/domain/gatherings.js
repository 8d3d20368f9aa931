import { HOUR_MS } from "./durations.js";

export const GATHERING_TYPES = ["car", "moto", "mixed"];
export const MAX_GATHERING_DURATION_MS = 72 * HOUR_MS;
export const MAX_TITLE_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 120;
export const MAX_COMMUNE_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_CANCELLATION_REASON_LENGTH = 200;
export const MAX_ANNOUNCEMENT_LENGTH = 280;
export const MAX_DAILY_ANNOUNCEMENT_COUNT = 3;
const DEFAULT_COVERS_PER_TYPE = 2;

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

import { DAY_MS, MINUTE_MS } from "./durations.js";

export const GEOHASH_LENGTH = 6;
export const PING_INTERVAL_MS = 5 * MINUTE_MS;
export const CROSSING_WINDOW_MS = 15 * MINUTE_MS;
export const CROSSING_RETENTION_MS = 7 * DAY_MS;
export const GROUP_PREVIEW_COUNT = 5;

import { MINUTE_MS, SECOND_MS } from "./durations.js";

const MEGABYTE = 1024 * 1024;
const MAX_MEDIA_BYTES = 50 * MEGABYTE;
const MAX_GIF_BYTES = 5 * MEGABYTE;
export const MAX_MASK_COUNT = 4;
// Encoders pad the last frame, so a "30 s" recording measures slightly more.
const DURATION_TOLERANCE_MS = 500;

export const SIGNED_URL_LIFETIME_MS = 15 * MINUTE_MS;
export const MAX_IMAGE_EDGE_PIXELS = 2000;
export const MAX_GIF_DURATION_MS = 5 * SECOND_MS;
export const MAX_VIDEO_DURATION_MS = 30 * SECOND_MS;
export const MAX_VOICE_NOTE_DURATION_MS = 60 * SECOND_MS;

/** The URL of a private kind is a bare storage key, readable only once the server has signed it. */
export const MEDIA_KINDS = {
  cover: { mediaTypes: ["image"], isPrivate: false },
  avatar: { mediaTypes: ["image", "gif"], isPrivate: false },
  banner: { mediaTypes: ["image"], isPrivate: false },
  vehicle_photo: { mediaTypes: ["image"], isPrivate: false },
  public_story: { mediaTypes: ["image", "video"], isPrivate: false },
  friends_story: { mediaTypes: ["image", "video"], isPrivate: true },
  chat_photo: { mediaTypes: ["image"], isPrivate: true },
  voice_note: { mediaTypes: ["audio"], isPrivate: true },
  certification_proof: { mediaTypes: ["image"], isPrivate: true },
};

// {public|private}/{mediaId}/[{thumbhash}/]{rendition}.{extension}: one string locates every rendition of an
// image and carries its placeholder, so a document stores nothing else about its media.
export const MEDIA_KEY_PATTERN =
  /(?:public|private)\/([A-Za-z0-9][\w-]*)\/(?:([\w-]+)\/)?(?:thumbnail|medium|full)\.\w+(?:\?|$)/;

/** Returns `{ mediaId, thumbhash }`, both undefined when `url` is not a MediaStore URL (a local file, for example). */
export function parseMediaUrl(url) {
  const [, mediaId, base64UrlThumbhash] = url.match(MEDIA_KEY_PATTERN) ?? [];
  return { mediaId, thumbhash: base64UrlThumbhash && convertToBase64(base64UrlThumbhash) };
}

function convertToBase64(base64Url) {
  const paddedLength = Math.ceil(base64Url.length / 4) * 4;
  return base64Url.replaceAll("-", "+").replaceAll("_", "/").padEnd(paddedLength, "=");
}

/** Tells whether `url` is a storage key that the server must sign. */
export function isPrivateMediaUrl(url) {
  return url.startsWith("private/");
}

/** `rendition` is "thumbnail", "medium" or "full". A signed URL names one rendition and is returned unchanged. */
export function getRenditionUrl(url, rendition) {
  return url.replace(/\/full\.webp$/, `/${rendition}.webp`);
}

export function exceedsDuration(durationMs, maxDurationMs) {
  return durationMs > maxDurationMs + DURATION_TOLERANCE_MS;
}

/** Returns the error reason for a file over its size limit, or null. */
export function findSizeViolation({ contentType, byteCount }) {
  if (contentType === "image/gif" && byteCount > MAX_GIF_BYTES) {
    return "gif_too_large";
  }
  return byteCount > MAX_MEDIA_BYTES ? "media_too_large" : null;
}

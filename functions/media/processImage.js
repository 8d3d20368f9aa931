import sharp from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { MAX_GIF_DURATION_MS, MAX_IMAGE_EDGE_PIXELS } from "../domain/media.js";
import { CommandError } from "../lib/CommandError.js";

const MAX_INPUT_PIXELS = 64_000_000;
const THUMBHASH_EDGE_PIXELS = 64;
const MASK_COLOR = "#081923";
// Players show a GIF frame whose delay is at most 10 ms for 100 ms.
const MAX_IGNORED_FRAME_DELAY_MS = 10;
const DEFAULT_FRAME_DELAY_MS = 100;

const RENDITIONS_BY_MEDIA_TYPE = {
  image: [
    { name: "thumbnail", edgePixels: 480, quality: 68 },
    { name: "medium", edgePixels: 1200, quality: 76 },
    { name: "full", edgePixels: MAX_IMAGE_EDGE_PIXELS, quality: 80 },
  ],
  gif: [
    { name: "thumbnail", edgePixels: 160, quality: 68 },
    { name: "medium", edgePixels: 320, quality: 72 },
    { name: "full", edgePixels: 480, quality: 72 },
  ],
};

function computeGifDurationMs(frameDelays = []) {
  return frameDelays.reduce(
    (sum, delay) => sum + (delay <= MAX_IGNORED_FRAME_DELAY_MS ? DEFAULT_FRAME_DELAY_MS : delay),
    0,
  );
}

function resizeWithin(image, edgePixels) {
  return image.clone().resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true });
}

function buildMaskOverlay(masks, { width, height }) {
  const rectangles = masks.map(
    (mask) =>
      `<rect x="${mask.x * width}" y="${mask.y * height}" width="${mask.width * width}" height="${mask.height * height}"/>`,
  );
  return Buffer.from(`<svg width="${width}" height="${height}" fill="${MASK_COLOR}">${rectangles.join("")}</svg>`);
}

// Returns a pipeline over the raw pixels of `image`: later steps share one decode, and no metadata survives.
async function decodePixels(image) {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

async function decodePhoto(buffer, masks) {
  const photo = await decodePixels(resizeWithin(sharp(buffer).rotate(), MAX_IMAGE_EDGE_PIXELS));
  if (masks.length === 0) {
    return photo;
  }
  return decodePixels(photo.composite([{ input: buildMaskOverlay(masks, await photo.metadata()) }]));
}

async function computeThumbhash(image) {
  const { data, info } = await resizeWithin(image, THUMBHASH_EDGE_PIXELS)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString("base64url");
}

async function encodeRenditions(buffer, { mediaType, masks }) {
  const {
    width: inputWidth,
    height: inputHeight,
    pages: frameCount = 1,
    delay,
  } = await sharp(buffer, { limitInputPixels: false }).metadata();
  if (inputWidth * inputHeight * frameCount > MAX_INPUT_PIXELS) {
    throw new CommandError(
      "image_too_large",
      `${frameCount} frames of ${inputWidth}x${inputHeight} exceed MAX_INPUT_PIXELS ${MAX_INPUT_PIXELS}`,
    );
  }
  const durationMs = mediaType === "gif" ? computeGifDurationMs(delay) : null;
  if (durationMs > MAX_GIF_DURATION_MS) {
    throw new CommandError(
      "gif_too_long",
      `durationMs ${durationMs} exceeds MAX_GIF_DURATION_MS ${MAX_GIF_DURATION_MS}`,
    );
  }

  const firstFrame = await decodePhoto(buffer, masks);
  const source = mediaType === "gif" ? sharp(buffer, { animated: true }) : firstFrame;
  const { width, height } = await firstFrame.metadata();
  const thumbhash = await computeThumbhash(firstFrame);
  const files = await Promise.all(
    RENDITIONS_BY_MEDIA_TYPE[mediaType].map(async ({ name, edgePixels, quality }) => ({
      name: `${thumbhash}/${name}.webp`,
      contentType: "image/webp",
      buffer: await resizeWithin(source, edgePixels).webp({ quality, effort: 2 }).toBuffer(),
    })),
  );
  return { mediaType, width, height, durationMs, files };
}

/** Encodes a photo or a GIF as WebP renditions. The full rendition is the last of `files`. */
export async function processImage(buffer, options) {
  try {
    return await encodeRenditions(buffer, options);
  } catch (error) {
    throw error instanceof CommandError
      ? error
      : new CommandError("media_corrupt", `image decoding failed: ${error.message}`);
  }
}

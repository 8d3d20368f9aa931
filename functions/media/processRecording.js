import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from "mediabunny";
import { SECOND_MS } from "../domain/durations.js";
import { exceedsDuration, MAX_VIDEO_DURATION_MS, MAX_VOICE_NOTE_DURATION_MS } from "../domain/media.js";
import { CommandError } from "../lib/CommandError.js";

const DURATION_LIMITS = {
  video: { maxDurationMs: MAX_VIDEO_DURATION_MS, reason: "video_too_long" },
  audio: { maxDurationMs: MAX_VOICE_NOTE_DURATION_MS, reason: "voice_note_too_long" },
};

// Only the packets that are present are measured, so a truncated file is shorter than its header declares.
async function measureDurationMs(input) {
  const durationMs = Math.round((await input.computeDuration()) * SECOND_MS);
  const declaredDurationMs = ((await input.getDurationFromMetadata()) ?? 0) * SECOND_MS;
  if (durationMs === 0 || exceedsDuration(declaredDurationMs, durationMs)) {
    throw new CommandError(
      "media_corrupt",
      `recording ends at durationMs ${durationMs} of declaredDurationMs ${declaredDurationMs}`,
    );
  }
  return durationMs;
}

// Copies the packets into a new container without its tags, which hold the recording location.
async function remuxWithoutTags(input, { mediaType, isWebm }) {
  const format = isWebm ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: "in-memory" });
  const output = new Output({ format, target: new BufferTarget() });
  const conversion = await Conversion.init({ input, output, tags: {}, showWarnings: false });
  // A track of an unknown codec is dropped, which would leave only the sound of a video.
  if (!conversion.utilizedTracks.some(({ type }) => type === mediaType)) {
    throw new CommandError("media_unrecognized", `no track of mediaType ${mediaType} has a supported codec`);
  }
  await conversion.execute();
  return Buffer.from(output.target.buffer);
}

async function remuxRecording(buffer, { mediaType, isWebm }) {
  const input = new Input({ source: new BufferSource(buffer), formats: ALL_FORMATS });
  const durationMs = await measureDurationMs(input);
  const videoTrack = await input.getPrimaryVideoTrack();
  const actualMediaType = videoTrack ? "video" : "audio";
  if (actualMediaType !== mediaType) {
    throw new CommandError("media_unrecognized", `expected mediaType ${mediaType}, found ${actualMediaType}`);
  }
  const { maxDurationMs, reason } = DURATION_LIMITS[mediaType];
  if (exceedsDuration(durationMs, maxDurationMs)) {
    throw new CommandError(reason, `durationMs ${durationMs} exceeds maxDurationMs ${maxDurationMs}`);
  }

  const outputBuffer = await remuxWithoutTags(input, { mediaType, isWebm });
  const extension = isWebm ? "webm" : "mp4";
  return {
    mediaType,
    width: videoTrack?.displayWidth ?? null,
    height: videoTrack?.displayHeight ?? null,
    durationMs,
    files: [{ name: `full.${extension}`, contentType: `${mediaType}/${extension}`, buffer: outputBuffer }],
  };
}

/** Validates a video or an audio recording and strips its metadata without re-encoding it. */
export async function processRecording(buffer, options) {
  try {
    return await remuxRecording(buffer, options);
  } catch (error) {
    throw error instanceof CommandError
      ? error
      : new CommandError("media_corrupt", `demuxing failed: ${error.message}`);
  }
}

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

function openInput(buffer) {
  return new Input({ source: new BufferSource(buffer), formats: ALL_FORMATS });
}

async function measureDurationMs(input) {
  return Math.round((await input.computeDuration()) * SECOND_MS);
}

// Copies the packets into a new container without its tags, which hold the recording location.
async function remuxWithoutTags(input, isWebm) {
  const format = isWebm ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: "in-memory" });
  const output = new Output({ format, target: new BufferTarget() });
  const conversion = await Conversion.init({ input, output, tags: {}, showWarnings: false });
  await conversion.execute();
  return Buffer.from(output.target.buffer);
}

async function remuxRecording(buffer, { mediaType, isWebm }) {
  const input = openInput(buffer);
  const durationMs = await measureDurationMs(input);
  if (durationMs === 0) {
    throw new CommandError("media_corrupt", "recording has durationMs 0");
  }
  const videoTrack = await input.getPrimaryVideoTrack();
  const actualMediaType = videoTrack ? "video" : "audio";
  if (actualMediaType !== mediaType) {
    throw new CommandError("media_unrecognized", `expected mediaType ${mediaType}, found ${actualMediaType}`);
  }
  const { maxDurationMs, reason } = DURATION_LIMITS[mediaType];
  if (exceedsDuration(durationMs, maxDurationMs)) {
    throw new CommandError(reason, `durationMs ${durationMs} exceeds maxDurationMs ${maxDurationMs}`);
  }

  const outputBuffer = await remuxWithoutTags(input, isWebm);
  const outputDurationMs = await measureDurationMs(openInput(outputBuffer));
  if (exceedsDuration(durationMs, outputDurationMs)) {
    throw new CommandError(
      "media_corrupt",
      `recording is truncated at ${outputDurationMs} of durationMs ${durationMs}`,
    );
  }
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

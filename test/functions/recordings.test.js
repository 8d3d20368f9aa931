import { parseMediaUrl } from "../../functions/domain/media";
import { createVideo, createVoiceNote, RECORDING_LOCATION } from "../support/recordings";
import { context, createUsers, readDocument, uploadMedia } from "../support/server";

async function readStoredFile(url) {
  const { keys } = await readDocument(`media/${parseMediaUrl(url).mediaId}`);
  return context.mediaStore.read(keys[0]);
}

beforeEach(() => createUsers("lea"));

test.each([
  ["MP4", "public_story", () => createVideo({ container: "mp4" })],
  ["MOV", "public_story", () => createVideo({ container: "mov" })],
  ["WebM", "public_story", () => createVideo({ container: "webm" })],
  ["M4A", "voice_note", createVoiceNote],
  ["a voice memo in a MOV container", "voice_note", () => createVoiceNote({ container: "mov" })],
])("removes the location from %s", async (formatName, kind, createRecording) => {
  const recording = await createRecording();

  const { url } = await uploadMedia("lea", kind, recording);

  expect(recording.buffer.includes(RECORDING_LOCATION)).toBe(true);
  expect((await readStoredFile(url)).includes(RECORDING_LOCATION)).toBe(false);
});

test("accepts a video of 30.0 s", async () => {
  const result = await uploadMedia("lea", "public_story", await createVideo({ durationMs: 30_000 }));

  expect(result).toMatchObject({ mediaType: "video", durationMs: 30_000, width: 720, height: 1280 });
});

test("accepts a voice note of 60.0 s", async () => {
  const result = await uploadMedia("lea", "voice_note", await createVoiceNote({ durationMs: 60_000 }));

  expect(result).toMatchObject({ mediaType: "audio", durationMs: 60_000 });
});

test("measures a rotated video upright", async () => {
  const result = await uploadMedia("lea", "public_story", await createVideo({ rotation: 90 }));

  expect(result).toMatchObject({ width: 1280, height: 720 });
});

test.each([
  ["a video of 31 s", "public_story", () => createVideo({ durationMs: 31_000 }), "video_too_long"],
  ["a voice note of 61 s", "voice_note", () => createVoiceNote({ durationMs: 61_000 }), "voice_note_too_long"],
  ["audio", "public_story", createVoiceNote, "media_unrecognized"],
  ["a video", "voice_note", createVideo, "media_unrecognized"],
  ["a video", "cover", createVideo, "media_format_unsupported"],
])("refuses %s as %s", async (description, kind, createRecording, reason) => {
  await expect(uploadMedia("lea", kind, await createRecording())).rejects.toMatchObject({ reason });
});

test.each([
  ["header", 500],
  ["packets", 4000],
])("refuses an MP4 truncated within its %s", async (part, byteCount) => {
  const { buffer, contentType } = await createVideo();

  const upload = uploadMedia("lea", "public_story", { buffer: buffer.subarray(0, byteCount), contentType });

  await expect(upload).rejects.toMatchObject({ reason: "media_corrupt" });
});

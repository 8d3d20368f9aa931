// Real containers around placeholder packets: the server never decodes a recording, so no encoder is needed.
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from "mediabunny";

/** The ISO 6709 position in the tags of every generated recording. */
export const RECORDING_LOCATION = "+45.7578+004.8320/";

const PACKET_DURATION_MS = 100;
const PACKET_BYTE_COUNT = 200;
// The start of a VP8 key frame of 720 x 1280 pixels.
const VP8_FRAME_HEADER = [0x10, 0x02, 0x00, 0x9d, 0x01, 0x2a, 0xd0, 0x02, 0x00, 0x05];
const VIDEO_CONFIG = { codec: "vp8", codedWidth: 720, codedHeight: 1280 };
const AUDIO_CONFIG = {
  codec: "mp4a.40.2",
  sampleRate: 44_100,
  numberOfChannels: 1,
  description: new Uint8Array([0x12, 0x08]),
};
const FORMAT_CLASSES = { mp4: Mp4OutputFormat, mov: MovOutputFormat, webm: WebMOutputFormat };

function createOutput(container) {
  const format = new FORMAT_CLASSES[container]({ fastStart: "in-memory" });
  const output = new Output({ format, target: new BufferTarget() });
  output.setMetadataTags({ raw: { "©xyz": RECORDING_LOCATION } });
  return output;
}

async function writePackets(output, source, { decoderConfig, durationMs }) {
  const data = new Uint8Array(PACKET_BYTE_COUNT);
  data.set(VP8_FRAME_HEADER);
  await output.start();
  for (let startMs = 0; startMs < durationMs; startMs += PACKET_DURATION_MS) {
    await source.add(new EncodedPacket(data, "key", startMs / 1000, PACKET_DURATION_MS / 1000), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}

/** Resolves to the `{ buffer, contentType }` of a portrait video. `container` is "mp4", "mov" or "webm". */
export async function createVideo({ durationMs = 3000, container = "mp4", rotation = 0 } = {}) {
  const output = createOutput(container);
  const source = new EncodedVideoPacketSource("vp8");
  output.addVideoTrack(source, { rotation });
  const buffer = await writePackets(output, source, { decoderConfig: VIDEO_CONFIG, durationMs });
  return { buffer, contentType: output.format.mimeType };
}

/** Resolves to the `{ buffer, contentType }` of an AAC recording. `container` is "mp4" or "mov". */
export async function createVoiceNote({ durationMs = 3000, container = "mp4" } = {}) {
  const output = createOutput(container);
  const source = new EncodedAudioPacketSource("aac");
  output.addAudioTrack(source);
  const buffer = await writePackets(output, source, { decoderConfig: AUDIO_CONFIG, durationMs });
  return { buffer, contentType: "audio/mp4" };
}

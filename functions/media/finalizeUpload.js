import { fileTypeFromBuffer } from "file-type";
import { FieldValue } from "firebase-admin/firestore";
import { MEDIA_KINDS } from "../domain/media.js";
import { assertOwner } from "../lib/assertOwner.js";
import { CommandError } from "../lib/CommandError.js";
import { getVisibleDocument } from "../lib/documents.js";
import { assertSizeAllowed } from "./assertSizeAllowed.js";

// The tracks, not the container, tell a video from an audio recording: an iPhone voice memo can be a MOV.
const EXTENSIONS_BY_MEDIA_TYPE = {
  image: ["jpg", "png", "webp"],
  gif: ["gif"],
  video: ["mp4", "m4v", "mov", "webm"],
  audio: ["m4a", "mp4", "mov", "3gp", "webm"],
};

async function processUpload(buffer, { kind, masks }) {
  const fileType = await fileTypeFromBuffer(buffer);
  if (!fileType) {
    throw new CommandError("media_unrecognized", `upload of kind ${kind} has no known file signature`);
  }
  const mediaType = MEDIA_KINDS[kind].mediaTypes.find((type) => EXTENSIONS_BY_MEDIA_TYPE[type].includes(fileType.ext));
  if (!mediaType) {
    throw new CommandError("media_format_unsupported", `kind ${kind} does not accept format ${fileType.ext}`, {
      format: fileType.ext.toUpperCase(),
    });
  }
  assertSizeAllowed({ contentType: fileType.mime, byteCount: buffer.length });

  // The codecs are imported on demand, so that the other functions start without them.
  if (mediaType === "image" || mediaType === "gif") {
    const { processImage } = await import("./processImage.js");
    return processImage(buffer, { mediaType, masks });
  }
  const { processRecording } = await import("./processRecording.js");
  return processRecording(buffer, { mediaType, isWebm: fileType.ext === "webm" });
}

/**
 * Validates an uploaded file, stores its metadata-free renditions and deletes the upload.
 * Returns `{ url, mediaType, width, height, durationMs }`; a measurement that does not apply is null.
 */
export async function finalizeUpload({ db, mediaStore, userId }, { mediaId, masks }) {
  const reference = db.doc(`media/${mediaId}`);
  const media = await getVisibleDocument(reference);
  assertOwner(media, "owner_id", userId);
  if (media.result) {
    return media.result;
  }
  const buffer = await mediaStore.read(media.upload_key);
  if (!buffer) {
    throw new CommandError("upload_failed", `mediaId ${mediaId} has no uploaded file`);
  }

  const { files, ...properties } = await processUpload(buffer, { kind: media.kind, masks }).catch(async (error) => {
    await mediaStore.remove(media.upload_key);
    throw error;
  });
  const { isPrivate } = MEDIA_KINDS[media.kind];
  const keys = files.map(({ name }) => `${isPrivate ? "private" : "public"}/${mediaId}/${name}`);
  const fullKey = keys.at(-1);
  const result = { ...properties, url: isPrivate ? fullKey : mediaStore.getPublicUrl(fullKey) };

  // The keys are recorded first, so that maintenance also finds the files of an interrupted call.
  await reference.update({ keys: FieldValue.arrayUnion(...keys) });
  await Promise.all(files.map((file, index) => mediaStore.write(keys[index], file.buffer, file.contentType)));
  // The upload still has its location tags, so it is removed before `result` makes the media usable.
  await mediaStore.remove(media.upload_key);
  await reference.update({ result });
  return result;
}

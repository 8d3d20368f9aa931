import { assertSizeAllowed } from "./assertSizeAllowed.js";

/** Registers an upload and returns a URL signed for exactly `contentType` and `byteCount`. */
export async function createUpload({ db, mediaStore, userId, now }, { kind, contentType, byteCount }) {
  assertSizeAllowed({ contentType, byteCount });
  const reference = db.collection("media").doc();
  const uploadKey = `uploads/${reference.id}`;

  await reference.create({
    owner_id: userId,
    kind,
    upload_key: uploadKey,
    keys: [],
    result: null,
    reference_paths: [],
    created_at: now,
  });
  return { mediaId: reference.id, uploadUrl: await mediaStore.createUploadUrl(uploadKey, { contentType, byteCount }) };
}

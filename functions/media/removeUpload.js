import { assertOwner } from "../lib/assertOwner.js";
import { parseSnapshot } from "../lib/documents.js";
import { deleteMedia } from "./deleteMedia.js";
import { getMediaReference } from "./references.js";

/** Deletes the caller's media at `url`, unless a document shows it. */
export async function removeUpload(context, { url }) {
  const snapshot = await getMediaReference(context.db, url).get();
  const media = parseSnapshot(snapshot);
  if (!media) {
    return;
  }
  assertOwner(media, "owner_id", context.userId);
  if (media.reference_paths.length === 0) {
    await deleteMedia(context, snapshot);
  }
}

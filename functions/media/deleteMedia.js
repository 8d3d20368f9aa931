import * as logger from "firebase-functions/logger";
import { getMediaReference } from "./references.js";
import { syncMediaVisibility } from "./visibility.js";

/** Deletes the files of a media `snapshot`, then its document. Fails if the document changed since it was read. */
export async function deleteMedia({ mediaStore }, snapshot) {
  // Clearing `result` first makes getOwnMedia refuse the URL, so no document can reference half-deleted media.
  await snapshot.ref.update({ result: null }, { lastUpdateTime: snapshot.updateTime });
  await Promise.all([snapshot.get("upload_key"), ...snapshot.get("keys")].map((key) => mediaStore.remove(key)));
  await snapshot.ref.delete();
}

async function releaseMedia(context, url) {
  try {
    const snapshot = await getMediaReference(context.db, url).get();
    if (snapshot.exists && snapshot.get("reference_paths").length === 0) {
      await deleteMedia(context, snapshot);
    } else {
      await syncMediaVisibility(context, [url]);
    }
  } catch (error) {
    // The caller's change is already committed, and maintenance retries the deletion.
    logger.error(`release of media at url ${url} failed`, error);
  }
}

/**
 * Deletes the media that a committed updateMediaReferences removed, unless another document shows it.
 * Media that only a report keeps is hidden.
 */
export async function deleteRemovedMedia(context, { previousUrls, nextUrls = [] }) {
  const removedUrls = previousUrls.filter((url) => url && !nextUrls.includes(url));
  await Promise.all(removedUrls.map((url) => releaseMedia(context, url)));
}

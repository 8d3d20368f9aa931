// A media document lists the documents that show it in `reference_paths`; maintenance removes it when none is left.
// Null entries in the URL lists below are ignored, so that optional fields can be passed as they are.
import { FieldValue } from "firebase-admin/firestore";
import { parseMediaUrl } from "../domain/media.js";
import { CommandError } from "../lib/CommandError.js";
import { findDocument } from "../lib/documents.js";

export function getMediaReference(db, url) {
  return db.doc(`media/${parseMediaUrl(url).mediaId}`);
}

/** Returns the finalizeUpload result of each URL, or refuses unless the caller uploaded all of them as `kind`. */
export function getOwnMedia({ db, userId }, transaction, { kind, urls }) {
  return Promise.all(
    urls.filter(Boolean).map(async (url) => {
      const media = await findDocument(getMediaReference(db, url), transaction);
      if (media?.owner_id !== userId || media.kind !== kind || media.result?.url !== url || media.is_hidden) {
        throw new CommandError(
          "media_not_found",
          `userId ${userId} has no visible media of kind ${kind} at url ${url}`,
        );
      }
      return media.result;
    }),
  );
}

/** Records that the document at `reference` now shows `nextUrls` instead of `previousUrls`. */
export function updateMediaReferences(db, writer, { reference, previousUrls = [], nextUrls = [] }) {
  const addedUrls = nextUrls.filter((url) => url && !previousUrls.includes(url));
  const removedUrls = previousUrls.filter((url) => url && !nextUrls.includes(url));
  for (const url of addedUrls) {
    writer.update(getMediaReference(db, url), { reference_paths: FieldValue.arrayUnion(reference.path) });
  }
  for (const url of removedUrls) {
    writer.update(getMediaReference(db, url), { reference_paths: FieldValue.arrayRemove(reference.path) });
  }
}

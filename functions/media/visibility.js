// Public media is served only while a visible document shows it. `is_move_pending` marks the media whose files must be
// hidden or restored, so that maintenance completes the moves that a request has left or failed.
import * as logger from "firebase-functions/logger";
import { isPrivateMediaUrl } from "../domain/media.js";
import { findDocuments } from "../lib/documents.js";
import { mapMatches } from "../lib/queries.js";
import { runForEach } from "../lib/runForEach.js";
import { hideMedia, restoreMedia } from "./hiddenMedia.js";
import { getMediaReference } from "./references.js";

// Enough for any one document. A whole account's media would exceed the timeout of the moderator's request.
const MAX_IMMEDIATE_MOVE_COUNT = 12;

// Reports and cases have no `is_hidden`: they keep media without showing it. Only a story has `expires_at`.
async function isMediaShown({ db, now }, snapshot) {
  const references = snapshot.get("reference_paths").map((path) => db.doc(path));
  const documents = references.length > 0 ? await findDocuments(db, references) : [];
  return documents.some((document) => document?.is_hidden === false && (document.expires_at ?? Infinity) > now);
}

/** Resolves to whether the media at `reference` needs a move. */
async function markMoveIfNeeded(context, reference) {
  const snapshot = await reference.get();
  const isServed = !snapshot.get("is_hidden");
  if (!snapshot.get("result") || (await isMediaShown(context, snapshot)) === isServed) {
    return false;
  }
  await reference.update({ is_move_pending: true });
  return true;
}

// Reads everything again after each move, since a document may have been shown or hidden in the meantime.
async function completeMove(context, reference, lastMove = null) {
  const snapshot = await reference.get();
  if (!snapshot.get("result")) {
    return;
  }
  const moveMedia = (await isMediaShown(context, snapshot)) ? restoreMedia : hideMedia;
  if (moveMedia === lastMove) {
    await reference.update({ is_move_pending: false });
  } else {
    await moveMedia(context, snapshot);
    await completeMove(context, reference, moveMedia);
  }
}

/** Hides or restores the public media among `urls`, according to the documents that show it. It is idempotent. */
export async function syncMediaVisibility(context, urls) {
  const publicUrls = [...new Set(urls)].filter((url) => url && !isPrivateMediaUrl(url));
  const references = publicUrls.map((url) => getMediaReference(context.db, url));
  const markResults = await Promise.all(references.map((reference) => markMoveIfNeeded(context, reference)));
  const markedReferences = references.filter((reference, index) => markResults[index]);
  try {
    // One at a time, because a video is held in memory while it is copied.
    for (const reference of markedReferences.slice(0, MAX_IMMEDIATE_MOVE_COUNT)) {
      await completeMove(context, reference);
    }
  } catch (error) {
    logger.error("a media move failed and keeps is_move_pending", error);
  }
}

export async function completePendingMediaMoves(context) {
  const query = context.db.collection("media").where("is_move_pending", "==", true);
  const references = await mapMatches(query, (snapshot) => snapshot.ref);
  await runForEach(references, (reference) => completeMove(context, reference), "media moves");
}

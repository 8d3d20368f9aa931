import { DAY_MS } from "../domain/durations.js";
import { iteratePages } from "../lib/documents.js";
import { deleteMedia } from "./deleteMedia.js";

// A recent upload may belong to a draft that is still open.
const GRACE_PERIOD_MS = DAY_MS;

export async function removeUnreferencedMedia(context) {
  const query = context.db
    .collection("media")
    .where("reference_paths", "==", [])
    .where("created_at", "<=", new Date(context.now - GRACE_PERIOD_MS));
  for await (const snapshots of iteratePages(query)) {
    await Promise.all(snapshots.map((snapshot) => deleteMedia(context, snapshot)));
  }
}

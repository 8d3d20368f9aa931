import { iteratePages, parseSnapshot } from "../lib/documents.js";
import { removePin } from "./mapIndex.js";

export async function endGatherings({ db, now }) {
  const query = db.collection("gatherings").where("status", "==", "published").where("ends_at", "<=", now);
  for await (const snapshots of iteratePages(query)) {
    const batch = db.batch();
    for (const snapshot of snapshots) {
      batch.update(snapshot.ref, { status: "ended" });
      removePin(db, batch, parseSnapshot(snapshot));
    }
    await batch.commit();
  }
}

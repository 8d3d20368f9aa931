import { parseSnapshot } from "../lib/documents.js";
import { writeMatches } from "../lib/queries.js";
import { removePin } from "./mapIndex.js";

export async function endGatherings({ db, now }) {
  const query = db.collection("gatherings").where("status", "==", "published").where("ends_at", "<=", now);
  await writeMatches(query, (batch, snapshot) => {
    // An extension or a cancellation committed since the query fails the batch, which the next run repeats.
    batch.update(snapshot.ref, { status: "ended" }, { lastUpdateTime: snapshot.updateTime });
    removePin(db, batch, parseSnapshot(snapshot));
  });
}

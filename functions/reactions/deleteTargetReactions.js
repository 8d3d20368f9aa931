import { FieldValue } from "firebase-admin/firestore";
import { REACTIONS } from "../domain/reactions.js";
import { iteratePages } from "../lib/documents.js";

/** Deletes every reaction to the document at `targetReference`, with its entry in each user's index. */
export async function deleteTargetReactions(db, targetReference) {
  const reactions = Object.values(REACTIONS).filter(({ collection }) => collection === targetReference.parent.id);
  for (const { subcollection, indexField } of reactions) {
    const indexChange = { [indexField]: FieldValue.arrayRemove(targetReference.id) };
    for await (const snapshots of iteratePages(targetReference.collection(subcollection))) {
      const batch = db.batch();
      for (const snapshot of snapshots) {
        batch.delete(snapshot.ref);
        batch.set(db.doc(`users/${snapshot.id}/indexes/reactions`), indexChange, { merge: true });
      }
      await batch.commit();
    }
  }
}

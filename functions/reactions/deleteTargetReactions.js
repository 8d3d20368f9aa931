import { FieldValue } from "firebase-admin/firestore";
import { REACTIONS } from "../domain/reactions.js";
import { writeMatches } from "../lib/queries.js";

/** Deletes every reaction to the document at `targetReference`, with its entry in each user's index. */
export async function deleteTargetReactions(db, targetReference) {
  const reactions = Object.values(REACTIONS).filter(({ collection }) => collection === targetReference.parent.id);
  for (const { subcollection, indexField } of reactions) {
    const indexChange = { [indexField]: FieldValue.arrayRemove(targetReference.id) };
    await writeMatches(targetReference.collection(subcollection), (batch, snapshot) => {
      batch.delete(snapshot.ref);
      batch.set(db.doc(`users/${snapshot.id}/indexes/reactions`), indexChange, { merge: true });
    });
  }
}

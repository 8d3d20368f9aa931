import { FieldValue } from "firebase-admin/firestore";
import { mapMatches } from "../lib/queries.js";
import { buildInteractionQuery, INTERACTION_SUBCOLLECTIONS, INTERACTIONS } from "./userQueries.js";

function removeInteraction(db, reference) {
  const targetReference = reference.parent.parent;
  const { countField } = INTERACTIONS.find(
    ({ collection, subcollection }) =>
      collection === targetReference.parent.id && subcollection === reference.parent.id,
  );
  return db.runTransaction(async (transaction) => {
    const [interaction, target] = await transaction.getAll(reference, targetReference);
    transaction.delete(reference);
    if (interaction.exists && target.exists) {
      transaction.update(targetReference, { [countField]: FieldValue.increment(-1) });
    }
  });
}

/** Removes the reactions and story views of `userId`, and corrects the counts of their targets. */
export async function removeInteractions({ db }, userId) {
  for (const subcollection of INTERACTION_SUBCOLLECTIONS) {
    await mapMatches(buildInteractionQuery(db, subcollection, userId), ({ ref }) => removeInteraction(db, ref));
  }
}

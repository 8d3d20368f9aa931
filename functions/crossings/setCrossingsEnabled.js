import { deleteMatches } from "../lib/queries.js";
import { clearStoredCells } from "./pingState.js";
import { buildUserPingsQuery } from "./queries.js";

/** Records or withdraws the caller's consent. `last_ping_at` is kept, so that switching does not reset the interval. */
export async function setCrossingsEnabled({ db, userId, now }, { isEnabled }) {
  const consentsReference = db.doc(`users/${userId}/private/consents`);
  if (isEnabled) {
    await consentsReference.update({ crossings_enabled: true, crossings_consented_at: now });
    return;
  }

  const batch = db.batch();
  batch.update(consentsReference, { crossings_enabled: false, crossings_withdrawn_at: now });
  clearStoredCells(db, batch, userId);
  await batch.commit();
  await deleteMatches(buildUserPingsQuery(db, userId));
}

// A user's `main_vehicle` summarises their oldest vehicle, so that a list of people reads no garage.
import { parseSnapshot } from "../lib/documents.js";

export function buildMainVehicle({ id, make, model }) {
  return { id, make, model };
}

/** Returns the `main_vehicle` of the owner of `removedVehicle` once it is gone, or null for an empty garage. */
export async function findNextMainVehicle(db, transaction, removedVehicle) {
  const query = db
    .collection("vehicles")
    .where("is_hidden", "==", false)
    .where("owner_id", "==", removedVehicle.owner_id)
    .orderBy("created_at")
    .limit(2);
  const { docs: snapshots } = await transaction.get(query);
  const snapshot = snapshots.find(({ id }) => id !== removedVehicle.id);
  return snapshot ? buildMainVehicle(parseSnapshot(snapshot)) : null;
}

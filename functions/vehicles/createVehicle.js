import { MAX_VEHICLE_COUNT } from "../domain/vehicles.js";
import { assertAccountActive } from "../lib/accountState.js";
import { CommandError } from "../lib/CommandError.js";
import { findDocuments } from "../lib/documents.js";
import { getOwnMedia, updateMediaReferences } from "../media/references.js";
import { buildMainVehicle } from "./mainVehicle.js";
import { writePlateHash } from "./plateHashes.js";
import { updateVehicle } from "./updateVehicle.js";

export async function createVehicle(context, { vehicleId, vehicle: input, plate }) {
  const { db, userId, now } = context;
  const reference = db.doc(`vehicles/${vehicleId}`);
  const ownerReference = db.doc(`users/${userId}`);

  const isCreated = await db.runTransaction(async (transaction) => {
    const [owner, storedVehicle] = await findDocuments(transaction, [ownerReference, reference]);
    assertAccountActive(owner);
    if (storedVehicle) {
      return false;
    }
    if (owner.vehicle_count >= MAX_VEHICLE_COUNT) {
      throw new CommandError("garage_full", `userId ${userId} has reached MAX_VEHICLE_COUNT ${MAX_VEHICLE_COUNT}`, {
        maxCount: MAX_VEHICLE_COUNT,
      });
    }
    await getOwnMedia(context, transaction, { kind: "vehicle_photo", urls: input.photo_urls });

    transaction.create(reference, {
      ...input,
      owner_id: userId,
      active_listing_id: null,
      like_count: 0,
      is_hidden: false,
      created_at: now,
    });
    transaction.update(ownerReference, {
      vehicle_count: owner.vehicle_count + 1,
      main_vehicle: owner.main_vehicle ?? buildMainVehicle({ id: vehicleId, ...input }),
    });
    updateMediaReferences(db, transaction, { reference, nextUrls: input.photo_urls });
    if (plate) {
      writePlateHash(context, transaction, { vehicleId, plate });
    }
    return true;
  });

  // A double tap, or a retry after a lost response: the owner may have edited the draft in between.
  if (!isCreated) {
    await updateVehicle(context, { vehicleId, vehicle: input, plate });
  }
}

import { FieldValue } from "firebase-admin/firestore";
import { assertOwner } from "../lib/assertOwner.js";
import { findDocument } from "../lib/documents.js";
import { withdrawListingOfVehicle } from "../listings/withdrawListingOfVehicle.js";
import { deleteRemovedMedia } from "../media/deleteMedia.js";
import { updateMediaReferences } from "../media/references.js";
import { deleteTargetReactions } from "../reactions/deleteTargetReactions.js";
import { findNextMainVehicle } from "./mainVehicle.js";
import { getPlateHashReference } from "./plateHashes.js";

export async function deleteVehicle(context, { vehicleId }) {
  const { db, userId } = context;
  const reference = db.doc(`vehicles/${vehicleId}`);

  const previousUrls = await db.runTransaction(async (transaction) => {
    const vehicle = await findDocument(reference, transaction);
    // A retry after a lost response or an interrupted call.
    if (!vehicle) {
      return [];
    }
    assertOwner(vehicle, "owner_id", userId);
    const mainVehicle = await findNextMainVehicle(db, transaction, vehicle);
    const listingPhotoUrls = await withdrawListingOfVehicle(context, transaction, vehicle);

    transaction.delete(reference);
    transaction.delete(getPlateHashReference(context, vehicleId));
    transaction.update(db.doc(`users/${userId}`), {
      // Hiding a vehicle has already taken it out of the count.
      vehicle_count: FieldValue.increment(vehicle.is_hidden ? 0 : -1),
      main_vehicle: mainVehicle,
    });
    updateMediaReferences(db, transaction, { reference, previousUrls: vehicle.photo_urls });
    return [...vehicle.photo_urls, ...listingPhotoUrls];
  });

  await Promise.all([deleteRemovedMedia(context, { previousUrls }), deleteTargetReactions(db, reference)]);
}

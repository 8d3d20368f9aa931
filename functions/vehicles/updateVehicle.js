import { assertOwner } from "../lib/assertOwner.js";
import { findDocument, getVisibleDocument } from "../lib/documents.js";
import { syncListingWithVehicle } from "../listings/syncListingWithVehicle.js";
import { deleteRemovedMedia } from "../media/deleteMedia.js";
import { getOwnMedia, updateMediaReferences } from "../media/references.js";
import { buildMainVehicle } from "./mainVehicle.js";
import { writePlateHash } from "./plateHashes.js";

export async function updateVehicle(context, { vehicleId, vehicle: input, plate }) {
  const { db, userId } = context;
  const reference = db.doc(`vehicles/${vehicleId}`);
  const ownerReference = db.doc(`users/${userId}`);
  const nextUrls = input.photo_urls;

  const previousUrls = await db.runTransaction(async (transaction) => {
    const storedVehicle = await getVisibleDocument(reference, transaction);
    assertOwner(storedVehicle, "owner_id", userId);
    const owner = await findDocument(ownerReference, transaction);
    await getOwnMedia(context, transaction, { kind: "vehicle_photo", urls: nextUrls });
    const vehicle = { ...storedVehicle, ...input };

    syncListingWithVehicle(db, transaction, vehicle);
    transaction.update(reference, input);
    if (owner.main_vehicle?.id === vehicleId) {
      transaction.update(ownerReference, { main_vehicle: buildMainVehicle(vehicle) });
    }
    updateMediaReferences(db, transaction, { reference, previousUrls: storedVehicle.photo_urls, nextUrls });
    if (plate) {
      writePlateHash(context, transaction, { vehicleId, plate });
    }
    return storedVehicle.photo_urls;
  });

  await deleteRemovedMedia(context, { previousUrls, nextUrls });
}

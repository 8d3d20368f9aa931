import { assertAccountActive } from "../lib/accountState.js";
import { assertOwner } from "../lib/assertOwner.js";
import { CommandError } from "../lib/CommandError.js";
import { assertDocumentVisible, findDocuments } from "../lib/documents.js";
import { getOwnMedia, updateMediaReferences } from "../media/references.js";
import { buildListingFields, copyVehicleFields } from "./listingFields.js";
import { updateListing } from "./updateListing.js";

export async function createListing(context, { listingId, vehicleId, listing: input }) {
  const { db, userId, now } = context;
  const reference = db.doc(`listings/${listingId}`);
  const sellerReference = db.doc(`users/${userId}`);
  const vehicleReference = db.doc(`vehicles/${vehicleId}`);

  const isCreated = await db.runTransaction(async (transaction) => {
    // Simultaneous requests contend for the vehicle, so only one of them finds active_listing_id null.
    const [seller, vehicle, storedListing] = await findDocuments(transaction, [
      sellerReference,
      vehicleReference,
      reference,
    ]);
    assertAccountActive(seller);
    assertDocumentVisible(vehicle, vehicleReference.path);
    assertOwner(vehicle, "owner_id", userId);
    if (storedListing) {
      return false;
    }
    if (vehicle.active_listing_id) {
      throw new CommandError(
        "listing_already_active",
        `vehicleId ${vehicleId} already has active_listing_id ${vehicle.active_listing_id}`,
      );
    }
    await getOwnMedia(context, transaction, { kind: "vehicle_photo", urls: input.extra_photo_urls });

    transaction.create(reference, {
      ...buildListingFields(input),
      ...copyVehicleFields(vehicle),
      vehicle_id: vehicleId,
      seller_id: userId,
      status: "active",
      is_hidden: false,
      created_at: now,
    });
    transaction.update(vehicleReference, { active_listing_id: listingId });
    updateMediaReferences(db, transaction, { reference, nextUrls: input.extra_photo_urls });
    return true;
  });

  // A double tap, or a retry after a lost response: the seller may have edited the draft in between.
  if (!isCreated) {
    await updateListing(context, { listingId, listing: input });
  }
}

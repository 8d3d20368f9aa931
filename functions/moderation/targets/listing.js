import { findDocument } from "../../lib/documents.js";
import { copyVehicleFields } from "../../listings/listingFields.js";
import { writeClosedListing } from "../../listings/writeClosedListing.js";

export const listingTarget = {
  ownerField: "seller_id",

  getReference: ({ db }, { targetId }) => db.doc(`listings/${targetId}`),

  selectContent: ({ vehicle, description, price_eur, extra_photo_urls }) => ({
    title: `${vehicle.make} ${vehicle.model}`,
    text: description,
    price_eur,
    image_urls: [vehicle.photo_url, ...extra_photo_urls].filter(Boolean),
  }),

  async syncVisibility({ db }, transaction, listing, { reference }) {
    if (listing.status !== "active") {
      return;
    }
    const vehicleReference = db.doc(`vehicles/${listing.vehicle_id}`);
    if (listing.is_hidden) {
      transaction.update(vehicleReference, { active_listing_id: null });
      return;
    }
    // While the listing was hidden, its vehicle may have been edited, listed again, or deleted and its id reused.
    const vehicle = await findDocument(vehicleReference, transaction);
    if (vehicle?.owner_id === listing.seller_id && !vehicle.active_listing_id) {
      transaction.update(vehicleReference, { active_listing_id: listing.id });
      transaction.update(reference, copyVehicleFields(vehicle));
    } else {
      writeClosedListing(db, transaction, listing, "withdrawn");
    }
  },
};

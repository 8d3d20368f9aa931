import { updateMediaReferences } from "../media/references.js";

/** Sets `status` and drops the photos: a closed listing no longer follows its vehicle, whose photos may be deleted. */
export function writeClosedListing(db, transaction, listing, status) {
  const reference = db.doc(`listings/${listing.id}`);
  transaction.update(reference, { status, extra_photo_urls: [], "vehicle.photo_url": null });
  updateMediaReferences(db, transaction, { reference, previousUrls: listing.extra_photo_urls });
}

import { findDocument } from "../lib/documents.js";
import { writeClosedListing } from "./writeClosedListing.js";

/**
 * Withdraws the active listing of a `vehicle` being deleted, and resolves to the URLs of the photos that it releases.
 * Call it between the reads and the writes of `transaction`.
 */
export async function withdrawListingOfVehicle({ db }, transaction, vehicle) {
  if (!vehicle.active_listing_id) {
    return [];
  }
  const listing = await findDocument(db.doc(`listings/${vehicle.active_listing_id}`), transaction);
  writeClosedListing(db, transaction, listing, "withdrawn");
  return listing.extra_photo_urls;
}

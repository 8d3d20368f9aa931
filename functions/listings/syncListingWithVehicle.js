import { copyVehicleFields } from "./listingFields.js";

/** Copies the edited `vehicle` into its active listing, if it has one. */
export function syncListingWithVehicle(db, transaction, vehicle) {
  if (vehicle.active_listing_id) {
    transaction.update(db.doc(`listings/${vehicle.active_listing_id}`), copyVehicleFields(vehicle));
  }
}

import { findDepartment } from "../domain/areas.js";

/** Returns the fields to store for the seller's `input`. */
export function buildListingFields(input) {
  return { ...input, region: findDepartment(input.dept).region };
}

/** Returns the fields that a listing copies from its vehicle, so that a list of listings reads no vehicle. */
export function copyVehicleFields({ category, make, model, year, photo_urls }) {
  return { category, vehicle: { make, model, year, photo_url: photo_urls[0] ?? null } };
}

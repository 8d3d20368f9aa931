import { updateCachedDocument } from "@core/lib/queryClient";
import { reloadListing } from "@core/listings/service";
import { MAX_VEHICLE_COUNT } from "@pleins-phares/functions/domain/vehicles";

/** Resolves to all the vehicles of `userId`, oldest first: a full garage fits in one page. */
export async function fetchGarage({ database }, userId) {
  const { items } = await database.getPage({
    path: "vehicles",
    filters: [
      ["is_hidden", "==", false],
      ["owner_id", "==", userId],
    ],
    order: [["created_at", "asc"]],
    limit: MAX_VEHICLE_COUNT,
  });
  return items;
}

export function createVehicle(session, { vehicleId, vehicle, plate }) {
  return session.runCommand("createVehicle", { vehicleId, vehicle, plate });
}

/** `listingId` is the vehicle's active listing, which holds a copy of its name and photo, or null. */
export async function updateVehicle(session, { vehicleId, listingId, vehicle, plate }) {
  await session.runCommand("updateVehicle", { vehicleId, vehicle, plate });
  updateCachedDocument(session.queryClient, "vehicles", vehicleId, vehicle);
  if (listingId) {
    reloadListing(session, listingId);
  }
}

export async function deleteVehicle(session, { id: vehicleId, active_listing_id: listingId }) {
  await session.runCommand("deleteVehicle", { vehicleId });
  if (listingId) {
    updateCachedDocument(session.queryClient, "listings", listingId, { status: "withdrawn" });
  }
}

export function lookUpPlate(session, plate) {
  return session.runCommand("lookUpPlate", { plate });
}

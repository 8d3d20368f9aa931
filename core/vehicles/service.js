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

export function updateVehicle(session, { vehicleId, vehicle, plate }) {
  return session.runCommand("updateVehicle", { vehicleId, vehicle, plate });
}

export function deleteVehicle(session, vehicleId) {
  return session.runCommand("deleteVehicle", { vehicleId });
}

export function lookUpPlate(session, plate) {
  return session.runCommand("lookUpPlate", { plate });
}

import { buildVehicleInput } from "./builders";
import { runCommand } from "./server";

export function addVehicle(userId, vehicleId, overrides) {
  return runCommand(userId, "createVehicle", { vehicleId, vehicle: buildVehicleInput(overrides) });
}

export function editVehicle(userId, vehicleId, overrides) {
  return runCommand(userId, "updateVehicle", { vehicleId, vehicle: buildVehicleInput(overrides) });
}

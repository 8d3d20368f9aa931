import * as logger from "firebase-functions/logger";
import { CommandError } from "../lib/CommandError.js";

/**
 * Returns `{ category, make, model, year, power_hp }` for `plate`; a value that the registry lacks is null.
 * `plateLookup.findVehicle(plate)` resolves to that object or to null, and rejects when it is unavailable.
 */
export async function lookUpPlate({ plateLookup }, { plate }) {
  const vehicle = await plateLookup.findVehicle(plate).catch((error) => {
    // `error.message` can quote the request or the response, and with them the plate.
    const message = `plateLookup failed with error name ${error.name} and code ${error.code}`;
    logger.warn(message);
    throw new CommandError("plate_lookup_unavailable", message);
  });
  if (!vehicle) {
    throw new CommandError("plate_not_found", "plateLookup has no vehicle for the requested plate");
  }
  return vehicle;
}

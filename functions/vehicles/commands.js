import { DAY_MS, HOUR_MS } from "../domain/durations.js";
import { deleteVehicleSchema, lookUpPlateSchema, writeVehicleSchema } from "../domain/schemas/vehicles.js";
import { createVehicle } from "./createVehicle.js";
import { deleteVehicle } from "./deleteVehicle.js";
import { lookUpPlate } from "./lookUpPlate.js";
import { updateVehicle } from "./updateVehicle.js";

const rateLimit = { maxCallCount: 60, windowMs: HOUR_MS };

export const vehicleCommands = {
  createVehicle: { handler: createVehicle, schema: writeVehicleSchema, rateLimit },
  updateVehicle: { handler: updateVehicle, schema: writeVehicleSchema, rateLimit },
  deleteVehicle: { handler: deleteVehicle, schema: deleteVehicleSchema, rateLimit },
  lookUpPlate: { handler: lookUpPlate, schema: lookUpPlateSchema, rateLimit: { maxCallCount: 10, windowMs: DAY_MS } },
};

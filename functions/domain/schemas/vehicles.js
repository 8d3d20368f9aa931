import * as z from "zod";
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_MAKE_LENGTH,
  MAX_MODEL_LENGTH,
  MAX_PHOTO_COUNT,
  VEHICLE_CATEGORIES,
} from "../vehicles.js";
import { buildTextSchema, idSchema } from "./common.js";
import { mediaUrlSchema } from "./media.js";
import { plateSchema } from "./plates.js";

const MIN_YEAR = 1885;

// Next year's models go on sale this year.
function isYearAllowed(year) {
  return year >= MIN_YEAR && year <= new Date().getFullYear() + 1;
}

function buildFigureSchema(numberSchema, min, max, message) {
  return numberSchema.min(min, message).max(max, message).nullable();
}

const integerSchema = z.int("integer_required");

export const vehicleSchema = z.strictObject({
  category: z.enum(VEHICLE_CATEGORIES),
  make: buildTextSchema({ minLength: 1, maxLength: MAX_MAKE_LENGTH }),
  model: buildTextSchema({ minLength: 1, maxLength: MAX_MODEL_LENGTH }),
  year: z.int("year_invalid").refine(isYearAllowed, "year_invalid"),
  power_hp: buildFigureSchema(integerSchema, 1, 2500, "power_out_of_range"),
  torque_nm: buildFigureSchema(integerSchema, 1, 3000, "torque_out_of_range"),
  zero_to_100_s: buildFigureSchema(z.number("acceleration_out_of_range"), 1, 90, "acceleration_out_of_range"),
  top_speed_kmh: buildFigureSchema(integerSchema, 10, 550, "top_speed_out_of_range"),
  description: buildTextSchema({ maxLength: MAX_DESCRIPTION_LENGTH }),
  photo_urls: z
    .array(mediaUrlSchema)
    .max(MAX_PHOTO_COUNT)
    .refine((urls) => new Set(urls).size === urls.length, "invalid_value"),
});

export const writeVehicleSchema = z.strictObject({
  vehicleId: idSchema,
  vehicle: vehicleSchema,
  plate: plateSchema.nullish(),
});

export const deleteVehicleSchema = z.strictObject({ vehicleId: idSchema });

export const lookUpPlateSchema = z.strictObject({ plate: plateSchema });

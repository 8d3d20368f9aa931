import { formatNumber } from "@core/i18n/format";
import { parseNumber } from "@pleins-phares/functions/domain/numbers";
import { normalizePlate } from "@pleins-phares/functions/domain/plates";
import { writeVehicleSchema } from "@pleins-phares/functions/domain/schemas/vehicles";
import * as z from "zod";

export const EMPTY_FORM_VALUES = {
  plate: "",
  category: "car",
  make: "",
  model: "",
  year: "",
  power_hp: "",
  torque_nm: "",
  zero_to_100_s: "",
  top_speed_kmh: "",
  description: "",
  photo_urls: [],
};

// Text that is not a number becomes NaN, which the schema reports, instead of clearing the figure.
function parseFigure(text) {
  return text.trim() === "" ? null : (parseNumber(text) ?? NaN);
}

function formatFigure(value) {
  return value === null ? "" : formatNumber(value);
}

function parseFormValues(values) {
  return {
    ...values,
    // The plate only serves the lookup, so an incomplete or FNI plate is dropped instead of blocking the save.
    plate: normalizePlate(values.plate),
    year: parseFigure(values.year),
    power_hp: parseFigure(values.power_hp),
    torque_nm: parseFigure(values.torque_nm),
    zero_to_100_s: parseFigure(values.zero_to_100_s),
    top_speed_kmh: parseFigure(values.top_speed_kmh),
  };
}

const { vehicle: vehicleSchema, plate: plateSchema } = writeVehicleSchema.shape;

export const vehicleFormSchema = z.preprocess(parseFormValues, vehicleSchema.extend({ plate: plateSchema }));

export function convertToFormValues(vehicle) {
  return {
    plate: "",
    category: vehicle.category,
    make: vehicle.make,
    model: vehicle.model,
    year: String(vehicle.year),
    power_hp: formatFigure(vehicle.power_hp),
    torque_nm: formatFigure(vehicle.torque_nm),
    zero_to_100_s: formatFigure(vehicle.zero_to_100_s),
    top_speed_kmh: formatFigure(vehicle.top_speed_kmh),
    description: vehicle.description,
    photo_urls: vehicle.photo_urls,
  };
}

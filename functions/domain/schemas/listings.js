import * as z from "zod";
import { LISTING_CONDITIONS, MAX_EXTRA_PHOTO_COUNT, MAX_LISTING_DESCRIPTION_LENGTH } from "../listings.js";
import { buildTextSchema, departmentSchema, idSchema } from "./common.js";
import { mediaUrlSchema } from "./media.js";

const MAX_PRICE_EUR = 10_000_000;
const MAX_MILEAGE_KM = 2_000_000;

function buildIntegerSchema(min, max, message) {
  return z.int(message).min(min, message).max(max, message);
}

export const listingSchema = z.strictObject({
  price_eur: buildIntegerSchema(1, MAX_PRICE_EUR, "price_invalid"),
  mileage_km: buildIntegerSchema(0, MAX_MILEAGE_KM, "mileage_invalid"),
  condition: z.enum(LISTING_CONDITIONS),
  dept: departmentSchema,
  description: buildTextSchema({ maxLength: MAX_LISTING_DESCRIPTION_LENGTH }),
  extra_photo_urls: z.array(mediaUrlSchema).max(MAX_EXTRA_PHOTO_COUNT),
});

export const updateListingSchema = z.strictObject({ listingId: idSchema, listing: listingSchema });

export const createListingSchema = updateListingSchema.extend({ vehicleId: idSchema });

export const closeListingSchema = z.strictObject({ listingId: idSchema, status: z.enum(["sold", "withdrawn"]) });

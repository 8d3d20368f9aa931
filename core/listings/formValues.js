// The forms hold prices and mileages as the user typed them.
import { parseNumber } from "@pleins-phares/functions/domain/numbers";
import { listingSchema } from "@pleins-phares/functions/domain/schemas/listings";
import * as z from "zod";

const priceTextSchema = z.preprocess(parseNumber, listingSchema.shape.price_eur);
const optionalPriceTextSchema = z.preprocess((text) => text.trim() || null, priceTextSchema.nullable());

export const listingFormSchema = listingSchema.extend({
  price_eur: priceTextSchema,
  mileage_km: z.preprocess(parseNumber, listingSchema.shape.mileage_km),
});

export const priceRangeFormSchema = z
  .object({ minPrice: optionalPriceTextSchema, maxPrice: optionalPriceTextSchema })
  .refine(({ minPrice, maxPrice }) => !minPrice || !maxPrice || minPrice <= maxPrice, {
    path: ["maxPrice"],
    message: "price_range_inverted",
  });

export function buildDefaultValues(profile) {
  return {
    price_eur: "",
    mileage_km: "",
    condition: "good",
    dept: profile.home_dept,
    description: "",
    extra_photo_urls: [],
  };
}

export function convertToFormValues({ price_eur, mileage_km, condition, dept, description, extra_photo_urls }) {
  return {
    price_eur: String(price_eur),
    mileage_km: String(mileage_km),
    condition,
    dept,
    description,
    extra_photo_urls,
  };
}

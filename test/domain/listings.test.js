import { convertToFormValues, listingFormSchema, priceRangeFormSchema } from "@core/listings/formValues";
import { buildListingInput, PHOTO_URL } from "../support/builders";

function parseForm(overrides) {
  return listingFormSchema.safeParse({ ...convertToFormValues(buildListingInput()), ...overrides });
}

test.each([
  ["15 000", 15_000],
  ["15 000 €", 15_000],
  ["15.000", 15_000],
  ["15,000", 15_000],
  ["1", 1],
  ["10 000 000", 10_000_000],
])("reads the price %j as %i", (text, expectedPrice) => {
  expect(parseForm({ price_eur: text }).data.price_eur).toBe(expectedPrice);
});

test.each(["", "0", "-5", "7,8", "10 000 001", "15k"])("rejects the price %j", (text) => {
  expect(parseForm({ price_eur: text }).error.issues).toMatchObject([
    { path: ["price_eur"], message: "price_invalid" },
  ]);
});

test.each([
  ["0", 0],
  ["2 000 000", 2_000_000],
])("reads the mileage %j as %i", (text, expectedMileage) => {
  expect(parseForm({ mileage_km: text }).data.mileage_km).toBe(expectedMileage);
});

test.each([
  ["an empty mileage", { mileage_km: "" }, "mileage_km"],
  ["a mileage over 2,000,000 km", { mileage_km: "2000001" }, "mileage_km"],
  ["a missing département", { dept: null }, "dept"],
  ["an unknown condition", { condition: "mint" }, "condition"],
  ["a description of 3,001 characters", { description: "a".repeat(3001) }, "description"],
  ["11 extra photos", { extra_photo_urls: Array(11).fill(PHOTO_URL) }, "extra_photo_urls"],
])("rejects %s", (description, overrides, expectedField) => {
  expect(parseForm(overrides).error.issues).toMatchObject([{ path: [expectedField] }]);
});

test("an empty bound of the price filter is no bound", () => {
  expect(priceRangeFormSchema.parse({ minPrice: " ", maxPrice: "10 000" })).toEqual({
    minPrice: null,
    maxPrice: 10_000,
  });
});

test("the price filter rejects a maximum below the minimum", () => {
  const result = priceRangeFormSchema.safeParse({ minPrice: "5000", maxPrice: "4000" });

  expect(result.error.issues).toMatchObject([{ path: ["maxPrice"], message: "price_range_inverted" }]);
});

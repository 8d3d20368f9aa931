import { updateDocument } from "./seededData.js";

export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
export const LARGE_ENGLISH_PHONE = { viewport: { width: 430, height: 932 }, locale: "en-GB" };

const LONG_NAME = {
  make: "Mercedes-Benz Sonderfahrzeuge",
  model: "SLR McLaren Stirling Moss Édition Mille Miglia 722 Roadster",
};

export function pressTab(page, name) {
  return page.getByRole("tab", { name, exact: true }).click();
}

/** Gives lea.desmo's Ducati and its listing the longest values and no photo, and puts it first in the deck. */
export async function writeLongContent() {
  await updateDocument("vehicles/seed-vehicle-lea-desmo", {
    ...LONG_NAME,
    category: "car",
    power_hp: 2500,
    torque_nm: 3000,
    zero_to_100_s: 12.75,
    top_speed_kmh: 550,
    like_count: 98_765,
    photo_urls: [],
    created_at: new Date(),
  });
  await updateDocument("listings/seed-listing-lea-desmo", {
    category: "car",
    vehicle: { ...LONG_NAME, photo_url: null },
    price_eur: 10_000_000,
    mileage_km: 2_000_000,
    dept: "04",
  });
}

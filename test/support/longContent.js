import { updateDocument } from "./seededData.js";

export const LONG_TITLE = "Grand rassemblement annuel des anciennes, youngtimers et sportives du lac du Der";

const LONG_GATHERING_FIELDS = {
  title: LONG_TITLE,
  address: "Parking de la base nautique, chemin départemental 57, derrière la salle des fêtes",
  commune: "Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson",
  cover_url: null,
  like_count: 23_456,
  save_count: 12_345,
  attendee_count: 10_234,
};

const LONG_VEHICLE_NAME = {
  make: "Mercedes-Benz Sonderfahrzeuge",
  model: "SLR McLaren Stirling Moss Édition Mille Miglia 722 Roadster",
};

/** Gives a seeded gathering the longest texts, five-digit counts and no photo. */
export function setLongGathering(gatheringId) {
  return updateDocument(`gatherings/${gatheringId}`, LONG_GATHERING_FIELDS);
}

/** Gives lea.desmo's Ducati and its listing the longest values and no photo, and puts it first in the deck. */
export async function setLongVehicle() {
  await updateDocument("vehicles/seed-vehicle-lea-desmo", {
    ...LONG_VEHICLE_NAME,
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
    vehicle: { ...LONG_VEHICLE_NAME, photo_url: null },
    price_eur: 10_000_000,
    mileage_km: 2_000_000,
    dept: "04",
  });
}

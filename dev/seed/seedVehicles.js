import sharp from "sharp";
import { DAY_MS, HOUR_MS } from "../../functions/domain/durations.js";
import { readArtwork } from "./createSeeder.js";
import { GARAGES_BY_HANDLE } from "./garages.js";

const MAIN_HANDLE = "camille.flat";
const HANDLES = Object.keys(GARAGES_BY_HANDLE);
const HANDLES_WITH_CLOSE_UPS = [MAIN_HANDLE, "lea.desmo", "v10.max"];
const HANDLES_LIKED_BY_MAIN_ACCOUNT = ["cc.lyon", "odile.deuche", "antoine.r5", "hugo.racer"];
const CLOSE_UP_REGIONS = [
  { left: 480, top: 220, width: 680, height: 510 },
  { left: 100, top: 220, width: 680, height: 510 },
];

function getVehicleId(handle, vehicleIndex = 0) {
  return `seed-vehicle-${handle.replaceAll(".", "-")}${vehicleIndex === 0 ? "" : `-${vehicleIndex + 1}`}`;
}

async function uploadPhotos(seeder, handle, artwork, regions) {
  const buffer = await readArtwork(artwork);
  const closeUps = await Promise.all(regions.map((region) => sharp(buffer).extract(region).toBuffer()));
  return Promise.all([buffer, ...closeUps].map((photo) => seeder.uploadMedia(handle, "vehicle_photo", photo)));
}

async function seedGarage(seeder, handle, ownerIndex) {
  for (const [vehicleIndex, { artwork, identity, figures, description }] of GARAGES_BY_HANDLE[handle].entries()) {
    const [make, model, year] = identity;
    const [power_hp, torque_nm, zero_to_100_s, top_speed_kmh] = figures;
    const [category] = artwork.split("-");
    const regions = vehicleIndex === 0 && HANDLES_WITH_CLOSE_UPS.includes(handle) ? CLOSE_UP_REGIONS : [];
    const photo_urls = await uploadPhotos(seeder, handle, artwork, regions);
    const vehicle = {
      category,
      make,
      model,
      year,
      power_hp,
      torque_nm,
      zero_to_100_s,
      top_speed_kmh,
      description,
      photo_urls,
    };
    const createdAt = new Date(seeder.now - (10 + ownerIndex) * DAY_MS + vehicleIndex * 50 * HOUR_MS);
    await seeder.runCommand(
      handle,
      "createVehicle",
      { vehicleId: getVehicleId(handle, vehicleIndex), vehicle },
      createdAt,
    );
  }
}

async function seedLikes(seeder, ownerHandle, ownerIndex) {
  const likeCount = HANDLES_WITH_CLOSE_UPS.includes(ownerHandle) ? 7 : ownerIndex % 3;
  const likerHandles = [
    ...HANDLES.slice(ownerIndex + 1, ownerIndex + 1 + likeCount),
    ...(HANDLES_LIKED_BY_MAIN_ACCOUNT.includes(ownerHandle) ? [MAIN_HANDLE] : []),
  ];
  const like = { type: "vehicle_like", targetId: getVehicleId(ownerHandle), isActive: true };
  for (const likerHandle of likerHandles) {
    await seeder.runCommand(likerHandle, "setReaction", like, new Date(seeder.now - DAY_MS));
  }
}

export async function seedVehicles(seeder) {
  await Promise.all(HANDLES.map((handle, index) => seedGarage(seeder, handle, index)));
  await Promise.all(HANDLES.map((handle, index) => seedLikes(seeder, handle, index)));
}

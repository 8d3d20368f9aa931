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

export function getVehicleId(handle, vehicleIndex = 0) {
  return `seed-vehicle-${handle.replaceAll(".", "-")}${vehicleIndex === 0 ? "" : `-${vehicleIndex + 1}`}`;
}

/** Uploads one photo per item of `regions`: that region of `artwork`, or all of it for null. */
export async function uploadPhotos(seeder, { handle, artwork }, regions) {
  const buffer = await readArtwork(artwork);
  const photos = await Promise.all(
    regions.map((region) => (region ? sharp(buffer).extract(region).toBuffer() : buffer)),
  );
  return Promise.all(photos.map((photo) => seeder.uploadMedia(handle, "vehicle_photo", photo)));
}

async function seedGarage(seeder, handle, ownerIndex) {
  for (const [vehicleIndex, { artwork, identity, figures, description }] of GARAGES_BY_HANDLE[handle].entries()) {
    const [make, model, year] = identity;
    const [power_hp, torque_nm, zero_to_100_s, top_speed_kmh] = figures;
    const [category] = artwork.split("-");
    const regions = vehicleIndex === 0 && HANDLES_WITH_CLOSE_UPS.includes(handle) ? CLOSE_UP_REGIONS : [];
    const photo_urls = await uploadPhotos(seeder, { handle, artwork }, [null, ...regions]);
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

async function seedLikes(seeder, ownerHandle, vehicleIndex) {
  const ownerIndex = HANDLES.indexOf(ownerHandle);
  const likeCount = HANDLES_WITH_CLOSE_UPS.includes(ownerHandle) ? 12 - 4 * vehicleIndex : 1 + (ownerIndex % 3);
  const otherHandles = HANDLES.filter((handle) => handle !== ownerHandle && handle !== MAIN_HANDLE);
  const likerHandles = [
    ...otherHandles.slice(Math.floor(ownerIndex / 2)).slice(0, likeCount),
    ...(HANDLES_LIKED_BY_MAIN_ACCOUNT.includes(ownerHandle) ? [MAIN_HANDLE] : []),
  ];
  const like = { type: "vehicle_like", targetId: getVehicleId(ownerHandle, vehicleIndex), isActive: true };
  for (const likerHandle of likerHandles) {
    await seeder.runCommand(likerHandle, "setReaction", like, new Date(seeder.now - DAY_MS));
  }
}

export async function seedVehicles(seeder) {
  await Promise.all(HANDLES.map((handle, index) => seedGarage(seeder, handle, index)));
  await Promise.all(
    HANDLES.flatMap((handle) => GARAGES_BY_HANDLE[handle].map((vehicle, index) => seedLikes(seeder, handle, index))),
  );
}

// An exclusion zone is `{ lat, lng, radiusKm }`. It belongs to the phone, not to an account: consent outlasts
// sign-out, so a zone deleted with the account's storage would let the next sign-in send pings from home.
import { GEOHASH_LENGTH } from "@pleins-phares/functions/domain/crossings";
import { computeDistanceKm } from "@pleins-phares/functions/domain/geometry";
import { encode } from "ngeohash";

const STORAGE_KEY = "exclusion_zone";

export const ZONE_RADII_KM = [1, 2, 5];

export async function readExclusionZone({ secureStorage }) {
  return JSON.parse(await secureStorage.getItem(STORAGE_KEY));
}

/** A null `zone` removes it. */
export function writeExclusionZone({ secureStorage }, zone) {
  return zone ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(zone)) : secureStorage.removeItem(STORAGE_KEY);
}

export function encodeGeohash({ lat, lng }) {
  return encode(lat, lng, GEOHASH_LENGTH);
}

/** The cell of the zone's centre is excluded whole, since it can extend beyond the radius. */
export function isInsideZone(position, zone) {
  return computeDistanceKm(position, zone) <= zone.radiusKm || encodeGeohash(position) === encodeGeohash(zone);
}

import ngeohash from "ngeohash";
import { OUTLINE_EDGES } from "../domain/generated/outline.js";
import { computeDistanceKm, getBoundsCenter } from "../domain/geometry.js";
import { listAllCommunes } from "../domain/postalCodes.js";

// The simplified outline omits small islands and cuts through some coastal towns.
const TOWN_RADIUS_KM = 1;

let communes;

// A ray from a point inside the outline crosses an odd number of its edges.
function isInsideOutline({ lat, lng }) {
  const crossedEdges = OUTLINE_EDGES.filter(([startLng, startLat, endLng, endLat]) => {
    const spansLatitude = Math.min(startLat, endLat) <= lat && lat < Math.max(startLat, endLat);
    return spansLatitude && lng < startLng + ((lat - startLat) / (endLat - startLat)) * (endLng - startLng);
  });
  return crossedEdges.length % 2 === 1;
}

function listCorners([west, south, east, north]) {
  return [south, north].flatMap((lat) => [west, east].map((lng) => ({ lat, lng })));
}

function findNearestCommune(point) {
  communes ??= listAllCommunes();
  let nearest = { distanceKm: Infinity };
  for (const commune of communes) {
    const distanceKm = computeDistanceKm(point, commune);
    if (distanceKm < nearest.distanceKm) {
      nearest = { commune, distanceKm };
    }
  }
  return nearest;
}

/** Returns the commune whose centre is nearest to the cell `geohash6`, or null when the cell is outside France. */
export function findCellCommune(geohash6) {
  const [south, west, north, east] = ngeohash.decode_bbox(geohash6);
  const bounds = [west, south, east, north];
  const { commune, distanceKm } = findNearestCommune(getBoundsCenter(bounds));
  return distanceKm <= TOWN_RADIUS_KM || listCorners(bounds).some(isInsideOutline) ? commune : null;
}

// A point is `{ lat, lng }` and bounds are [west, south, east, north], in degrees.

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance between two points (haversine formula). */
export function computeDistanceKm(origin, destination) {
  const latitudeDelta = (destination.lat - origin.lat) * RADIANS_PER_DEGREE;
  const longitudeDelta = (destination.lng - origin.lng) * RADIANS_PER_DEGREE;
  const cosineProduct = Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  const haversine = Math.sin(latitudeDelta / 2) ** 2 + cosineProduct * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

export function getBoundsCenter([west, south, east, north]) {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function containsPoint([west, south, east, north], { lat, lng }) {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

// A viewport is what react-native-maps calls a region: `{ latitude, longitude, latitudeDelta, longitudeDelta }`.

const MIN_SPAN_DEGREES = 0.004;
// Five decimals locate a point to about one metre.
const COORDINATE_DECIMAL_COUNT = 5;

export function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function convertToPoint({ latitude, longitude }) {
  return {
    lat: Number(latitude.toFixed(COORDINATE_DECIMAL_COUNT)),
    lng: Number(longitude.toFixed(COORDINATE_DECIMAL_COUNT)),
  };
}

export function buildViewportAround(point, spanDegrees) {
  return { ...convertToCoordinate(point), latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

/** Returns the viewport that shows `bounds`, enlarged by `scale`. */
export function buildViewport([west, south, east, north], scale = 1) {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max((north - south) * scale, MIN_SPAN_DEGREES),
    longitudeDelta: Math.max((east - west) * scale, MIN_SPAN_DEGREES),
  };
}

/** Returns the bounds of `viewport`, enlarged by `scale`. */
export function getViewportBounds({ latitude, longitude, latitudeDelta, longitudeDelta }, scale = 1) {
  const halfWidth = (longitudeDelta * scale) / 2;
  const halfHeight = (latitudeDelta * scale) / 2;
  return [longitude - halfWidth, latitude - halfHeight, longitude + halfWidth, latitude + halfHeight];
}

export function computeBounds(points) {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  return [Math.min(...longitudes), Math.min(...latitudes), Math.max(...longitudes), Math.max(...latitudes)];
}

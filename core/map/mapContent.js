// The clustering library rebuilds its index from all of its markers, in time proportional to their number.
// These functions keep that number small, and keep it unchanged across most pans.
import { buildViewport, computeBounds, getViewportBounds } from "@core/location/viewport";
import { findDepartment } from "@pleins-phares/functions/domain/areas";
import { computeDistanceKm, containsPoint } from "@pleins-phares/functions/domain/geometry";

export const MAX_CLUSTERED_PIN_COUNT = 300;
const LOADED_AREA_SCALE = 2;
const MIN_DEPARTMENT_SUMMARY_SPAN_DEGREES = 1.2;
const MIN_REGION_SUMMARY_SPAN_DEGREES = 12;
const MAX_COLOCATED_DISTANCE_KM = 0.03;
const CLUSTER_MARGIN_SCALE = 1.6;
const MIN_CLUSTER_ZOOM_FACTOR = 3;
// On the smallest phones, the preview card starts this far below the centre, as a share of the height.
const PREVIEW_OFFSET_RATIO = 0.05;

/** Returns the bounds whose pins are put on the map for `viewport`: a margin around it absorbs short pans. */
export function getLoadedBounds(viewport) {
  return getViewportBounds(viewport, LOADED_AREA_SCALE);
}

export function containsViewport(bounds, viewport) {
  const [west, south, east, north] = getViewportBounds(viewport);
  return containsPoint(bounds, { lat: south, lng: west }) && containsPoint(bounds, { lat: north, lng: east });
}

function groupPins(pins, getKey) {
  const groups = new Map();
  for (const pin of pins) {
    const key = getKey(pin);
    if (!groups.has(key)) {
      groups.set(key, { key, pins: [] });
    }
    groups.get(key).pins.push(pin);
  }
  return [...groups.values()];
}

/** Returns `{ pins, groups }`: the pins to cluster or, when there are too many, one group per region or département. */
export function selectMapContent(allPins, loadedBounds) {
  if (allPins.length <= MAX_CLUSTERED_PIN_COUNT) {
    return { pins: allPins, groups: [] };
  }
  const pins = allPins.filter((pin) => containsPoint(loadedBounds, pin));
  const [west, , east] = loadedBounds;
  if (pins.length <= MAX_CLUSTERED_PIN_COUNT || east - west < MIN_DEPARTMENT_SUMMARY_SPAN_DEGREES) {
    return { pins, groups: [] };
  }
  const isCountryScale = east - west >= MIN_REGION_SUMMARY_SPAN_DEGREES;
  return {
    pins: [],
    groups: groupPins(pins, ({ dept }) => (isCountryScale ? `region-${findDepartment(dept).region}` : `dept-${dept}`)),
  };
}

/** Returns the pins that no zoom level separates from `origin`, by start date. */
export function findColocatedPins(pins, origin) {
  return pins
    .filter((pin) => computeDistanceKm(pin, origin) <= MAX_COLOCATED_DISTANCE_KM)
    .sort((first, second) => first.starts_at - second.starts_at);
}

export function isCoveredByPreview(pin, { latitude, latitudeDelta }) {
  return pin.lat < latitude - latitudeDelta * PREVIEW_OFFSET_RATIO;
}

/** Returns the viewport after a press on a cluster of `pins`. Fitting a wide cluster would not zoom enough to split it. */
export function buildClusterViewport(pins, currentViewport) {
  const viewport = buildViewport(computeBounds(pins), CLUSTER_MARGIN_SCALE);
  return {
    ...viewport,
    latitudeDelta: Math.min(viewport.latitudeDelta, currentViewport.latitudeDelta / MIN_CLUSTER_ZOOM_FACTOR),
    longitudeDelta: Math.min(viewport.longitudeDelta, currentViewport.longitudeDelta / MIN_CLUSTER_ZOOM_FACTOR),
  };
}

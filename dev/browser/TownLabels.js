import { convertToCoordinate, getViewportBounds } from "@core/location/viewport";
import { DEPARTMENTS } from "@pleins-phares/functions/domain/areas";
import { containsPoint } from "@pleins-phares/functions/domain/geometry";
import { findCommunes } from "@pleins-phares/functions/domain/postalCodes";
import { colors, fonts } from "@themes";
import { convertToPixel, getCameraRegion, getZoomLevel } from "./mapProjection";

const MIN_ZOOM_LEVEL = 6;
const MIN_VILLAGE_ZOOM_LEVEL = 9;
const LABEL_SPACING_PIXELS = { horizontal: 130, vertical: 44 };

const townsByPrefix = new Map();

// The table has no population. The rounder a postal code, the larger its town: 42000, 42300, 42110.
function listTowns(dept) {
  const prefix = dept.slice(0, 2).replace(/2[AB]/, "20");
  if (!townsByPrefix.has(prefix)) {
    const suffixes = Array.from({ length: 1000 }, (value, index) => String(index).padStart(3, "0"));
    const towns = suffixes.flatMap((suffix) => {
      const [town] = findCommunes(prefix + suffix);
      return town ? { ...town, zeroCount: suffix.match(/0*$/)[0].length } : [];
    });
    townsByPrefix.set(prefix, towns);
  }
  return townsByPrefix.get(prefix);
}

function listVisibleTowns(camera, size) {
  const viewportBounds = getViewportBounds(getCameraRegion(camera, size));
  const [west, south, east, north] = viewportBounds;
  const minZeroCount = getZoomLevel(camera) < MIN_VILLAGE_ZOOM_LEVEL ? 2 : 0;
  return DEPARTMENTS.filter(
    ({ bounds }) => bounds[0] < east && bounds[1] < north && bounds[2] > west && bounds[3] > south,
  )
    .flatMap(({ code }) => listTowns(code))
    .filter((town) => town.zeroCount >= minZeroCount && containsPoint(viewportBounds, town))
    .sort((first, second) => second.zeroCount - first.zeroCount);
}

function isTooClose(first, second) {
  return (
    Math.abs(first.left - second.left) < LABEL_SPACING_PIXELS.horizontal &&
    Math.abs(first.top - second.top) < LABEL_SPACING_PIXELS.vertical
  );
}

function selectLabels(camera, size) {
  const labels = [];
  for (const town of listVisibleTowns(camera, size)) {
    const pixel = convertToPixel(convertToCoordinate(town), camera, size);
    if (!labels.some((label) => isTooClose(label.pixel, pixel))) {
      labels.push({ town, pixel });
    }
  }
  return labels;
}

/** The names of the main towns in view. As on a native map, they are not text of the page. */
export function TownLabels({ camera, size }) {
  const labels = getZoomLevel(camera) < MIN_ZOOM_LEVEL ? [] : selectLabels(camera, size);
  return labels.map(({ town, pixel }) => (
    <span
      key={`${town.dept} ${town.name}`}
      aria-hidden
      className="map-label"
      data-name={town.name}
      style={{ ...pixel, color: colors.textSecondary, fontFamily: fonts.medium }}
    />
  ));
}

import { convertToCoordinate, getViewportBounds } from "@core/location/viewport";
import { containsPoint } from "@pleins-phares/functions/domain/geometry";
import { listAllCommunes } from "@pleins-phares/functions/domain/postalCodes";
import { colors, fonts } from "@themes";
import { convertToPixel, getCameraRegion, getZoomLevel } from "./mapProjection";

const MIN_ZOOM_LEVEL = 6;
// Each zoom level shows a quarter of the area, so it has room for four times as many towns per département.
const RANK_FACTOR_PER_ZOOM_LEVEL = 4;
const LABEL_SPACING_PIXELS = { horizontal: 150, vertical: 64 };

let rankedTowns;

// The table lists each département's communes by population. Sorting by that rank puts every main town first.
function rankTowns() {
  const countsByDept = {};
  const towns = listAllCommunes().map((town) => {
    countsByDept[town.dept] = (countsByDept[town.dept] ?? 0) + 1;
    return { ...town, rank: countsByDept[town.dept] };
  });
  return towns.sort((first, second) => first.rank - second.rank);
}

function isTooClose(first, second) {
  return (
    Math.abs(first.left - second.left) < LABEL_SPACING_PIXELS.horizontal &&
    Math.abs(first.top - second.top) < LABEL_SPACING_PIXELS.vertical
  );
}

function selectLabels(camera, size) {
  rankedTowns ??= rankTowns();
  const bounds = getViewportBounds(getCameraRegion(camera, size));
  const maxRank = RANK_FACTOR_PER_ZOOM_LEVEL ** (getZoomLevel(camera) - MIN_ZOOM_LEVEL + 1);
  const labels = [];
  for (const town of rankedTowns.filter((candidate) => candidate.rank <= maxRank && containsPoint(bounds, candidate))) {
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

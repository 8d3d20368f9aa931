// An area is `{ dept }`, `{ region }` or ALL_FRANCE.
import { i18n } from "@core/i18n";
import { findDepartment, findRegion, METROPOLITAN_BOUNDS } from "@pleins-phares/functions/domain/areas";

export const ALL_FRANCE = {};

function findArea({ dept, region }) {
  return findDepartment(dept) ?? findRegion(region);
}

export function isAllFrance(area) {
  return !findArea(area);
}

export function getAreaName(area) {
  return findArea(area)?.name ?? i18n.t("areas.allFrance");
}

export function getAreaBounds(area) {
  return findArea(area)?.bounds ?? METROPOLITAN_BOUNDS;
}

export function getHomeArea(profile) {
  return profile.home_dept ? { dept: profile.home_dept } : ALL_FRANCE;
}

/** "Rhône (69)" */
export function formatDepartment(dept) {
  return `${findDepartment(dept).name} (${dept})`;
}

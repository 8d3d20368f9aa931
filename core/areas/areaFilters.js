import { findDepartment } from "@pleins-phares/functions/domain/areas";

/** Returns the query filters that keep the documents of `area`, which have `dept` and `region` fields. */
export function buildAreaFilters(area) {
  return Object.entries(area).map(([field, code]) => [field, "==", code]);
}

export function isDepartmentInArea(dept, area) {
  if (area.region) {
    return findDepartment(dept).region === area.region;
  }
  return !area.dept || area.dept === dept;
}

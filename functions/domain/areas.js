import { DEPARTMENTS, REGIONS } from "./generated/areas.js";

export { DEPARTMENTS, REGIONS };

export const METROPOLITAN_BOUNDS = [-5.2, 41.3, 9.6, 51.1];
export const METROPOLITAN_TIME_ZONE = "Europe/Paris";

const OVERSEAS_TIME_ZONES = {
  971: "America/Guadeloupe",
  972: "America/Martinique",
  973: "America/Cayenne",
  974: "Indian/Reunion",
  976: "Indian/Mayotte",
};

export const TIME_ZONES = [METROPOLITAN_TIME_ZONE, ...Object.values(OVERSEAS_TIME_ZONES)];

const departmentsByCode = new Map(DEPARTMENTS.map((department) => [department.code, department]));

export function findDepartment(code) {
  return departmentsByCode.get(code);
}

export function findRegion(code) {
  return REGIONS.find((region) => region.code === code);
}

export function getTimeZone(dept) {
  return OVERSEAS_TIME_ZONES[dept] ?? METROPOLITAN_TIME_ZONE;
}

import { encodeGeohash, isInsideZone } from "@core/crossings/exclusionZone";
import { findCellCommune } from "../../functions/crossings/findCellCommune";

test.each([
  ["Lyon 2e", 45.7578, 4.832],
  ["Strasbourg", 48.583, 7.745],
  ["Nice", 43.694, 7.257],
  ["Île-de-Sein", 48.038, -4.851],
  ["Saint-Denis", -20.882, 55.45],
  ["Saül", 4, -53],
])("the cell of %s resolves to that commune", (name, lat, lng) => {
  expect(findCellCommune(encodeGeohash({ lat, lng }))).toMatchObject({ name });
});

test.each([
  ["Geneva", 46.204, 6.143],
  ["Kehl", 48.573, 7.825],
  ["Jersey", 49.19, -2.11],
  ["the Gulf of Lion", 43, 5],
])("the cell of %s is outside France", (name, lat, lng) => {
  expect(findCellCommune(encodeGeohash({ lat, lng }))).toBeNull();
});

test.each([
  ["0.99 km away in another cell", { lat: 45.7618, lng: 4.8232 }, true],
  ["1.1 km away in another cell", { lat: 45.7628, lng: 4.8232 }, false],
  ["beyond the radius in the cell of its centre", { lat: 45.75803, lng: 4.83396 }, true],
])("isInsideZone with a 1 km radius classifies a position %s", (description, position, expected) => {
  expect(isInsideZone(position, { lat: 45.7529, lng: 4.82301, radiusKm: 1 })).toBe(expected);
});

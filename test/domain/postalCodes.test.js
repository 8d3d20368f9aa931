import { DEPARTMENTS } from "../../functions/domain/areas";
import { findCommunes } from "../../functions/domain/postalCodes";
import { matchesSearch } from "../../functions/domain/search";

test.each(["69003", "69 003", " 69003\u00a0"])("resolves postal code %j to Lyon 3e", (postalCode) => {
  expect(findCommunes(postalCode)).toEqual([{ name: "Lyon 3e", dept: "69", lat: 45.761, lng: 4.852 }]);
});

test.each([
  ["20000", "2A"],
  ["20200", "2B"],
  ["97410", "974"],
  ["01000", "01"],
  ["94390", "91"],
])("takes the département of %s from its commune: %s", (postalCode, expectedDept) => {
  expect(findCommunes(postalCode)[0].dept).toBe(expectedDept);
});

test("returns every commune of a shared postal code", () => {
  expect(findCommunes("51300")).toHaveLength(46);
});

test("lists the most populous commune first", () => {
  expect(findCommunes("51300")[0].name).toBe("Vitry-le-François");
});

test("returns communes of both départements for a postal code on a border", () => {
  expect(new Set(findCommunes("33220").map(({ dept }) => dept))).toEqual(new Set(["33", "24"]));
});

test.each(["69399", "98000", "97133", "6900", "", "__proto__"])("finds no commune for %j", (postalCode) => {
  expect(findCommunes(postalCode)).toEqual([]);
});

test.each([
  ["herault", "Hérault"],
  ["cote d'or", "Côte-d'Or"],
  ["COTE D’OR", "Côte-d'Or"],
  ["cote dor", "Côte-d'Or"],
  ["seine st denis", "Seine-Saint-Denis"],
])("search text %j matches only %s", (searchText, expectedName) => {
  expect(DEPARTMENTS.filter(({ name }) => matchesSearch(name, searchText))).toMatchObject([{ name: expectedName }]);
});

import { NO_FILTERS } from "@core/listings/filters";
import { fetchListings } from "@core/listings/service";
import { buildListing } from "../support/builders";
import { createServiceSession } from "../support/rules";
import { writeDocuments } from "../support/server";

async function fetchIds(filters, cursor) {
  const { items } = await fetchListings(createServiceSession("max"), {
    filters: { ...NO_FILTERS, ...filters },
    cursor,
  });
  return items.map(({ id }) => id);
}

beforeEach(() =>
  writeDocuments({
    "listings/annecy": buildListing({ created_at: new Date(3000), price_eur: 60_000, dept: "74", category: "car" }),
    "listings/lyon": buildListing({ created_at: new Date(2000), price_eur: 9400 }),
    "listings/bordeaux": buildListing({ created_at: new Date(1000), price_eur: 4000, dept: "33", region: "75" }),
    "listings/sold": buildListing({ status: "sold" }),
    "listings/hidden": buildListing({ is_hidden: true }),
  }),
);

test.each([
  [{}, ["annecy", "lyon", "bordeaux"]],
  [{ category: "moto" }, ["lyon", "bordeaux"]],
  [{ area: { dept: "69" } }, ["lyon"]],
  [{ area: { dept: "69" }, category: "car" }, []],
  [{ area: { region: "84" } }, ["annecy", "lyon"]],
  [{ area: { region: "84" }, category: "car" }, ["annecy"]],
  [{ maxPrice: 9400 }, ["bordeaux", "lyon"]],
  [{ minPrice: 9400, category: "moto" }, ["lyon"]],
  [{ minPrice: 5000, maxPrice: 10_000, area: { dept: "69" } }, ["lyon"]],
  [{ maxPrice: 5000, area: { dept: "33" }, category: "moto" }, ["bordeaux"]],
  [{ minPrice: 5000, area: { region: "84" } }, ["lyon", "annecy"]],
  [{ minPrice: 5000, area: { region: "84" }, category: "car" }, ["annecy"]],
])("filters %j list %j", async (filters, expectedIds) => {
  expect(await fetchIds(filters)).toEqual(expectedIds);
});

test("a list by price continues after its cursor", async () => {
  expect(await fetchIds({ minPrice: 1 }, { id: "lyon", price_eur: 9400 })).toEqual(["annecy"]);
});

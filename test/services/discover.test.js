import { buildUser, buildVehicle } from "../support/builders";
import { addProgressStore, fetchDeckIds, passVehicles } from "../support/discover";
import { createServiceSession } from "../support/rules";
import { writeDocuments } from "../support/server";

function createSession() {
  return addProgressStore(createServiceSession("max"));
}

beforeEach(() =>
  writeDocuments({
    "users/lea": buildUser(),
    "users/max": buildUser(),
    "vehicles/alpine": buildVehicle({ created_at: new Date(3000), category: "car" }),
    "vehicles/ducati-2": buildVehicle({ created_at: new Date(2000) }),
    "vehicles/ducati": buildVehicle({ created_at: new Date(2000) }),
    "vehicles/Yamaha": buildVehicle({ created_at: new Date(2000) }),
    "vehicles/hidden": buildVehicle({ created_at: new Date(1000), is_hidden: true }),
  }),
);

test.each([
  [null, ["alpine", "ducati-2", "ducati", "Yamaha"]],
  ["car", ["alpine"]],
  ["moto", ["ducati-2", "ducati", "Yamaha"]],
])("the deck of category %j is %j", async (category, expectedIds) => {
  expect(await fetchDeckIds(createSession(), { category })).toEqual(expectedIds);
});

test("another phone resumes between vehicles that share a timestamp", async () => {
  await passVehicles(createSession(), 2);

  expect(await fetchDeckIds(createSession())).toEqual(["ducati", "Yamaha"]);
});

test("the vehicles of a hidden owner are left out", async () => {
  await writeDocuments({ "users/lea": { is_hidden: true } });

  expect(await fetchDeckIds(createSession())).toEqual([]);
});

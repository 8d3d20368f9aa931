import { fetchGarage } from "@core/vehicles/service";
import { buildVehicle } from "../support/builders";
import { createServiceSession } from "../support/rules";
import { writeDocuments } from "../support/server";

test("fetchGarage lists the visible vehicles of one user, oldest first", async () => {
  await writeDocuments({
    "vehicles/newer": buildVehicle({ created_at: new Date("2027-04-02") }),
    "vehicles/older": buildVehicle({ created_at: new Date("2027-04-01") }),
    "vehicles/hidden": buildVehicle({ is_hidden: true }),
    "vehicles/audi": buildVehicle({ owner_id: "max" }),
  });

  const vehicles = await fetchGarage(createServiceSession("max"), "lea");

  expect(vehicles.map(({ id }) => id)).toEqual(["older", "newer"]);
});

import { moveMask, resizeMask } from "@core/media/masks";
import { suggestMakes } from "@core/vehicles/makes";
import { vehicleSchema } from "../../functions/domain/schemas/vehicles";
import { buildVehicleInput, PHOTO_URL } from "../support/builders";

describe("vehicleSchema", () => {
  test.each([
    ["make", " ", "required"],
    ["year", 1884, "year_invalid"],
    ["year", 2999, "year_invalid"],
    ["power_hp", 2501, "power_out_of_range"],
    ["power_hp", 7.5, "integer_required"],
    ["torque_nm", 0, "torque_out_of_range"],
    ["zero_to_100_s", 0.9, "acceleration_out_of_range"],
    ["top_speed_kmh", 551, "top_speed_out_of_range"],
  ])("rejects %s %j", (field, value, message) => {
    const result = vehicleSchema.safeParse(buildVehicleInput({ [field]: value }));

    expect(result.error.issues).toMatchObject([{ path: [field], message }]);
  });

  test("rejects 11 photos", () => {
    const photoUrls = Array.from({ length: 11 }, (value, index) => PHOTO_URL.replace("photo1", `photo${index}`));

    const result = vehicleSchema.safeParse(buildVehicleInput({ photo_urls: photoUrls }));

    expect(result.error.issues).toMatchObject([{ path: ["photo_urls"], code: "too_big" }]);
  });
});

test.each([
  ["car", "citroen", ["Citroën"]],
  ["car", "romeo", ["Alfa Romeo"]],
  ["moto", "du", ["Ducati"]],
  ["car", "du", []],
  ["moto", "Ducati", []],
])("suggests for a %s typed as %j the makes %j", (category, text, expectedMakes) => {
  expect(suggestMakes(category, text)).toEqual(expectedMakes);
});

describe("a mask", () => {
  const mask = { x: 0.5, y: 0.5, width: 0.25, height: 0.25 };

  test("cannot move out of the photo", () => {
    expect(moveMask(mask, { x: 1, y: -1 })).toEqual({ x: 0.75, y: 0, width: 0.25, height: 0.25 });
  });

  test("cannot grow out of the photo", () => {
    expect(resizeMask(mask, { x: 1, y: 1 })).toEqual({ x: 0.5, y: 0.5, width: 0.5, height: 0.5 });
  });

  test("keeps a minimum size", () => {
    expect(resizeMask(mask, { x: -1, y: -1 })).toEqual({ x: 0.5, y: 0.5, width: 0.03, height: 0.03 });
  });
});

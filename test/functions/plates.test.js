import * as logger from "firebase-functions/logger";
import { buildVehicleInput } from "../support/builders";
import { createUsers, readCollection, readDocument, runCommand, writeDocuments } from "../support/server";

jest.mock("firebase-functions/logger");

function lookUpPlate(plate, contextOverrides) {
  return runCommand("lea", "lookUpPlate", { plate }, contextOverrides);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await createUsers("lea");
});

describe("lookUpPlate", () => {
  test("returns the vehicle of a known plate", async () => {
    expect(await lookUpPlate("AB-123-CD")).toEqual({
      category: "car",
      make: "Alpine",
      model: "A110",
      year: 2018,
      power_hp: 252,
    });
  });

  test("refuses an unknown plate", async () => {
    await expect(lookUpPlate("CD-456-EF")).rejects.toMatchObject({ reason: "plate_not_found" });
  });

  test("checks the format before the lookup", async () => {
    const plateLookup = { findVehicle: jest.fn() };

    await expect(lookUpPlate("1234 AB 69", { plateLookup })).rejects.toMatchObject({ reason: "invalid_input" });
    expect(plateLookup.findVehicle).not.toHaveBeenCalled();
  });

  test("refuses the 11th lookup of a day", async () => {
    await lookUpPlate("AB-123-CD");
    await writeDocuments({ "users/lea/rate_limits/lookUpPlate": { call_count: 10 } });

    await expect(lookUpPlate("AB-123-CD")).rejects.toMatchObject({ reason: "rate_limited" });
  });

  test.each(["ZZ-999-ZZ", "CD-456-EF", "1234 AB 69"])("does not quote %s in its error", async (plate) => {
    await expect(lookUpPlate(plate)).rejects.toMatchObject({ message: expect.not.stringContaining(plate) });
  });

  test("logs a failure of the adapter without the plate", async () => {
    await expect(lookUpPlate("ZZ-999-ZZ")).rejects.toMatchObject({ reason: "plate_lookup_unavailable" });

    expect(logger.warn.mock.calls).toEqual([["plateLookup failed with error name Error and code undefined"]]);
  });
});

describe("a vehicle saved with a plate", () => {
  beforeEach(() =>
    runCommand(
      "lea",
      "createVehicle",
      { vehicleId: "ducati", vehicle: buildVehicleInput(), plate: "AB-123-CD" },
      { plateHashSecret: "secret" },
    ),
  );

  test("has its HMAC-SHA256 in a separate document", async () => {
    expect(await readCollection("users/lea/plate_hashes")).toEqual([
      { id: "ducati", plate_hash: "09b3318e8bb7d8a6bfe78035e4b978031f055b72ccb56fcc9a412b9ebdfce52f" },
    ]);
  });

  test("has neither the plate nor its hash in its public document", async () => {
    expect(JSON.stringify(await readDocument("vehicles/ducati"))).not.toMatch(/AB-123-CD|plate/);
  });

  test("has its hash deleted with it", async () => {
    await runCommand("lea", "deleteVehicle", { vehicleId: "ducati" });

    expect(await readCollection("users/lea/plate_hashes")).toEqual([]);
  });
});

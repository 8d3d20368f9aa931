import { buildListingInput, buildVehicleInput, NOW } from "../support/builders";
import { createUsers, readCollection, readDocument, runCommand, writeDocuments } from "../support/server";
import { addVehicle, editVehicle } from "../support/vehicles";

function deleteDucati(userId = "lea") {
  return runCommand(userId, "deleteVehicle", { vehicleId: "ducati" });
}

beforeEach(async () => {
  await createUsers("lea", "max");
  await addVehicle("lea", "ducati");
});

describe("createVehicle", () => {
  test("stores the input with the server's fields", async () => {
    expect(await readDocument("vehicles/ducati")).toEqual({
      ...buildVehicleInput(),
      id: "ducati",
      owner_id: "lea",
      active_listing_id: null,
      like_count: 0,
      is_hidden: false,
      created_at: NOW,
    });
  });

  test("keeps the first vehicle as main_vehicle", async () => {
    await addVehicle("lea", "monster", { model: "Monster" });

    expect((await readDocument("users/lea")).main_vehicle).toEqual({
      id: "ducati",
      make: "Ducati",
      model: "SuperSport S",
    });
  });

  test("counts a repeated request once", async () => {
    await addVehicle("lea", "ducati");

    expect(await readDocument("users/lea")).toMatchObject({ vehicle_count: 1 });
  });

  test("refuses the id of another user's vehicle", async () => {
    await expect(addVehicle("max", "ducati")).rejects.toMatchObject({ reason: "not_owner" });
  });

  test("refuses a like_count in the input", async () => {
    await expect(addVehicle("lea", "monster", { like_count: 99 })).rejects.toMatchObject({ reason: "invalid_input" });
  });

  test("refuses a 51st vehicle", async () => {
    await writeDocuments({ "users/lea": { vehicle_count: 50 } });

    await expect(addVehicle("lea", "monster")).rejects.toMatchObject({ reason: "garage_full" });
  });
});

describe("updateVehicle", () => {
  test("changes the input fields and keeps like_count", async () => {
    await writeDocuments({ "vehicles/ducati": { like_count: 7 } });

    await editVehicle("lea", "ducati", { power_hp: null });

    expect(await readDocument("vehicles/ducati")).toMatchObject({ power_hp: null, like_count: 7 });
  });

  test("renames main_vehicle", async () => {
    await editVehicle("lea", "ducati", { model: "Monster" });

    expect(await readDocument("users/lea")).toMatchObject({ main_vehicle: { model: "Monster" } });
  });

  test("refuses another user", async () => {
    await expect(editVehicle("max", "ducati")).rejects.toMatchObject({ reason: "not_owner" });
  });
});

describe("deleteVehicle", () => {
  test("deletes the document", async () => {
    await deleteDucati();

    expect(await readDocument("vehicles/ducati")).toBeNull();
  });

  test("updates the owner once for a repeated request", async () => {
    await deleteDucati();
    await deleteDucati();

    expect(await readDocument("users/lea")).toMatchObject({ vehicle_count: 0, main_vehicle: null });
  });

  test("makes the next vehicle the main_vehicle", async () => {
    await addVehicle("lea", "monster");

    await deleteDucati();

    expect(await readDocument("users/lea")).toMatchObject({ main_vehicle: { id: "monster" } });
  });

  test("deletes its likes", async () => {
    await runCommand("max", "setReaction", { type: "vehicle_like", targetId: "ducati", isActive: true });

    await deleteDucati();

    expect(await readCollection("vehicles/ducati/likes")).toEqual([]);
    expect(await readDocument("users/max/indexes/reactions")).toMatchObject({ liked_vehicle_ids: [] });
  });

  test("withdraws its listing", async () => {
    await runCommand("lea", "createListing", { listingId: "sale", vehicleId: "ducati", listing: buildListingInput() });

    await deleteDucati();

    expect(await readDocument("listings/sale")).toMatchObject({ status: "withdrawn" });
  });

  test("refuses another user", async () => {
    await expect(deleteDucati("max")).rejects.toMatchObject({ reason: "not_owner" });
  });
});

import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { buildUser, buildVehicle } from "../support/builders";
import { getFirestoreAs } from "../support/rules";
import { writeDocuments } from "../support/server";

beforeEach(() =>
  writeDocuments({
    "users/lea": buildUser(),
    "users/lea/plate_hashes/ducati": { plate_hash: "hash" },
    "vehicles/ducati": buildVehicle(),
    "vehicles/hidden": buildVehicle({ is_hidden: true }),
  }),
);

describe("a vehicle", () => {
  test("is readable by a signed-in user", () => assertSucceeds(getFirestoreAs("max").doc("vehicles/ducati").get()));

  test("is not readable when signed out", () => assertFails(getFirestoreAs(null).doc("vehicles/ducati").get()));

  test("is not readable when hidden", () => assertFails(getFirestoreAs("max").doc("vehicles/hidden").get()));

  test("cannot be created directly", () => assertFails(getFirestoreAs("lea").doc("vehicles/new").set(buildVehicle())));

  test.each(["lea", "max"])("cannot be updated directly by %s", (userId) =>
    assertFails(getFirestoreAs(userId).doc("vehicles/ducati").update({ like_count: 99 })),
  );

  test.each(["lea", "max"])("cannot be deleted directly by %s", (userId) =>
    assertFails(getFirestoreAs(userId).doc("vehicles/ducati").delete()),
  );
});

test("a query that could return hidden vehicles is denied", () =>
  assertFails(getFirestoreAs("max").collection("vehicles").limit(20).get()));

test("a query without a limit is denied", () =>
  assertFails(getFirestoreAs("max").collection("vehicles").where("is_hidden", "==", false).get()));

test("vehicle_count is not writable by its user", () =>
  assertFails(getFirestoreAs("lea").doc("users/lea").update({ vehicle_count: 9 })));

describe.each(["lea", "max"])("a plate hash of lea, for %s,", (userId) => {
  const path = "users/lea/plate_hashes/ducati";

  test("is not readable", () => assertFails(getFirestoreAs(userId).doc(path).get()));

  test("is not writable", () => assertFails(getFirestoreAs(userId).doc(path).set({ plate_hash: "other" })));
});

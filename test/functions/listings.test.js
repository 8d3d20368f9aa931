import { parseMediaUrl } from "../../functions/domain/media";
import { createListing } from "../../functions/listings/createListing";
import { buildListingInput, buildVehicleInput, NOW } from "../support/builders";
import { context, createUsers, readCollection, readDocument, runCommand, uploadMedia } from "../support/server";

function publishListing(overrides, { userId = "lea", listingId = "sale" } = {}) {
  return runCommand(userId, "createListing", { listingId, vehicleId: "ducati", listing: buildListingInput(overrides) });
}

function editListing(overrides, userId = "lea") {
  return runCommand(userId, "updateListing", { listingId: "sale", listing: buildListingInput(overrides) });
}

function closeListing(status, userId = "lea") {
  return runCommand(userId, "closeListing", { listingId: "sale", status });
}

function readMedia(url) {
  return readDocument(`media/${parseMediaUrl(url).mediaId}`);
}

beforeEach(async () => {
  await createUsers("lea", "max");
  await runCommand("lea", "createVehicle", { vehicleId: "ducati", vehicle: buildVehicleInput() });
});

describe("createListing", () => {
  test("stores the listing with a copy of its vehicle", async () => {
    await publishListing();

    expect(await readDocument("listings/sale")).toEqual({
      ...buildListingInput(),
      id: "sale",
      vehicle_id: "ducati",
      seller_id: "lea",
      region: "84",
      category: "moto",
      vehicle: { make: "Ducati", model: "SuperSport S", year: 2019, photo_url: null },
      status: "active",
      is_hidden: false,
      created_at: NOW,
    });
  });

  test("marks the vehicle as for sale", async () => {
    await publishListing();

    expect(await readDocument("vehicles/ducati")).toMatchObject({ active_listing_id: "sale" });
  });

  test("refuses another user's vehicle", () =>
    expect(publishListing({}, { userId: "max" })).rejects.toMatchObject({ reason: "not_owner" }));

  test("refuses a price over 10,000,000 €", () =>
    expect(publishListing({ price_eur: 10_000_001 })).rejects.toMatchObject({ reason: "invalid_input" }));

  test("refuses a photo that another user uploaded", async () => {
    const { url } = await uploadMedia("max", "vehicle_photo");

    await expect(publishListing({ extra_photo_urls: [url] })).rejects.toMatchObject({ reason: "media_not_found" });
  });

  // Calls the handler directly: the transaction of the rate limit would serialize the requests.
  test("creates one listing from simultaneous requests", async () => {
    const requests = ["first", "second"].map((listingId) =>
      createListing({ ...context, userId: "lea" }, { listingId, vehicleId: "ducati", listing: buildListingInput() }),
    );
    await Promise.allSettled(requests);

    expect(await readCollection("listings")).toHaveLength(1);
  });
});

describe("an active listing", () => {
  beforeEach(() => publishListing());

  test("prevents a second one", () =>
    expect(publishListing({}, { listingId: "other" })).rejects.toMatchObject({ reason: "listing_already_active" }));

  test("is updated by a retried createListing", async () => {
    await publishListing({ price_eur: 9000 });

    expect(await readCollection("listings")).toMatchObject([{ price_eur: 9000 }]);
  });

  test("changes region with its département", async () => {
    await editListing({ dept: "33" });

    expect(await readDocument("listings/sale")).toMatchObject({ dept: "33", region: "75" });
  });

  test("cannot be edited by another user", () =>
    expect(editListing({}, "max")).rejects.toMatchObject({ reason: "not_owner" }));

  test("cannot be closed by another user", () =>
    expect(closeListing("sold", "max")).rejects.toMatchObject({ reason: "not_owner" }));

  test.each(["sold", "withdrawn"])("can be closed as %s", async (status) => {
    await closeListing(status);

    expect(await readDocument("listings/sale")).toMatchObject({ status });
  });

  test("follows the changes to its vehicle", async () => {
    await runCommand("lea", "updateVehicle", { vehicleId: "ducati", vehicle: buildVehicleInput({ model: "Monster" }) });

    expect(await readDocument("listings/sale")).toMatchObject({ vehicle: { model: "Monster" } });
  });

  test("is withdrawn when its vehicle is deleted", async () => {
    await runCommand("lea", "deleteVehicle", { vehicleId: "ducati" });

    expect(await readDocument("listings/sale")).toMatchObject({ status: "withdrawn" });
  });
});

describe("a sold listing", () => {
  beforeEach(async () => {
    await publishListing();
    await closeListing("sold");
  });

  test("accepts a retried closeListing", () => expect(closeListing("sold")).resolves.toBeNull());

  test("cannot be withdrawn", () =>
    expect(closeListing("withdrawn")).rejects.toMatchObject({ reason: "listing_not_active" }));

  test("cannot be edited", () => expect(editListing()).rejects.toMatchObject({ reason: "listing_not_active" }));

  test("allows a new listing of its vehicle", async () => {
    await publishListing({}, { listingId: "other" });

    expect(await readDocument("vehicles/ducati")).toMatchObject({ active_listing_id: "other" });
  });
});

describe("an extra photo", () => {
  let url;

  beforeEach(async () => {
    ({ url } = await uploadMedia("lea", "vehicle_photo"));
    await publishListing({ extra_photo_urls: [url] });
  });

  test("is referenced by its listing", async () => {
    expect(await readMedia(url)).toMatchObject({ reference_paths: ["listings/sale"] });
  });

  test("is deleted when the seller removes it", async () => {
    await editListing({ extra_photo_urls: [] });

    expect(await readMedia(url)).toBeNull();
  });

  test("is deleted when the listing closes", async () => {
    await closeListing("withdrawn");

    expect(await readMedia(url)).toBeNull();
  });
});

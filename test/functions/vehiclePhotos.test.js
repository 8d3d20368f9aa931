import sharp from "sharp";
import { getRenditionUrl } from "../../functions/domain/media";
import { buildListingInput } from "../support/builders";
import { createImage, createUsers, runCommand, uploadMedia } from "../support/server";
import { addVehicle, editVehicle } from "../support/vehicles";

const MASK = { x: 0.5, y: 0.5, width: 0.25, height: 0.25 };

/** Resolves to the `{ min, max }` of the red channel, which is 255 in the source and 8 in a mask. */
async function measureRegion(url, region) {
  const response = await fetch(url);
  const regionBuffer = await sharp(Buffer.from(await response.arrayBuffer()))
    .extract(region)
    .png()
    .toBuffer();
  const { channels } = await sharp(regionBuffer).stats();
  return channels[0];
}

function fetchRenditionStatuses(url) {
  return Promise.all(
    ["thumbnail", "medium", "full"].map(async (rendition) => (await fetch(getRenditionUrl(url, rendition))).status),
  );
}

async function uploadMaskedPhoto(image, masks = [MASK]) {
  const { url } = await uploadMedia("lea", "vehicle_photo", { buffer: await image.jpeg().toBuffer(), masks });
  return url;
}

beforeEach(() => createUsers("lea", "max"));

describe("a mask", () => {
  const widePhoto = createImage({ width: 2400, height: 480, background: "white" });

  test.each([
    ["thumbnail", { left: 240, top: 48, width: 120, height: 24 }],
    ["medium", { left: 600, top: 120, width: 300, height: 60 }],
    ["full", { left: 1000, top: 200, width: 500, height: 100 }],
  ])("covers every pixel of its region in the %s rendition", async (rendition, region) => {
    const url = await uploadMaskedPhoto(widePhoto);

    const { max } = await measureRegion(getRenditionUrl(url, rendition), region);
    expect(max).toBeLessThan(64);
  });

  test("leaves the rest of the photo unchanged", async () => {
    const url = await uploadMaskedPhoto(widePhoto);

    const { min } = await measureRegion(url, { left: 0, top: 0, width: 990, height: 400 });
    expect(min).toBeGreaterThan(240);
  });

  test("is positioned on the upright image of a rotated photo", async () => {
    const url = await uploadMaskedPhoto(widePhoto.clone().withMetadata({ orientation: 6 }));

    const { max } = await measureRegion(url, { left: 200, top: 1000, width: 100, height: 500 });
    expect(max).toBeLessThan(64);
  });

  test("is painted when it is the second of a photo", async () => {
    const url = await uploadMaskedPhoto(widePhoto, [MASK, { ...MASK, x: 0, y: 0 }]);

    const { max } = await measureRegion(url, { left: 0, top: 0, width: 500, height: 100 });
    expect(max).toBeLessThan(64);
  });
});

describe("a stored photo", () => {
  let url;

  beforeEach(async () => {
    ({ url } = await uploadMedia("lea", "vehicle_photo"));
    await addVehicle("lea", "ducati", { photo_urls: [url] });
  });

  test("is kept by an edit of other fields", async () => {
    await editVehicle("lea", "ducati", { year: 2020, photo_urls: [url] });

    expect(await fetchRenditionStatuses(url)).toEqual([200, 200, 200]);
  });

  test("is deleted when its masked copy is saved, although it is the cover of a listing", async () => {
    await runCommand("lea", "createListing", { listingId: "sale", vehicleId: "ducati", listing: buildListingInput() });

    await editVehicle("lea", "ducati", { photo_urls: [await uploadMaskedPhoto(createImage())] });

    expect(await fetchRenditionStatuses(url)).toEqual([404, 404, 404]);
  });

  test("is deleted when it is removed from its vehicle", async () => {
    await editVehicle("lea", "ducati", { photo_urls: [] });

    expect(await fetchRenditionStatuses(url)).toEqual([404, 404, 404]);
  });

  test("is deleted with its vehicle", async () => {
    await runCommand("lea", "deleteVehicle", { vehicleId: "ducati" });

    expect(await fetchRenditionStatuses(url)).toEqual([404, 404, 404]);
  });

  test("is kept while another vehicle shows it", async () => {
    await addVehicle("lea", "monster", { photo_urls: [url] });

    await runCommand("lea", "deleteVehicle", { vehicleId: "ducati" });

    expect(await fetchRenditionStatuses(url)).toEqual([200, 200, 200]);
  });

  test("cannot be used by another user", async () => {
    await expect(addVehicle("max", "audi", { photo_urls: [url] })).rejects.toMatchObject({ reason: "media_not_found" });
  });
});

test("deleting a vehicle deletes the extra photos of its listing", async () => {
  const { url } = await uploadMedia("lea", "vehicle_photo");
  await addVehicle("lea", "ducati");
  const listing = buildListingInput({ extra_photo_urls: [url] });
  await runCommand("lea", "createListing", { listingId: "sale", vehicleId: "ducati", listing });

  await runCommand("lea", "deleteVehicle", { vehicleId: "ducati" });

  expect(await fetchRenditionStatuses(url)).toEqual([404, 404, 404]);
});

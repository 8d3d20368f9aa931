import sharp from "sharp";
import { getRenditionUrl, parseMediaUrl } from "../../functions/domain/media";
import { deleteMedia } from "../../functions/media/deleteMedia";
import { getMediaReference } from "../../functions/media/references";
import { signMediaUrl } from "../../functions/media/signMediaUrl";
import { runMaintenance } from "../../functions/runMaintenance";
import { publishGathering } from "../support/gatherings";
import { context, createImage, createUsers, runCommand, uploadMedia } from "../support/server";

const TWO_DAYS_LATER = new Date("2027-04-10T08:00:00Z");
const HEIC_HEADER = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1");

async function fetchMetadata(url) {
  const response = await fetch(url);
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

async function fetchStatus(url) {
  const response = await fetch(url);
  return response.status;
}

beforeEach(() => createUsers("lea", "max"));

describe.each([
  ["thumbnail", 480],
  ["medium", 1200],
  ["full", 2000],
])("the %s rendition", (rendition, expectedWidth) => {
  test(`is ${expectedWidth} pixels wide`, async () => {
    const { url } = await uploadMedia("lea", "cover", {
      buffer: await createImage({ width: 2400, height: 240 }).jpeg().toBuffer(),
    });

    expect(await fetchMetadata(getRenditionUrl(url, rendition))).toMatchObject({ width: expectedWidth });
  });

  test("has no location metadata", async () => {
    const buffer = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "45/1 45/1 0/1" } })
      .jpeg()
      .toBuffer();

    const { url } = await uploadMedia("lea", "cover", { buffer });

    expect(await fetchMetadata(getRenditionUrl(url, rendition))).not.toHaveProperty("exif");
  });
});

// The source is 64 x 32 and black, with a white square in its top left corner.
test.each([
  [2, 60, 4],
  [3, 60, 28],
  [4, 4, 28],
  [5, 4, 4],
  [6, 28, 4],
  [7, 28, 60],
  [8, 4, 60],
])("applies EXIF orientation %i to the pixels", async (orientation, left, top) => {
  const buffer = await createImage({ width: 16, height: 16, background: "white" })
    .extend({ right: 48, bottom: 16, background: "black" })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();

  const { url } = await uploadMedia("lea", "cover", { buffer });

  const response = await fetch(url);
  const [red] = await sharp(Buffer.from(await response.arrayBuffer()))
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red).toBeGreaterThan(240);
});

test("refuses unconverted HEIC declared as JPEG, and names the format", async () => {
  await expect(uploadMedia("lea", "cover", { buffer: HEIC_HEADER })).rejects.toMatchObject({
    details: { reason: "media_format_unsupported", params: { format: "HEIC" } },
  });
});

test("refuses HTML declared as JPEG", async () => {
  await expect(uploadMedia("lea", "cover", { buffer: Buffer.from("<html></html>") })).rejects.toMatchObject({
    reason: "media_unrecognized",
  });
});

test("refuses a truncated JPEG", async () => {
  const buffer = await createImage({ width: 800, height: 600 }).jpeg().toBuffer();

  await expect(uploadMedia("lea", "cover", { buffer: buffer.subarray(0, 900) })).rejects.toMatchObject({
    reason: "media_corrupt",
  });
});

test("refuses a 100-megapixel PNG", async () => {
  const buffer = await createImage({ width: 10_000, height: 10_000 }).png({ compressionLevel: 1 }).toBuffer();

  await expect(uploadMedia("lea", "cover", { buffer })).rejects.toMatchObject({ reason: "image_too_large" });
});

test("refuses a file over 50 MB before it is sent", async () => {
  const input = { kind: "cover", contentType: "image/jpeg", byteCount: 50 * 1024 * 1024 + 1 };

  await expect(runCommand("lea", "createUpload", input)).rejects.toMatchObject({ reason: "media_too_large" });
});

test("refuses to finalize another user's upload", async () => {
  const { mediaId } = await runCommand("lea", "createUpload", {
    kind: "cover",
    contentType: "image/jpeg",
    byteCount: 1,
  });

  await expect(runCommand("max", "finalizeUpload", { mediaId })).rejects.toMatchObject({ reason: "not_owner" });
});

test("deletes the original once the renditions are stored", async () => {
  const { url } = await uploadMedia("lea", "cover");

  expect(await context.mediaStore.read(`uploads/${parseMediaUrl(url).mediaId}`)).toBeNull();
});

describe("an upload that is not finalized", () => {
  let mediaId;

  beforeEach(async () => {
    ({ mediaId } = await runCommand("lea", "createUpload", { kind: "cover", contentType: "image/jpeg", byteCount: 1 }));
    await context.mediaStore.write(`uploads/${mediaId}`, await createImage().jpeg().toBuffer());
  });

  test.each(["read", "write", "remove"])(
    "is replaced by its renditions in a retry after a failed %s",
    async (method) => {
      const mediaStore = { ...context.mediaStore, [method]: () => Promise.reject(new Error("unreachable")) };
      await expect(runCommand("lea", "finalizeUpload", { mediaId }, { mediaStore })).rejects.toThrow("unreachable");

      const { url } = await runCommand("lea", "finalizeUpload", { mediaId });

      expect(await fetchStatus(url)).toBe(200);
      expect(await context.mediaStore.read(`uploads/${mediaId}`)).toBeNull();
    },
  );

  test("is deleted when its content is refused", async () => {
    await context.mediaStore.write(`uploads/${mediaId}`, HEIC_HEADER);

    await expect(runCommand("lea", "finalizeUpload", { mediaId })).rejects.toThrow("heic");

    expect(await context.mediaStore.read(`uploads/${mediaId}`)).toBeNull();
  });
});

test("serves private media only through a signed URL", async () => {
  const { url } = await uploadMedia("lea", "chat_photo");

  expect(await fetchStatus(context.mediaStore.getPublicUrl(url))).toBe(403);
  expect(await fetchStatus(await signMediaUrl(context, url))).toBe(200);
});

describe("removal", () => {
  let url;

  beforeEach(async () => {
    ({ url } = await uploadMedia("lea", "cover"));
  });

  test("removeUpload deletes media that no document shows", async () => {
    await runCommand("lea", "removeUpload", { url });

    expect(await fetchStatus(url)).toBe(404);
  });

  test("removeUpload keeps media that a document shows", async () => {
    await publishGathering("lea", "ride", { cover_url: url });

    await runCommand("lea", "removeUpload", { url });

    expect(await fetchStatus(url)).toBe(200);
  });

  test("removeUpload refuses another user's media", async () => {
    await expect(runCommand("max", "removeUpload", { url })).rejects.toMatchObject({ reason: "not_owner" });
  });

  test("removeUpload refuses a media id that Firestore reserves", async () => {
    await expect(runCommand("lea", "removeUpload", { url: "public/__id__/full.webp" })).rejects.toMatchObject({
      reason: "invalid_input",
    });
  });

  test("deleteMedia keeps media that was published after its snapshot was read", async () => {
    const snapshot = await getMediaReference(context.db, url).get();
    await publishGathering("lea", "ride", { cover_url: url });

    await expect(deleteMedia(context, snapshot)).rejects.toThrow("FAILED_PRECONDITION");

    expect(await fetchStatus(url)).toBe(200);
  });

  test("maintenance keeps the recent upload of an open draft", async () => {
    await runMaintenance(context);

    expect(await fetchStatus(url)).toBe(200);
  });

  test("maintenance keeps a cover in use", async () => {
    await publishGathering("lea", "ride", { cover_url: url });

    await runMaintenance({ ...context, now: TWO_DAYS_LATER });

    expect(await fetchStatus(url)).toBe(200);
  });

  test("a cover that is taken off its gathering is deleted", async () => {
    await publishGathering("lea", "ride", { cover_url: url });

    await publishGathering("lea", "ride", { cover_url: null });

    expect(await fetchStatus(url)).toBe(404);
  });

  test("maintenance deletes the upload of an abandoned draft", async () => {
    await runMaintenance({ ...context, now: TWO_DAYS_LATER });

    expect(await fetchStatus(url)).toBe(404);
  });
});

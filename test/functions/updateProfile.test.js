import { randomBytes } from "node:crypto";
import sharp from "sharp";
import { getRenditionUrl } from "../../functions/domain/media";
import { createUsers, readCollection, readDocument, runCommand, uploadMedia } from "../support/server";

// Random pixels keep the encoders from merging or compressing frames.
function createGif({ frameCount, frameDelayMs, edgePixels = 8 }) {
  const raw = { width: edgePixels, height: edgePixels * frameCount, pageHeight: edgePixels, channels: 3 };
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .gif({ delay: Array(frameCount).fill(frameDelayMs), effort: 1, dither: 0 })
    .toBuffer();
}

function uploadGif(buffer) {
  return uploadMedia("lea", "avatar", { buffer, contentType: "image/gif" });
}

function updateProfile(changes) {
  return runCommand("lea", "updateProfile", changes);
}

beforeEach(() => createUsers("lea", "max"));

test("stores a text without its unpaired surrogate", async () => {
  await updateProfile({ bio: "Motarde 🏁\ud83c" });

  expect(await readDocument("users/lea")).toMatchObject({ bio: "Motarde 🏁" });
});

test("a partial change keeps the other fields", async () => {
  const { url } = await uploadMedia("lea", "avatar");
  await updateProfile({ display_name: " Léa ", bio: "Bicylindre", avatar_url: url });

  await updateProfile({ home_dept: "2A" });

  expect(await readDocument("users/lea")).toMatchObject({
    display_name: "Léa",
    bio: "Bicylindre",
    avatar_url: url,
    home_dept: "2A",
  });
});

test.each([
  ["no field", {}],
  ["a blank name", { display_name: " " }],
  ["a bio of 301 characters", { bio: "a".repeat(301) }],
  ["an unknown département", { home_dept: "20" }],
  ["role", { role: "moderator" }],
  ["certified", { certified: true }],
  ["handle", { handle: "other" }],
  ["friend_count", { friend_count: 99 }],
])("refuses a change of %s", async (description, changes) => {
  await expect(updateProfile(changes)).rejects.toMatchObject({ reason: "invalid_input" });
});

test.each([
  ["avatar", "avatar_url"],
  ["banner", "banner_url"],
])("refuses another user's %s", async (kind, field) => {
  const { url } = await uploadMedia("max", kind);

  await expect(updateProfile({ [field]: url })).rejects.toMatchObject({ reason: "media_not_found" });
});

test("references the banner, so that maintenance keeps it", async () => {
  const { url } = await uploadMedia("lea", "banner");

  await updateProfile({ banner_url: url });

  expect(await readCollection("media")).toMatchObject([{ reference_paths: ["users/lea"] }]);
});

describe("with a GIF avatar", () => {
  beforeEach(async () => {
    const { url } = await uploadGif(await createGif({ frameCount: 2, frameDelayMs: 100 }));
    await updateProfile({ avatar_url: url });
  });

  test("avatar_is_gif stays set when another field changes", async () => {
    await updateProfile({ bio: "Bicylindre" });

    expect(await readDocument("users/lea")).toMatchObject({ avatar_is_gif: true });
  });

  test("removing it clears avatar_is_gif", async () => {
    await updateProfile({ avatar_url: null });

    expect(await readDocument("users/lea")).toMatchObject({ avatar_url: null, avatar_is_gif: false });
  });

  test("removing it deletes its media", async () => {
    await updateProfile({ avatar_url: null });

    expect(await readCollection("media")).toEqual([]);
  });
});

describe("a GIF upload", () => {
  test("of 2 MB and 3 s stays animated", async () => {
    const buffer = await createGif({ frameCount: 6, frameDelayMs: 500, edgePixels: 500 });

    const { url } = await uploadGif(buffer);

    const response = await fetch(getRenditionUrl(url, "thumbnail"));
    const { delay } = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
    expect(buffer.length).toBeGreaterThan(2_000_000);
    expect(delay).toEqual([500, 500, 500, 500, 500, 500]);
  });

  test("of 6 s is refused", async () => {
    const buffer = await createGif({ frameCount: 6, frameDelayMs: 1000 });

    await expect(uploadGif(buffer)).rejects.toMatchObject({ reason: "gif_too_long" });
  });

  test("of 50 zero-delay frames lasts 5 s", async () => {
    const buffer = await createGif({ frameCount: 50, frameDelayMs: 0 });

    expect(await uploadGif(buffer)).toMatchObject({ durationMs: 5000 });
  });

  test("of 51 zero-delay frames is refused", async () => {
    const buffer = await createGif({ frameCount: 51, frameDelayMs: 0 });

    await expect(uploadGif(buffer)).rejects.toMatchObject({ reason: "gif_too_long" });
  });

  test.each(["image/gif", "image/jpeg"])("over 5 MB is refused when declared as %s", async (contentType) => {
    const buffer = Buffer.concat([await createGif({ frameCount: 2, frameDelayMs: 100 })], 5 * 1024 * 1024 + 1);

    await expect(uploadMedia("lea", "avatar", { buffer, contentType })).rejects.toMatchObject({
      reason: "gif_too_large",
    });
  });
});

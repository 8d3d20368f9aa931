import sharp from "sharp";
import { getTestEmail, getTestUserId, TEST_PASSWORD } from "../testLogins.js";
import { readArtwork } from "./createSeeder.js";
import { USERS } from "./users.js";

// Regions of the 1200 x 900 artwork.
const CROPS_BY_KIND = {
  avatar: { region: { left: 500, top: 170, width: 560, height: 560 }, outputWidth: 240 },
  banner: { region: { left: 0, top: 90, width: 1200, height: 720 }, outputWidth: 900 },
};
const HANDLES_WITH_BANNER = ["camille.flat", "cc.lyon", "lea.desmo", "v10.max", "karim_sti", "gti.nico", "miata.zoe"];
const HUE_STEP_DEGREES = -40;

async function uploadCrop({ uploadMedia }, { handle, artwork }, kind) {
  const { region, outputWidth } = CROPS_BY_KIND[kind];
  // The users who share an artwork get it in different colours.
  const variantIndex = USERS.filter((user) => user.artwork === artwork).findIndex((user) => user.handle === handle);
  const image = sharp(await readArtwork(artwork))
    .extract(region)
    .resize(outputWidth)
    .modulate({ hue: variantIndex * HUE_STEP_DEGREES });
  return uploadMedia(handle, kind, await image.jpeg({ quality: 90 }).toBuffer());
}

async function seedUser(seeder, user) {
  const { context, runCommand } = seeder;
  const { handle, name, bio, dept, artwork } = user;
  await context.auth.createUser({ uid: getTestUserId(handle), email: getTestEmail(handle), password: TEST_PASSWORD });
  await runCommand(handle, "createProfile", { display_name: name, handle, language: "fr", hasAcceptedTerms: true });
  await runCommand(handle, "updateProfile", {
    bio,
    home_dept: dept,
    avatar_url: artwork ? await uploadCrop(seeder, user, "avatar") : null,
    banner_url: HANDLES_WITH_BANNER.includes(handle) ? await uploadCrop(seeder, user, "banner") : null,
  });
}

export function seedUsers(seeder) {
  return Promise.all(USERS.map((user) => seedUser(seeder, user)));
}

// Composes docs/screenshots.webp from the output of `npm run screenshots`.
import sharp from "sharp";

const SCREEN_NAMES = [
  "home.default",
  "map.default",
  "gathering-detail.default",
  "discover.default",
  "crossings.default",
];
const WIDTH = 390;
const HEIGHT = 844;
const GAP = 20;

const roundedMask = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="36"/></svg>`,
);

async function buildLayer(screenName, index) {
  const input = await sharp(`.screenshots/${screenName}.png`)
    .resize(WIDTH, HEIGHT)
    .composite([{ input: roundedMask, blend: "dest-in" }])
    .toBuffer();
  return { input, left: index * (WIDTH + GAP), top: 0 };
}

await sharp({
  create: { width: SCREEN_NAMES.length * (WIDTH + GAP) - GAP, height: HEIGHT, channels: 4, background: "#00000000" },
})
  .composite(await Promise.all(SCREEN_NAMES.map(buildLayer)))
  .webp({ quality: 86 })
  .toFile("docs/screenshots.webp");

// Copies the logo, the icon and the default covers into functions/, the only directory that is deployed.
import { copyFile, readdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

const OUTPUT_DIRECTORY = "functions/share/assets";
const ICON_EDGE_PIXELS = 256;

await copyFile("assets/logo.svg", `${OUTPUT_DIRECTORY}/logo.svg`);
await sharp("assets/icon.png").resize(ICON_EDGE_PIXELS).toFile(`${OUTPUT_DIRECTORY}/icon.png`);
for (const fileName of await readdir("assets/covers")) {
  await sharp(`assets/covers/${fileName}`)
    .jpeg({ quality: 78, mozjpeg: true })
    .toFile(`${OUTPUT_DIRECTORY}/${path.parse(fileName).name}.jpg`);
}

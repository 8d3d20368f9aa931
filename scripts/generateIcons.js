// Renders the app icon, adaptive icon, splash image and notification icon from assets/logo.svg.
import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { accent, background, textPrimary } from "../themes/colors.js";

const TRANSPARENT = "#00000000";
const ICONS = [
  { fileName: "icon.png", size: 1024, logoSize: 680, logoColor: accent, backgroundColor: background },
  { fileName: "adaptive-icon.png", size: 1024, logoSize: 500, logoColor: accent, backgroundColor: TRANSPARENT },
  { fileName: "splash.png", size: 512, logoSize: 340, logoColor: accent, backgroundColor: TRANSPARENT },
  { fileName: "notification-icon.png", size: 96, logoSize: 84, logoColor: textPrimary, backgroundColor: TRANSPARENT },
];

const logoSource = await readFile("assets/logo.svg", "utf8");

for (const { fileName, size, logoSize, logoColor, backgroundColor } of ICONS) {
  const logo = await sharp(Buffer.from(logoSource.replaceAll(accent, logoColor)))
    .resize(logoSize)
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background: backgroundColor } })
    .composite([{ input: logo }])
    .png()
    .toFile(`assets/${fileName}`);
}

import path from "node:path";
import sharp from "sharp";
import appConfig from "@/app.config";
import { ROOT_DIRECTORY } from "./project-paths";
import { runScript } from "./run-script";

const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, "assets", "images");

interface IconDefinition {
  fileName: string;
  logoFileName?: string;
  sizePx?: number;
  /** The logo's width as a fraction of sizePx. */
  logoScale: number;
  /** The App Store rejects an icon with an alpha channel. */
  isOpaque?: boolean;
}

// Android crops an adaptive icon to a circle of 66/108 of its size at worst, and the splash to one of 192 dp.
const ICONS: IconDefinition[] = [
  { fileName: "icon.png", logoScale: 0.78, isOpaque: true },
  { fileName: "adaptive-icon.png", logoScale: 0.49 },
  { fileName: "adaptive-icon-monochrome.png", logoFileName: "logo-monochrome.svg", logoScale: 0.49 },
  { fileName: "splash.png", logoScale: 0.78 },
  { fileName: "favicon.png", sizePx: 48, logoScale: 1 },
];

async function renderIcon(icon: IconDefinition): Promise<void> {
  const { fileName, logoFileName = "logo.svg", sizePx = 1024, logoScale, isOpaque = false } = icon;
  const logo = await sharp(path.join(IMAGE_DIRECTORY, logoFileName))
    .resize({ width: Math.round(sizePx * logoScale) })
    .toBuffer();
  const centredLogo = await sharp({ create: { width: sizePx, height: sizePx, channels: 4, background: "transparent" } })
    .composite([{ input: logo }])
    .png()
    .toBuffer();
  await sharp(centredLogo)
    .flatten(isOpaque && { background: appConfig.backgroundColor })
    .toFile(path.join(IMAGE_DIRECTORY, fileName));
}

runScript(async () => {
  await Promise.all(ICONS.map(renderIcon));
});

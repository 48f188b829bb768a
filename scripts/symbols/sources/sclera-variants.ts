import sharp from "sharp";
import type { ImageCache } from "@/scripts/symbols/image-cache";

const SAMPLING = { sidePx: 48, minRedExcess: 50, colorTolerance: 30, whiteLevel: 235, blackLevel: 40 };
const MIN_CROSS_RATIO = 0.85;
const MIN_RED_BACKGROUND_RATIO = 0.4;
/** A red cross over one part of the picture. */
const MIN_RED_MARK_RATIO = 0.04;
const RED_SUBJECT_PATTERN = /\b(red|pink|brown|colors|clock|timer|minutes|emergency|garbage can)\b/i;

type Pixel = [red: number, green: number, blue: number];

interface ImageMeasurements {
  /** The fraction of all pixels that are red. */
  redRatio: number;
  /** The fraction of both diagonals that is neither background nor white, as under a translucent red or grey cross. */
  crossRatio: number;
  hasBlackBackground: boolean;
}

function isRed([red, green, blue]: Pixel): boolean {
  return red - Math.max(green, blue) > SAMPLING.minRedExcess && Math.abs(green - blue) < SAMPLING.colorTolerance;
}

function getRatio(pixels: Pixel[], isCounted: (pixel: Pixel) => boolean): number {
  return pixels.filter(isCounted).length / pixels.length;
}

async function measureImage(imageBytes: Uint8Array): Promise<ImageMeasurements> {
  const { sidePx, colorTolerance, whiteLevel, blackLevel } = SAMPLING;
  const channels = await sharp(imageBytes)
    .flatten({ background: "white" })
    .resize(sidePx, sidePx, { fit: "fill", kernel: "nearest" })
    .toColourspace("srgb")
    .raw()
    .toBuffer();
  const pixels = Array.from({ length: sidePx * sidePx }, (_, index): Pixel => [
    channels[index * 3],
    channels[index * 3 + 1],
    channels[index * 3 + 2],
  ]);
  const getPixel = (x: number, y: number) => pixels[y * sidePx + x];
  const [middle, last] = [sidePx / 2, sidePx - 1];

  // A cross never reaches the middle of an edge, but a white figure can.
  const [background] = [getPixel(middle, 0), getPixel(0, middle), getPixel(last, middle), getPixel(middle, last)].sort(
    (first, second) => Math.max(...first) - Math.max(...second),
  );
  const diagonals = Array.from({ length: sidePx }, (_, x) => [getPixel(x, x), getPixel(x, last - x)]).slice(2, -2);
  const isTinted = (pixel: Pixel) =>
    Math.min(...pixel) < whiteLevel &&
    pixel.some((value, channel) => Math.abs(value - background[channel]) > colorTolerance);
  return {
    redRatio: getRatio(pixels, isRed),
    crossRatio: getRatio(diagonals.flat(), isTinted),
    hasBlackBackground: Math.max(...background) < blackLevel,
  };
}

/**
 * Sclera draws many pictures plain (on black), coloured (green for "allowed") and negated (red or crossed out, for
 * "not allowed"). The file name does not say which, so the pixels decide.
 */
export async function classifyVariant(
  imageBytes: Uint8Array,
  keyword: string,
  imageCache: ImageCache,
): Promise<"plain" | "colored" | "negated"> {
  const json = await imageCache(imageBytes, SAMPLING, async () =>
    Buffer.from(JSON.stringify(await measureImage(imageBytes))),
  );
  const { redRatio, crossRatio, hasBlackBackground }: ImageMeasurements = JSON.parse(json.toString());
  const minRedRatio = RED_SUBJECT_PATTERN.test(keyword) ? MIN_RED_BACKGROUND_RATIO : MIN_RED_MARK_RATIO;
  if (crossRatio >= MIN_CROSS_RATIO || redRatio >= minRedRatio) {
    return "negated";
  }
  return hasBlackBackground ? "plain" : "colored";
}

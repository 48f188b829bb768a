import sharp from "sharp";
import type { ImageRecord } from "@/domain/symbols/symbol-index";
import type { ImageCache } from "./image-cache";

/** The quality keeps the three sets under 150 MB. A higher effort saves little and takes twice as long. */
const ENCODING = { vectorSidePx: 480, webp: { quality: 68, effort: 2 } };
/** Android copies a whole pack to its cache on first use. */
const MAX_PACK_BYTE_COUNT = 2_500_000;

/** Returns the image as WebP on white. A bitmap keeps its size. */
export function encodeSymbolImage(imageBytes: Uint8Array, imageCache: ImageCache): Promise<Buffer> {
  return imageCache(imageBytes, ENCODING, async () => {
    const image = sharp(imageBytes);
    const isVector = (await image.metadata()).format === "svg";
    return image
      .resize(ENCODING.vectorSidePx, ENCODING.vectorSidePx, { fit: "inside", withoutEnlargement: !isVector })
      .flatten({ background: "white" })
      .webp(ENCODING.webp)
      .toBuffer();
  });
}

export function packImages(images: { symbolId: string; bytes: Buffer }[]): { packs: Buffer[]; records: ImageRecord[] } {
  const packParts: Buffer[][] = [[]];
  const records: ImageRecord[] = [];
  let byteOffset = 0;
  for (const { symbolId, bytes } of images) {
    if (byteOffset + bytes.length > MAX_PACK_BYTE_COUNT) {
      packParts.push([]);
      byteOffset = 0;
    }
    const packNumber = packParts.length - 1;
    packParts[packNumber].push(bytes);
    records.push([symbolId, packNumber, byteOffset, bytes.length]);
    byteOffset += bytes.length;
  }
  return { packs: packParts.map((parts) => Buffer.concat(parts)), records };
}

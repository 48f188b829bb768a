import { IMAGE_EXTENSIONS, JPEG_QUALITY } from "@/domain/image";
import type { EncodedImage, EncodeOptions, ImageCodec } from "@/platform/image-codec";
import { readBlob, writeCacheBlob } from "./file-store";

async function encodeBitmap(
  bitmap: ImageBitmap,
  { size, rotationDegrees, format }: EncodeOptions,
): Promise<EncodedImage> {
  const { width, height } = rotationDegrees === 90 ? { width: size.height, height: size.width } : size;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (context === null) {
    throw new Error(`No 2D context is available for a ${width}×${height} canvas`);
  }
  context.imageSmoothingQuality = "high";
  context.translate(width / 2, height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(bitmap, -size.width / 2, -size.height / 2, size.width, size.height);
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY });
  return { uri: await writeCacheBlob(blob, IMAGE_EXTENSIONS[format]), width, height };
}

export const imageCodec: ImageCodec = {
  async decodeImage(uri) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    return {
      width: bitmap.width,
      height: bitmap.height,
      encodeImage: (options) => encodeBitmap(bitmap, options),
      releaseImage: () => bitmap.close(),
    };
  },
};

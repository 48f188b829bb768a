import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { type ImageFormat, JPEG_QUALITY } from "@/domain/image";
import type { EncodedImage, EncodeOptions, ImageCodec } from "@/platform/image-codec";

const SAVE_FORMATS: Record<ImageFormat, SaveFormat> = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Releases `context`, which would otherwise hold a full-size bitmap until garbage collection. */
async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeImage(source: ImageRef, { size, rotationDegrees, format }: EncodeOptions): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(source);
  if (size.width !== source.width || size.height !== source.height) {
    context.resize(size);
  }
  if (rotationDegrees !== 0) {
    context.rotate(rotationDegrees);
  }
  const image = await renderImage(context);
  try {
    const { uri, width, height } = await image.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
    return { uri, width, height };
  } finally {
    image.release();
  }
}

export const imageCodec: ImageCodec = {
  async decodeImage(uri) {
    const image = await renderImage(ImageManipulator.manipulate(uri));
    return {
      width: image.width,
      height: image.height,
      encodeImage: (options) => encodeImage(image, options),
      releaseImage: () => image.release(),
    };
  },
};

import type { ImageFormat, ImageSize } from "@/domain/image";

export interface EncodeOptions {
  /** The size before rotation. It has the decoded image's aspect ratio. */
  size: ImageSize;
  /** Clockwise. */
  rotationDegrees: 0 | 90;
  format: ImageFormat;
}

export interface EncodedImage extends ImageSize {
  /** The absolute URI of a new cache file that holds pixels and no metadata. Full storage can truncate it. */
  uri: string;
}

/** Upright pixels in memory: EXIF orientation is already applied. */
interface DecodedImage extends ImageSize {
  encodeImage(options: EncodeOptions): Promise<EncodedImage>;
  releaseImage(): void;
}

export interface ImageCodec {
  decodeImage(uri: string): Promise<DecodedImage>;
}

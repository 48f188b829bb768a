export const MAX_IMAGE_SIDE_PX = 1600;
/** From 0 to 1. */
export const JPEG_QUALITY = 0.8;

export interface ImageSize {
  width: number;
  height: number;
}

export type ImageFormat = "jpeg" | "png";

export const IMAGE_EXTENSIONS: Record<ImageFormat, string> = { jpeg: "jpg", png: "png" };

/** Matches the first 12 bytes of a PNG, GIF, WebP or AVIF file. */
const TRANSPARENT_FORMAT_SIGNATURE = /^(\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavif)/s;

const END_MARKERS: Record<ImageFormat, number[]> = { jpeg: [0xff, 0xd9], png: [0xae, 0x42, 0x60, 0x82] };

/** Returns the largest size with the aspect ratio of `size` that fits `bounds`. It can be larger than `size`. */
export function fitSize(size: ImageSize, bounds: ImageSize): ImageSize {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: Math.max(1, Math.round(size.width * scale)), height: Math.max(1, Math.round(size.height * scale)) };
}

/** Reduces `size` to a longest side of `maxSidePx`. Never enlarges it. */
export function limitSize({ width, height }: ImageSize, maxSidePx: number): ImageSize {
  return fitSize({ width, height }, { width: Math.min(width, maxSidePx), height: Math.min(height, maxSidePx) });
}

/** Returns "png" for a source format that can be transparent, because JPEG turns transparency black on Android. */
export function selectStoredFormat(sourceBytes: Uint8Array): ImageFormat {
  return TRANSPARENT_FORMAT_SIGNATURE.test(String.fromCharCode(...sourceBytes.subarray(0, 12))) ? "png" : "jpeg";
}

export function hasEndMarker(bytes: Uint8Array, format: ImageFormat): boolean {
  const marker = END_MARKERS[format];
  return marker.every((byte, index) => bytes[bytes.length - marker.length + index] === byte);
}

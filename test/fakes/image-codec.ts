import { randomUUID } from "node:crypto";
import { createJpegBytes } from "./jpeg-bytes";

export const UNDECODABLE_IMAGE_BYTES = new Uint8Array(Buffer.from("undecodable"));

/** Returns a file whose size the fake codec can read. Equal arguments give equal bytes. */
export function createImageBytes({ name = randomUUID(), width = 4000, height = 3000, format = "jpeg" } = {}) {
  const content = `<${name} ${width}x${height}>`;
  const pngBytes = new Uint8Array([0x89, ...Buffer.from(`PNG${content}IEND`), 0xae, 0x42, 0x60, 0x82]);
  return format === "png" ? pngBytes : createJpegBytes(content);
}

/** Returns the name and size that createImageBytes wrote. Any other file is an unnamed 300×300 image. */
export function parseImageBytes(bytes) {
  const [, name = "unnamed", width = 300, height = 300] =
    /<(.+) (\d+)x(\d+)>/.exec(Buffer.from(bytes).toString()) ?? [];
  return { name, width: Number(width), height: Number(height) };
}

export function createFakeImageCodec(fileStore) {
  const codec = {
    unreleasedImageCount: 0,
    async decodeImage(sourceUri) {
      const sourceBytes = await fileStore.readFile(sourceUri);
      if (Buffer.compare(sourceBytes, UNDECODABLE_IMAGE_BYTES) === 0) {
        throw new Error(`Cannot decode ${sourceUri}`);
      }
      const { name, ...sourceSize } = parseImageBytes(sourceBytes);
      codec.unreleasedImageCount += 1;
      return {
        ...sourceSize,
        async encodeImage({ size, rotationDegrees, format }) {
          const encodedSize = rotationDegrees === 90 ? { width: size.height, height: size.width } : size;
          const uri = `${fileStore.cacheDirectoryUri}${randomUUID()}.${format}`;
          await fileStore.writeFile(uri, createImageBytes({ name, format, ...encodedSize }));
          return { uri, ...encodedSize };
        },
        releaseImage() {
          codec.unreleasedImageCount -= 1;
        },
      };
    },
  };
  return codec;
}

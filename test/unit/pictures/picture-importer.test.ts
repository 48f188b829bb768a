import { selectStoredFormat } from "@/domain/image";
import { StorageWriteError } from "@/services/storage-write-error";
import { createTemporaryUri } from "@/services/temporary-files";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { createImageBytes } from "@/test/fakes/image-codec";
import { launchServices, listStoredMediaUris } from "@/test/support/storage";

let platform, pictureImporter;

beforeEach(async () => {
  platform = createFakePlatform();
  ({ pictureImporter } = await launchServices(platform));
});

async function writeCacheFile(bytes) {
  const uri = createTemporaryUri(platform, "picked.jpeg");
  await platform.fileStore.writeFile(uri, bytes);
  return uri;
}

async function importImage(imageOptions) {
  return pictureImporter.importPicture(await writeCacheFile(createImageBytes(imageOptions)), "gallery");
}

test.each([
  { width: 4000, height: 3000, expectedSize: [1600, 1200] },
  { width: 3000, height: 4000, expectedSize: [1200, 1600] },
  { width: 4608, height: 1976, expectedSize: [1600, 686] },
  { width: 640, height: 480, expectedSize: [640, 480] },
])("stores a $width×$height image at $expectedSize", async ({ width, height, expectedSize }) => {
  const { imageWidth, imageHeight } = await importImage({ width, height });

  expect([imageWidth, imageHeight]).toEqual(expectedSize);
});

test.each([
  { signature: "\x89PNG\r\n", expectedFormat: "png" },
  { signature: "GIF89a", expectedFormat: "png" },
  { signature: "RIFF\n\0\0\0WEBP", expectedFormat: "png" },
  { signature: "\xff\xd8\xff", expectedFormat: "jpeg" },
  { signature: "\0\0\0\x18ftypheic", expectedFormat: "jpeg" },
])("selects $expectedFormat for file signature %#", ({ signature, expectedFormat }) => {
  expect(selectStoredFormat(Buffer.from(signature, "latin1"))).toBe(expectedFormat);
});

test("gives two imports of one file the same sourceImageId", async () => {
  const [first, second] = [await importImage({ name: "beach" }), await importImage({ name: "beach" })];

  expect(first.sourceImageId).toBe(second.sourceImageId);
});

test("keeps a rotated PNG a PNG, with its sides swapped", async () => {
  const { imageUri } = await importImage({ width: 800, height: 600, format: "png" });

  expect(await pictureImporter.rotateImage(imageUri)).toEqual({
    imageUri: expect.stringMatching(/\.png$/),
    imageWidth: 600,
    imageHeight: 800,
  });
});

test("stores nothing when the encoder wrote a truncated file", async () => {
  const uri = await writeCacheFile(createImageBytes().subarray(0, 10));
  const size = { width: 10, height: 10 };
  platform.imageCodec.decodeImage = async () => ({
    ...size,
    encodeImage: async () => ({ uri, ...size }),
    releaseImage() {},
  });

  await expect(importImage()).rejects.toThrow(StorageWriteError);

  expect(await listStoredMediaUris(platform)).toEqual([]);
});

test("releases the decoded image when storage is full", async () => {
  const uri = await writeCacheFile(createImageBytes());
  platform.storageFaults.isStorageFull = true;

  await expect(pictureImporter.importPicture(uri, "camera")).rejects.toThrow(StorageWriteError);

  expect(platform.imageCodec.unreleasedImageCount).toBe(0);
});

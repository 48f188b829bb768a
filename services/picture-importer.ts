import {
  hasEndMarker,
  IMAGE_EXTENSIONS,
  type ImageFormat,
  limitSize,
  MAX_IMAGE_SIDE_PX,
  selectStoredFormat,
} from "@/domain/image";
import type { Picture } from "@/domain/story";
import type { AppPlatform } from "@/platform/app-platform";
import type { EncodedImage, EncodeOptions } from "@/platform/image-codec";
import { getFileExtension } from "@/utils/get-file-extension";
import { ignoreError } from "@/utils/ignore-error";
import type { MediaStore } from "./media-store";
import { runStorageWrite, StorageWriteError } from "./storage-write-error";

type StoredImage = Pick<Picture, "imageUri" | "imageWidth" | "imageHeight">;
type Encoding = Omit<EncodeOptions, "size">;

/** Rejects with StorageWriteError when storage fails, and with the codec's error for an undecodable file. */
export interface PictureImporter {
  /** Stores the image at the absolute `sourceUri` upright, reduced and without metadata. The source file is kept. */
  importPicture(sourceUri: string, source: Picture["source"]): Promise<Picture>;
  /** Stores a copy that is turned 90 degrees clockwise. */
  rotateImage(imageUri: string): Promise<StoredImage>;
}

export function createPictureImporter(
  { cryptoProvider, fileStore, imageCodec }: AppPlatform,
  mediaStore: MediaStore,
): PictureImporter {
  async function reencodeImage(sourceUri: string, encoding: Encoding): Promise<EncodedImage> {
    const image = await imageCodec.decodeImage(sourceUri);
    try {
      const size = limitSize(image, MAX_IMAGE_SIDE_PX);
      return await runStorageWrite("the cache directory", () => image.encodeImage({ ...encoding, size }));
    } finally {
      image.releaseImage();
    }
  }

  async function storeImage(sourceUri: string, encoding: Encoding): Promise<StoredImage> {
    const { uri, width, height } = await reencodeImage(sourceUri, encoding);
    try {
      if (!hasEndMarker(await fileStore.readFile(uri), encoding.format)) {
        throw new StorageWriteError(uri, new Error(`The ${encoding.format} end marker is missing`));
      }
      const imageUri = await mediaStore.addFile(uri, IMAGE_EXTENSIONS[encoding.format]);
      return { imageUri, imageWidth: width, imageHeight: height };
    } catch (error) {
      await fileStore.deleteFile(uri).catch(ignoreError);
      throw error;
    }
  }

  return {
    async importPicture(sourceUri, source) {
      const sourceBytes = await fileStore.readFile(sourceUri);
      const sourceImageId = await cryptoProvider.hashBytes(sourceBytes);
      // The asset build flattens symbols on white, so they have no transparency to keep.
      const format: ImageFormat = source === "symbol" ? "jpeg" : selectStoredFormat(sourceBytes);
      const image = await storeImage(sourceUri, { format, rotationDegrees: 0 });
      return { ...image, source, sourceImageId, symbolSet: null, symbolId: null, imageCredit: null };
    },
    rotateImage(imageUri) {
      const format = getFileExtension(imageUri) === IMAGE_EXTENSIONS.png ? "png" : "jpeg";
      return storeImage(mediaStore.resolveUri(imageUri), { format, rotationDegrees: 90 });
    },
  };
}

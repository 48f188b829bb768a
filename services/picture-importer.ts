import { IMAGE_EXTENSIONS, type ImageFormat, MAX_IMAGE_SIDE_PX, selectStoredFormat } from "@/domain/image";
import type { Picture } from "@/domain/story";
import type { AppPlatform } from "@/platform/app-platform";
import type { EncodeOptions } from "@/platform/image-codec";
import { getFileExtension } from "@/utils/get-file-extension";
import { ignoreError } from "@/utils/ignore-error";
import type { MediaStore } from "./media-store";
import { reencodeImage } from "./reencode-image";

type StoredImage = Pick<Picture, "imageUri" | "imageWidth" | "imageHeight">;
type Encoding = Omit<EncodeOptions, "size">;

/** Rejects with StorageWriteError when storage fails, and with the codec's error for an undecodable file. */
export interface PictureImporter {
  /** Stores the image at the absolute `sourceUri` upright, reduced and without metadata. The source file is kept. */
  importPicture(sourceUri: string, source: Picture["source"]): Promise<Picture>;
  /** Stores a copy that is turned 90 degrees clockwise. */
  rotateImage(imageUri: string): Promise<StoredImage>;
}

export function createPictureImporter(platform: AppPlatform, mediaStore: MediaStore): PictureImporter {
  const { cryptoProvider, fileStore } = platform;

  async function storeImage(sourceUri: string, encoding: Encoding): Promise<StoredImage> {
    const { uri, width, height } = await reencodeImage(platform, sourceUri, {
      ...encoding,
      maxSidePx: MAX_IMAGE_SIDE_PX,
    });
    try {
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

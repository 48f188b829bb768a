import { hasEndMarker, limitSize } from "@/domain/image";
import type { AppPlatform } from "@/platform/app-platform";
import type { EncodedImage, EncodeOptions } from "@/platform/image-codec";
import { ignoreError } from "@/utils/ignore-error";
import { runStorageWrite, StorageWriteError } from "./storage-write-error";

interface ReencodeOptions extends Omit<EncodeOptions, "size"> {
  maxSidePx: number;
}

/**
 * Writes a reduced copy of the image at `sourceUri` to the cache directory. The caller moves or deletes that file.
 * Rejects with StorageWriteError when storage fails, and with the codec's error for an absent or undecodable file.
 */
export async function reencodeImage(
  { fileStore, imageCodec }: Pick<AppPlatform, "fileStore" | "imageCodec">,
  sourceUri: string,
  { maxSidePx, ...encoding }: ReencodeOptions,
): Promise<EncodedImage & { bytes: Uint8Array }> {
  const image = await imageCodec.decodeImage(sourceUri);
  const encodedImage = await runStorageWrite("the cache directory", () =>
    image.encodeImage({ ...encoding, size: limitSize(image, maxSidePx) }),
  ).finally(() => image.releaseImage());

  const bytes = await fileStore.readFile(encodedImage.uri);
  if (!hasEndMarker(bytes, encoding.format)) {
    await fileStore.deleteFile(encodedImage.uri).catch(ignoreError);
    throw new StorageWriteError(encodedImage.uri, new Error(`The ${encoding.format} end marker is missing`));
  }
  return { ...encodedImage, bytes };
}

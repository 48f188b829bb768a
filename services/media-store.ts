import type { AppPlatform } from "@/platform/app-platform";
import { getFileExtension } from "@/utils/get-file-extension";
import { ignoreError } from "@/utils/ignore-error";
import { runStorageWrite } from "./storage-write-error";

const MEDIA_DIRECTORY = "media/";
/** Holds media whose records were lost. No clean-up deletes from it. */
const RECOVERED_DIRECTORY = "recovered/";

/**
 * Immutable picture and recording files with generated names. A media URI is relative to the document directory.
 * Functions that add a file return its media URI and reject with StorageWriteError.
 */
export interface MediaStore {
  /** Returns the absolute URI for this launch. */
  resolveUri(mediaUri: string): string;
  hasMedia(mediaUri: string): Promise<boolean>;
  /** `extension` has no leading dot. */
  addBytes(bytes: Uint8Array, extension: string): Promise<string>;
  /** Moves the file at the absolute `sourceUri` into the store. */
  addFile(sourceUri: string, extension: string): Promise<string>;
  copyMedia(mediaUri: string): Promise<string>;
  /** Never rejects: deleteUnreferencedMedia removes what is left at a later launch. */
  deleteMedia(mediaUris: readonly string[]): Promise<void>;
  /** Never rejects. Functions that add a file wait for it, so it cannot delete a new file. */
  deleteUnreferencedMedia(referencedUris: ReadonlySet<string>): Promise<void>;
  /** Moves unreferenced media to the recovered directory. */
  recoverUnreferencedMedia(referencedUris: ReadonlySet<string>): Promise<void>;
  listRecoveredMediaUris(): Promise<string[]>;
}

/** Returns a unique media URI that has no file, for which the app shows the picture or the recording as missing. */
export function createMissingMediaUri(uuid: string, extension: string): string {
  return `missing/${uuid}.${extension}`;
}

export function createMediaStore({
  fileStore,
  cryptoProvider,
}: Pick<AppPlatform, "fileStore" | "cryptoProvider">): MediaStore {
  let pendingCleanUp: Promise<void> = Promise.resolve();

  function resolveUri(mediaUri: string): string {
    return fileStore.documentDirectoryUri + mediaUri;
  }

  async function createMedia(extension: string, writeFile: (targetUri: string) => Promise<void>): Promise<string> {
    await pendingCleanUp;
    // The time prefix keeps recovered files in the order in which they were added.
    const mediaUri = `${MEDIA_DIRECTORY}${Date.now()}-${cryptoProvider.createUuid()}.${extension}`;
    await runStorageWrite(mediaUri, () => writeFile(resolveUri(mediaUri)));
    return mediaUri;
  }

  async function deleteMedia(mediaUris: readonly string[]): Promise<void> {
    await Promise.allSettled(mediaUris.map((mediaUri) => fileStore.deleteFile(resolveUri(mediaUri))));
  }

  async function listDirectory(directory: string): Promise<string[]> {
    const fileNames = await fileStore.listFileNames(resolveUri(directory));
    return fileNames.map((fileName) => directory + fileName);
  }

  async function listUnreferencedUris(referencedUris: ReadonlySet<string>): Promise<string[]> {
    return (await listDirectory(MEDIA_DIRECTORY)).filter((mediaUri) => !referencedUris.has(mediaUri));
  }

  return {
    resolveUri,
    deleteMedia,
    hasMedia: async (mediaUri) => (await fileStore.getFileSize(resolveUri(mediaUri))) !== null,
    addBytes: (bytes, extension) => createMedia(extension, (targetUri) => fileStore.writeFile(targetUri, bytes)),
    addFile: (sourceUri, extension) => createMedia(extension, (targetUri) => fileStore.moveFile(sourceUri, targetUri)),
    copyMedia: (mediaUri) =>
      createMedia(getFileExtension(mediaUri), (targetUri) => fileStore.copyFile(resolveUri(mediaUri), targetUri)),
    deleteUnreferencedMedia(referencedUris) {
      pendingCleanUp = listUnreferencedUris(referencedUris).then(deleteMedia, ignoreError);
      return pendingCleanUp;
    },
    async recoverUnreferencedMedia(referencedUris) {
      for (const mediaUri of await listUnreferencedUris(referencedUris)) {
        const targetUri = resolveUri(mediaUri.replace(MEDIA_DIRECTORY, RECOVERED_DIRECTORY));
        await runStorageWrite(targetUri, () => fileStore.moveFile(resolveUri(mediaUri), targetUri));
      }
    },
    listRecoveredMediaUris: async () => (await listDirectory(RECOVERED_DIRECTORY)).sort(),
  };
}

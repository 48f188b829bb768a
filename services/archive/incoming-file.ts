import { ArchiveError } from "@/domain/archive/archive-error";
import type { AppPlatform } from "@/platform/app-platform";
import type { FileStore } from "@/platform/file-store";
import { StorageWriteError } from "@/services/storage-write-error";
import { createTemporaryUri } from "@/services/temporary-files";
import { ignoreError } from "@/utils/ignore-error";

/** Another app chooses the URI that it sends, and could otherwise name a story's file through the cache directory. */
const PARENT_SEGMENT_PATTERN = /(\.|%2e){2}(\/|%2f)/i;
/** iOS copies an opened file to this subdirectory of the document directory, and never deletes it. */
const INBOX_DIRECTORY = "Inbox/";

/** On iOS, /var is a symbolic link to /private/var, and URIs use either path. */
function normalizeFileUri(uri: string): string {
  return uri.replace("file:///private/", "file:///");
}

/** Whether `sourceUri` is a copy that the document picker or iOS made for this app, and not the user's original. */
function isLocalCopy({ cacheDirectoryUri, documentDirectoryUri }: FileStore, sourceUri: string): boolean {
  const isInCopyDirectory = [cacheDirectoryUri, documentDirectoryUri + INBOX_DIRECTORY].some((directoryUri) =>
    normalizeFileUri(sourceUri).startsWith(normalizeFileUri(directoryUri)),
  );
  return isInCopyDirectory && !PARENT_SEGMENT_PATTERN.test(sourceUri);
}

async function copyIncomingFile(platform: AppPlatform, sourceUri: string): Promise<string> {
  const { fileStore } = platform;
  const targetUri = createTemporaryUri(platform, "incoming");
  try {
    await fileStore.copyFile(sourceUri, targetUri);
    return targetUri;
  } catch (error) {
    // The file system reports no cause. When the source is readable, it is the write that failed.
    const sourceByteCount = await fileStore.getFileSize(sourceUri).catch(() => null);
    throw sourceByteCount === null
      ? new ArchiveError("inaccessibleFile", `File ${sourceUri} cannot be read`, { cause: error })
      : new StorageWriteError(targetUri, error);
  }
}

/** Calls `readFile` with a URI that allows range reads, which another app's URI does not. */
export async function readIncomingFile<Result>(
  platform: AppPlatform,
  sourceUri: string,
  readFile: (localUri: string) => Promise<Result>,
): Promise<Result> {
  if (isLocalCopy(platform.fileStore, sourceUri)) {
    return readFile(sourceUri);
  }
  const localUri = await copyIncomingFile(platform, sourceUri);
  try {
    return await readFile(localUri);
  } finally {
    await platform.fileStore.deleteFile(localUri).catch(ignoreError);
  }
}

/** Deletes the file at `sourceUri` unless it is the user's original. Never rejects. */
export async function deleteIncomingCopy({ fileStore }: AppPlatform, sourceUri: string): Promise<void> {
  if (isLocalCopy(fileStore, sourceUri)) {
    await fileStore.deleteFile(sourceUri).catch(ignoreError);
  }
}

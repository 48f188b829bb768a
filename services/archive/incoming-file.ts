import { ArchiveError } from "@/domain/archive/archive-error";
import type { AppPlatform } from "@/platform/app-platform";
import { StorageWriteError } from "@/services/storage-write-error";
import { createTemporaryUri } from "@/services/temporary-files";
import { ignoreError } from "@/utils/ignore-error";

/** Another app chooses the URI that it sends, and could otherwise name a story's file through the cache directory. */
const PARENT_SEGMENT_PATTERN = /(\.|%2e){2}(\/|%2f)/i;
/** iOS copies an opened file there and never deletes it. The URI's prefix can differ from documentDirectoryUri. */
const INBOX_URI_PATTERN = /^file:.*\/Documents\/Inbox\//;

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

/**
 * Calls `readFile` with a URI that allows range reads, which another app's URI does not. The document picker's result
 * is already a copy in the cache directory.
 */
export async function readIncomingFile<Result>(
  platform: AppPlatform,
  sourceUri: string,
  readFile: (localUri: string) => Promise<Result>,
): Promise<Result> {
  if (sourceUri.startsWith(platform.fileStore.cacheDirectoryUri)) {
    return readFile(sourceUri);
  }
  const localUri = await copyIncomingFile(platform, sourceUri);
  try {
    return await readFile(localUri);
  } finally {
    await platform.fileStore.deleteFile(localUri).catch(ignoreError);
  }
}

/** Deletes the file at `sourceUri` if it is a copy that the picker or iOS made for this app. Never rejects. */
export async function deleteIncomingCopy({ fileStore }: AppPlatform, sourceUri: string): Promise<void> {
  const isOwnCopy = sourceUri.startsWith(fileStore.cacheDirectoryUri) || INBOX_URI_PATTERN.test(sourceUri);
  if (isOwnCopy && !PARENT_SEGMENT_PATTERN.test(sourceUri)) {
    await fileStore.deleteFile(sourceUri).catch(ignoreError);
  }
}

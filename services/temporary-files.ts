import type { AppPlatform } from "@/platform/app-platform";

const TEMPORARY_DIRECTORY = "temporary/";

/** Returns an unused absolute URI that ends with `fileName`. The file is deleted at the next launch. */
export function createTemporaryUri(
  { fileStore, cryptoProvider }: Pick<AppPlatform, "fileStore" | "cryptoProvider">,
  fileName: string,
): string {
  const directoryUri = `${fileStore.cacheDirectoryUri}${TEMPORARY_DIRECTORY}${cryptoProvider.createUuid()}/`;
  return directoryUri + encodeURIComponent(fileName);
}

/** Deletes the content of the temporary directory `directoryName`, and returns the absolute URI of `fileName` in it. */
export async function createExclusiveTemporaryUri(
  { fileStore }: Pick<AppPlatform, "fileStore">,
  directoryName: string,
  fileName: string,
): Promise<string> {
  const directoryUri = `${fileStore.cacheDirectoryUri}${TEMPORARY_DIRECTORY}${directoryName}/`;
  await fileStore.deleteDirectory(directoryUri);
  return directoryUri + encodeURIComponent(fileName);
}

export function deleteTemporaryFiles({ fileStore }: Pick<AppPlatform, "fileStore">): Promise<void> {
  return fileStore.deleteDirectory(fileStore.cacheDirectoryUri + TEMPORARY_DIRECTORY);
}

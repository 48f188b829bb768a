import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { getAssetModule, listAssetNames } from "@/assets/generated-modules";
import type { BundledAssets } from "@/platform/bundled-assets";
import { createTaskQueue } from "@/utils/task-queue";
import { fileStore } from "./file-store";

// On Android each load hashes the whole asset or copies it to the cache directory, from which it can be evicted.
const loadedFiles = new Map<string, File>();
// Concurrent loads of one asset would write the same cache file.
const enqueueTask = createTaskQueue();

async function loadAssetFile(assetName: string): Promise<File> {
  const { localUri } = await Asset.fromModule(getAssetModule(assetName)).downloadAsync();
  if (localUri === null) {
    throw new Error(`Asset ${assetName} has no localUri after loading`);
  }
  const file = new File(localUri);
  loadedFiles.set(assetName, file);
  return file;
}

function getAssetFile(assetName: string): Promise<File> {
  return enqueueTask(async () => {
    const file = loadedFiles.get(assetName);
    return file?.exists ? file : loadAssetFile(assetName);
  });
}

export const bundledAssets: BundledAssets = {
  listAssetNames,
  readAssetText: async (assetName) => (await getAssetFile(assetName)).text(),
  readAssetRange: async (assetName, byteOffset, byteCount) =>
    fileStore.readFileRange((await getAssetFile(assetName)).uri, byteOffset, byteCount),
};

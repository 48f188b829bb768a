import { Asset } from "expo-asset";
import { bundledAssets } from "@/platform/expo/bundled-assets";
import { disk, resetDisk } from "./mocks/expo-file-system";

jest.mock("expo-file-system", () => require("./mocks/expo-file-system"));
jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock("@/assets/generated-modules", () => ({ getAssetModule: () => 1 }));

const CACHED_PACK_URI = "file:///cache/ExponentAsset-1.pack";
const downloadAsync = jest.fn(async () => {
  disk.files.set(CACHED_PACK_URI, [1, 2, 3, 4]);
  return { localUri: CACHED_PACK_URI };
});

async function readPackRange() {
  return [...(await bundledAssets.readAssetRange("stories_0.pack", 1, 2))];
}

beforeEach(() => {
  resetDisk();
  downloadAsync.mockClear();
  Asset.fromModule.mockReturnValue({ downloadAsync });
});

test("loads a pack once for concurrent reads", async () => {
  await Promise.all([readPackRange(), readPackRange(), readPackRange()]);

  expect(downloadAsync).toHaveBeenCalledTimes(1);
});

test("reads a pack that the system evicted from the cache", async () => {
  await readPackRange();

  disk.files.delete(CACHED_PACK_URI);

  expect(await readPackRange()).toEqual([2, 3]);
});

test("loads a pack again after a failed load", async () => {
  downloadAsync.mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(readPackRange()).rejects.toThrow("ENOSPC");
  expect(await readPackRange()).toEqual([2, 3]);
});

import { Asset } from "expo-asset";
import { getAssetModule, listAssetNames } from "@/assets/generated-modules";
import type { BundledAssets } from "@/platform/bundled-assets";

async function fetchAsset(assetName: string, headers?: HeadersInit): Promise<Response> {
  // Chromium's HTTP cache runs concurrent requests for one URL in sequence.
  const response = await fetch(Asset.fromModule(getAssetModule(assetName)).uri, { headers, cache: "no-store" });
  if (!response.ok) {
    throw new Error(`Request for asset ${assetName} failed with status ${response.status}`);
  }
  return response;
}

export const bundledAssets: BundledAssets = {
  listAssetNames,
  readAssetText: async (assetName) => (await fetchAsset(assetName)).text(),
  async readAssetRange(assetName, byteOffset, byteCount) {
    const response = await fetchAsset(assetName, { Range: `bytes=${byteOffset}-${byteOffset + byteCount - 1}` });
    return new Uint8Array(await response.arrayBuffer());
  },
};

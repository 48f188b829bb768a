import { PRINT_FONTS_ASSET_NAME } from "@/domain/print/print-fonts";
import { createStoryAssets } from "./story-assets";
import { SYMBOL_ASSETS } from "./symbol-assets";

export function createFakeBundledAssets() {
  /** Maps each asset name to a Buffer. */
  const assets = new Map([...Object.entries(createStoryAssets()), ...SYMBOL_ASSETS]);
  assets.set(PRINT_FONTS_ASSET_NAME, Buffer.from("@font-face {}"));

  return {
    assets,
    listAssetNames: () => [...assets.keys()],
    readAssetText: async (assetName) => assets.get(assetName).toString(),
    readAssetRange: async (assetName, byteOffset, byteCount) =>
      new Uint8Array(assets.get(assetName).subarray(byteOffset, byteOffset + byteCount)),
  };
}

/** The read-only files that `npm run assets:build` writes to assets/generated/, addressed by file name. */
export interface BundledAssets {
  listAssetNames(): string[];
  readAssetText(assetName: string): Promise<string>;
  readAssetRange(assetName: string, byteOffset: number, byteCount: number): Promise<Uint8Array>;
}

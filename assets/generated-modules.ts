const assetContext = require.context("./generated", false, /\.(pack|index)$/);

export function listAssetNames(): string[] {
  return assetContext.keys().map((key) => key.replace("./", ""));
}

/** Returns the bundler's reference to a generated asset, for Asset.fromModule. */
export function getAssetModule(assetName: string): number {
  return assetContext(`./${assetName}`);
}

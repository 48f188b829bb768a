import type { BundledAssets } from "./bundled-assets";
import type { CryptoProvider } from "./crypto-provider";
import type { FileStore } from "./file-store";
import type { KeyValueStore } from "./key-value-store";

/** Every device capability that the app uses. Each entry point hands in its own implementation. */
export interface AppPlatform {
  bundledAssets: BundledAssets;
  cryptoProvider: CryptoProvider;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
}

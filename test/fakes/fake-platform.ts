import { createTemporaryDirectory } from "@/test/support/temporary-directory";
import { createFakeBundledAssets } from "./bundled-assets";
import { createFakeCryptoProvider } from "./crypto-provider";
import { createFakeFileStore } from "./file-store";
import { createFakeKeyValueStore } from "./key-value-store";
import { createStorageFaults } from "./storage-faults";

/** Returns an AppPlatform for one freshly installed phone. Each fake adds the controls that tests need. */
export function createFakePlatform() {
  const storageFaults = createStorageFaults();

  return {
    storageFaults,
    bundledAssets: createFakeBundledAssets(),
    cryptoProvider: createFakeCryptoProvider(),
    fileStore: createFakeFileStore(createTemporaryDirectory(), storageFaults),
    keyValueStore: createFakeKeyValueStore(storageFaults),
  };
}

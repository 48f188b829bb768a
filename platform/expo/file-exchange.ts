import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import type { FileExchange } from "@/platform/file-exchange";
import { cryptoProvider } from "./crypto-provider";
import { fileStore } from "./file-store";

/** Holds the last picked file only. */
const PICKED_DIRECTORY_URI = `${fileStore.cacheDirectoryUri}picked/`;

export const fileExchange: FileExchange = {
  shareFile: (uri, { mimeType, typeIdentifier }) => shareAsync(uri, { mimeType, UTI: typeIdentifier }),
  async pickFile() {
    // Android knows no MIME type for .obz. The picker's own copy would block the main thread for a whole backup.
    const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
    if (result.canceled) {
      return null;
    }
    const copyUri = PICKED_DIRECTORY_URI + cryptoProvider.createUuid();
    await fileStore.deleteDirectory(PICKED_DIRECTORY_URI);
    await fileStore.copyFile(result.assets[0].uri, copyUri);
    return copyUri;
  },
};

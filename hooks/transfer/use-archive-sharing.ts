import { useErrorToast } from "@/hooks/use-error-toast";
import type { SharedFileType } from "@/platform/file-exchange";
import type { ExportedArchive } from "@/services/archive/export-archive";
import { usePlatform } from "@/store/services";

/** With application/zip, some Android apps rename the file to .zip. */
const ARCHIVE_FILE_TYPE: SharedFileType = {
  mimeType: "application/octet-stream",
  typeIdentifier: "org.openboardformat.obz",
};

/** Returns the function that opens the share sheet. Its outcome is unknown, so nothing reports "sent". */
export function useArchiveSharing(): (archive: ExportedArchive) => Promise<unknown> {
  const { fileExchange } = usePlatform();
  const runWithErrorToast = useErrorToast();

  return ({ uri }) => runWithErrorToast("Sharing did not open.", () => fileExchange.shareFile(uri, ARCHIVE_FILE_TYPE));
}

import { router } from "expo-router";
import { createReceivePath } from "@/domain/archive/receive-path";
import { useErrorToast } from "@/hooks/use-error-toast";
import { runStorageWrite } from "@/services/storage-write-error";
import { usePlatform } from "@/store/services";

/** Returns the function that opens the document picker, then the Receive screen for the picked file. */
export function useFilePicker(navigationMethod: "push" | "replace" = "push"): () => Promise<unknown> {
  const { fileExchange } = usePlatform();
  const runWithErrorToast = useErrorToast();

  return () =>
    runWithErrorToast("The file did not open.", async () => {
      // Picking copies the file, which fails when storage is full.
      const fileUri = await runStorageWrite("the cache directory", fileExchange.pickFile);
      if (fileUri !== null) {
        router[navigationMethod](createReceivePath(fileUri));
      }
    });
}

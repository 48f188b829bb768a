import { router } from "expo-router";
import { createReceivePath } from "@/domain/archive/receive-path";
import { useErrorToast } from "@/hooks/use-error-toast";
import { usePlatform } from "@/store/services";

/** Returns the function that opens the document picker, then the Receive screen for the picked file. */
export function useFilePicker(navigationMethod: "push" | "replace" = "push"): () => Promise<unknown> {
  const { fileExchange } = usePlatform();
  const runWithErrorToast = useErrorToast();

  return () =>
    runWithErrorToast("The file did not open.", async () => {
      const fileUri = await fileExchange.pickFile();
      if (fileUri !== null) {
        router[navigationMethod](createReceivePath(fileUri));
      }
    });
}

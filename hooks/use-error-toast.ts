import { StorageWriteError } from "@/services/storage-write-error";
import { useToast } from "@/store/toast";

/** Resolves with whether `action` succeeded. `failureMessage` says what did not happen: "The story was not saved." */
type RunWithErrorToast = (failureMessage: string, action: () => Promise<unknown>) => Promise<boolean>;

export const STORAGE_FULL_ADVICE = "The phone's storage may be full. Free some space, then try again.";

/** A failure shows `failureMessage` with advice for its cause. A later success dismisses that toast. */
export function useErrorToast(): RunWithErrorToast {
  const { showToast, dismissToast } = useToast();

  return (failureMessage, action) =>
    action().then(
      () => {
        dismissToast(failureMessage);
        return true;
      },
      (error: unknown) => {
        const advice = error instanceof StorageWriteError ? STORAGE_FULL_ADVICE : "Please try again.";
        showToast({ tone: "error", message: `${failureMessage} ${advice}` });
        return false;
      },
    );
}

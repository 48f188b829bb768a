import { usePlatform } from "@/store/services";
import { useErrorToast } from "./use-error-toast";

/** Returns the function that opens this app's page in the system settings. A failure shows a toast. */
export function useAppSettingsLink(): () => Promise<boolean> {
  const { systemSettings } = usePlatform();
  const runWithErrorToast = useErrorToast();

  return () => runWithErrorToast("The phone's settings did not open.", systemSettings.openAppSettings);
}

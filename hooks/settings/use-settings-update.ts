import type { Settings } from "@/domain/settings";
import { useErrorToast } from "@/hooks/use-error-toast";
import { useServices } from "@/store/services";

/**
 * Returns the function that applies `changes` at once and reports a failed write in a toast. It returns no promise,
 * so a control accepts the next press while the write is pending.
 */
export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  const { settingsRepository } = useServices();
  const runWithErrorToast = useErrorToast();

  return (changes) => {
    void runWithErrorToast("The change was not saved.", () => settingsRepository.updateSettings(changes));
  };
}

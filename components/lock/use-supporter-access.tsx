import { useOverlay } from "@/components/ui/overlay-provider";
import { useServices } from "@/store/services";
import { UnlockDialog } from "./unlock-dialog";

/** Returns the function that asks for the supporter code. While the lock is off, it resolves with true at once. */
export function useSupporterAccess(): () => Promise<boolean> {
  const { settingsRepository } = useServices();
  const showOverlay = useOverlay();

  return async () => {
    const { supporterCode } = settingsRepository.settings.getValue();
    if (supporterCode === null) {
      return true;
    }
    const result = await showOverlay<true>((close) => (
      <UnlockDialog expectedCode={supporterCode} onUnlock={() => close(true)} onDismiss={() => close(null)} />
    ));
    return result === true;
  };
}

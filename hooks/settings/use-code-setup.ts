import { useState } from "react";
import { isRepeatedDigitCode, RECOVERY_MESSAGE } from "@/domain/supporter-lock";
import { useToast } from "@/store/toast";
import { useSettingsUpdate } from "./use-settings-update";

interface CodeSetup {
  /** True while the second entry is awaited. */
  isConfirming: boolean;
  errorMessage: string | null;
  submitCode(code: string): void;
}

/** Stores a supporter code once it has been entered twice, then calls `onComplete`. */
export function useCodeSetup(onComplete: () => void): CodeSetup {
  const updateSettings = useSettingsUpdate();
  const { dismissToast } = useToast();
  const [firstCode, setFirstCode] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function submitCode(code: string): void {
    if (code === firstCode) {
      dismissToast(RECOVERY_MESSAGE);
      updateSettings({ supporterCode: code });
      onComplete();
    } else if (firstCode !== null) {
      setFirstCode(null);
      setErrorMessage("The codes differ. Start again.");
    } else if (isRepeatedDigitCode(code)) {
      setErrorMessage("Use 2 or more different digits.");
    } else {
      setFirstCode(code);
      setErrorMessage(null);
    }
  }

  return { isConfirming: firstCode !== null, errorMessage, submitCode };
}

import { type ReactNode, useState } from "react";
import { AppText } from "@/components/ui/app-text";
import { ScreenHeader } from "@/components/ui/screen-header";
import { RECOVERY_CHALLENGE, RECOVERY_CODE, RECOVERY_MESSAGE } from "@/domain/supporter-lock";
import { useSettingsUpdate } from "@/hooks/settings/use-settings-update";
import { useToast } from "@/store/toast";
import { CodeEntryScreen } from "./code-entry-screen";

interface CodeRecoveryScreenProps {
  onBack: () => void;
  onUnlock: () => void;
}

/** Turns the lock off without the supporter code, and changes nothing else. */
export function CodeRecoveryScreen({ onBack, onUnlock }: CodeRecoveryScreenProps): ReactNode {
  const updateSettings = useSettingsUpdate();
  const { showToast } = useToast();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function checkCode(code: string): void {
    if (code !== RECOVERY_CODE) {
      setErrorMessage("Start with the last digit.");
      return;
    }
    showToast({ tone: "info", message: RECOVERY_MESSAGE });
    updateSettings({ supporterCode: null });
    onUnlock();
  }

  return (
    <CodeEntryScreen
      header={<ScreenHeader onBack={onBack} />}
      title="Turn off the lock"
      message="Enter these digits backwards."
      errorMessage={errorMessage}
      codeLength={RECOVERY_CODE.length}
      onSubmit={checkCode}
    >
      <AppText variant="heading" color="primary" className="text-center">
        {[...RECOVERY_CHALLENGE].join(" ")}
      </AppText>
    </CodeEntryScreen>
  );
}

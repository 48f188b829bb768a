import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { CodeEntryScreen } from "./code-entry-screen";
import { CodeRecoveryScreen } from "./code-recovery-screen";

interface UnlockDialogProps {
  expectedCode: string;
  onUnlock: () => void;
  onDismiss: () => void;
}

/** Content for useOverlay. It fills the screen, because a keypad does not fit a Dialog on a small phone. */
export function UnlockDialog({ expectedCode, onUnlock, onDismiss }: UnlockDialogProps): ReactNode {
  const [isRecovering, setIsRecovering] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const handleBack = isRecovering ? () => setIsRecovering(false) : onDismiss;
  useHardwareBack(handleBack);

  function checkCode(code: string): void {
    if (code === expectedCode) {
      onUnlock();
    } else {
      setErrorMessage("Wrong code. Try again.");
    }
  }

  return (
    <View role="dialog" aria-modal aria-label="Supporter lock" onAccessibilityEscape={handleBack} className="flex-1">
      {isRecovering ? (
        <CodeRecoveryScreen onBack={handleBack} onUnlock={onUnlock} />
      ) : (
        <CodeEntryScreen
          header={
            <ScreenHeader onBack={handleBack}>
              <Button label="Forgot code" icon="help" size="pill" onPress={() => setIsRecovering(true)} />
            </ScreenHeader>
          }
          title="Enter the code"
          message="The supporter lock is on."
          errorMessage={errorMessage}
          onSubmit={checkCode}
        />
      )}
    </View>
  );
}

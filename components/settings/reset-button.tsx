import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useDialogs } from "@/components/ui/use-dialogs";
import { getResetChanges } from "@/domain/setting-changes";
import { useSettingsUpdate } from "@/hooks/settings/use-settings-update";
import { useSetting } from "@/store/settings";

export function ResetButton(): ReactNode {
  const { confirmAction } = useDialogs();
  const updateSettings = useSettingsUpdate();
  const isLocked = useSetting("supporterCode") !== null;

  async function resetSettings(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: "repeat",
      title: "Reset the settings?",
      message: isLocked ? "Your stories and the lock stay." : "Your stories stay.",
      confirmLabel: "Reset",
      cancelLabel: "Keep settings",
      cancelIcon: "check",
      isDestructive: true,
    });
    if (isConfirmed) {
      updateSettings(getResetChanges());
    }
  }

  return (
    <Button label="Reset to defaults" icon="repeat" size="medium" contentColor="destructive" onPress={resetSettings} />
  );
}

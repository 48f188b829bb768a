import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useDialogs } from "@/components/ui/use-dialogs";
import { useSettingsUpdate } from "@/hooks/settings/use-settings-update";

function openCodeSetup(): void {
  router.push("/settings/code");
}

export function LockActions({ isLocked }: { isLocked: boolean }): ReactNode {
  const { confirmAction } = useDialogs();
  const updateSettings = useSettingsUpdate();

  async function disableLock(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: "lockOpen",
      title: "Turn off the lock?",
      message: "Changes will need no code.",
      confirmLabel: "Turn off",
      cancelLabel: "Keep it on",
      cancelIcon: "lock",
    });
    if (isConfirmed) {
      updateSettings({ supporterCode: null });
    }
  }

  if (!isLocked) {
    return <Button label="Set a code" icon="lock" variant="primary" onPress={openCodeSetup} />;
  }
  return (
    <>
      <Button label="Change the code" icon="edit" variant="tinted" size="medium" onPress={openCodeSetup} />
      <Button label="Turn off the lock" icon="lockOpen" size="medium" onPress={disableLock} />
    </>
  );
}

import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useDialogs } from "@/components/ui/use-dialogs";
import { useAppSettingsLink } from "@/hooks/use-app-settings-link";

/** Replaces the recording buttons. Recording is optional here, so no notice takes space from the picture. */
export function MicrophoneDeniedButton(): ReactNode {
  const { confirmAction } = useDialogs();
  const openAppSettings = useAppSettingsLink();

  async function explainPermission(): Promise<void> {
    const shouldOpenSettings = await confirmAction({
      icon: "settings",
      title: "The microphone is not allowed",
      message: "To record, allow it in the phone's settings. You can still tell the story.",
      confirmLabel: "Open settings",
      cancelLabel: "Not now",
    });
    if (shouldOpenSettings) {
      await openAppSettings();
    }
  }

  return (
    <Button
      label="Microphone is off"
      icon="microphoneOff"
      size="stacked"
      contentColor="warning"
      className="flex-2"
      onPress={explainPermission}
    />
  );
}

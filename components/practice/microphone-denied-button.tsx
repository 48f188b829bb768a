import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useDialogs } from "@/components/ui/use-dialogs";
import { useErrorToast } from "@/hooks/use-error-toast";
import { usePlatform } from "@/store/services";

/** Replaces the recording buttons. Recording is optional here, so no notice takes space from the picture. */
export function MicrophoneDeniedButton(): ReactNode {
  const { systemSettings } = usePlatform();
  const { confirmAction } = useDialogs();
  const runWithErrorToast = useErrorToast();

  async function explainPermission(): Promise<void> {
    const shouldOpenSettings = await confirmAction({
      icon: "settings",
      title: "The microphone is not allowed",
      message: "To record, allow it in the phone's settings. You can still tell the story.",
      confirmLabel: "Open settings",
      cancelLabel: "Not now",
    });
    if (shouldOpenSettings) {
      await runWithErrorToast("The phone's settings did not open.", systemSettings.openAppSettings);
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

import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Dialog } from "@/components/ui/dialog";
import { IconChip } from "@/components/ui/icon-chip";
import type { PickRequest } from "@/domain/draft";
import { useAppSettingsLink } from "@/hooks/use-app-settings-link";

const EXPLANATIONS = {
  camera: {
    title: "The camera is not allowed",
    message: "To take photos, allow it in the phone's settings. Gallery and Symbols still work.",
  },
  gallery: {
    title: "Photos are not allowed",
    message: "To choose photos, allow them in the phone's settings. Symbols still work.",
  },
};

interface SourceDeniedDialogProps {
  source: PickRequest["source"];
  onClose: () => void;
}

export function SourceDeniedDialog({ source, onClose }: SourceDeniedDialogProps): ReactNode {
  const openAppSettings = useAppSettingsLink();

  async function openSettings(): Promise<void> {
    onClose();
    await openAppSettings();
  }

  return (
    <Dialog illustration={<IconChip icon={source} tone="warning" />} {...EXPLANATIONS[source]} onDismiss={onClose}>
      <ButtonRow>
        <Button label="Not now" icon="close" className="min-w-40 grow" onPress={onClose} />
        <Button label="Open settings" icon="settings" variant="primary" className="grow" onPress={openSettings} />
      </ButtonRow>
    </Dialog>
  );
}

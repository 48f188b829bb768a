import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Dialog } from "@/components/ui/dialog";
import { IconChip } from "@/components/ui/icon-chip";
import { STORAGE_FULL_ADVICE } from "@/hooks/use-error-toast";
import { formatCount } from "@/utils/format-count";

interface ImportRetryDialogProps {
  photoCount: number;
  onClose: (shouldRetry: boolean) => void;
}

/** Android's Back retries too: only an explicit choice gives up a camera photo, which has no other copy. */
export function ImportRetryDialog({ photoCount, onClose }: ImportRetryDialogProps): ReactNode {
  return (
    <Dialog
      illustration={<IconChip icon="warning" tone="warning" />}
      title={`${formatCount(photoCount, "photo")} did not fit`}
      message={STORAGE_FULL_ADVICE}
      onDismiss={() => onClose(true)}
    >
      <ButtonRow>
        <Button
          label={photoCount === 1 ? "Leave it out" : "Leave them out"}
          icon="close"
          contentColor="destructive"
          className="min-w-44 grow"
          onPress={() => onClose(false)}
        />
        <Button label="Try again" icon="repeat" variant="primary" className="grow" onPress={() => onClose(true)} />
      </ButtonRow>
    </Dialog>
  );
}

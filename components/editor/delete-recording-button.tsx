import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useDialogs } from "@/components/ui/use-dialogs";
import { useDraftUpdates } from "@/hooks/editor/use-draft-updates";

export function DeleteRecordingButton({ itemId }: { itemId: string }): ReactNode {
  const { updateDraftItem } = useDraftUpdates();
  const { confirmAction } = useDialogs();

  async function deleteRecording(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: "delete",
      title: "Delete this recording?",
      confirmLabel: "Delete",
      cancelLabel: "Keep it",
      cancelIcon: "check",
      isDestructive: true,
    });
    if (isConfirmed) {
      updateDraftItem(itemId, { audioUri: null, audioDurationMs: null });
    }
  }

  return (
    <Button
      label="Delete"
      accessibleName="Delete recording"
      icon="delete"
      variant="plain"
      size="small"
      contentColor="destructive"
      className="-mr-1"
      onPress={deleteRecording}
    />
  );
}

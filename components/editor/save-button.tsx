import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/button";
import { DRAFT_WRITE_FAILURE_MESSAGE } from "@/hooks/editor/use-draft-updates";
import { useErrorToast } from "@/hooks/use-error-toast";
import { useServices } from "@/store/services";
import { useToast } from "@/store/toast";

/** Saving closes the draft, upon which EditorExitGuard leaves the screen. */
export function SaveButton({ disabled }: { disabled: boolean }): ReactNode {
  const { draftTasks, storyEditor, writeRetrier } = useServices();
  const { dismissToast } = useToast();
  const runWithErrorToast = useErrorToast();

  async function saveStory(): Promise<void> {
    Keyboard.dismiss();
    // The last recording may not be stored yet. If it cannot be stored, the editor stays open.
    if (await Promise.race([draftTasks.waitForTasks(), writeRetrier.waitForBlockedWrite().then(() => false)])) {
      dismissToast(DRAFT_WRITE_FAILURE_MESSAGE);
      await runWithErrorToast("The story was not saved.", storyEditor.saveDraft);
    }
  }

  return (
    <Button label="Save" icon="check" variant="primary" className="grow" disabled={disabled} onPress={saveStory} />
  );
}

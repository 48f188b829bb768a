import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { Button } from "@/components/ui/button";
import { DRAFT_WRITE_FAILURE_MESSAGE } from "@/hooks/editor/use-draft-updates";
import { useErrorToast } from "@/hooks/use-error-toast";
import { useServices } from "@/store/services";
import { useToast } from "@/store/toast";

/** Saving closes the draft, upon which EditorExitGuard leaves the screen. */
export function SaveButton({ disabled }: { disabled: boolean }): ReactNode {
  const { draftTasks, storyEditor } = useServices();
  const { dismissToast } = useToast();
  const runWithErrorToast = useErrorToast();

  async function saveStory(): Promise<void> {
    Keyboard.dismiss();
    // The last recording may still be on its way into the draft. If it fails, the editor stays open with its toast.
    if (await draftTasks.waitForTasks()) {
      dismissToast(DRAFT_WRITE_FAILURE_MESSAGE);
      await runWithErrorToast("The story was not saved.", storyEditor.saveDraft);
    }
  }

  return (
    <Button label="Save" icon="check" variant="primary" className="grow" disabled={disabled} onPress={saveStory} />
  );
}

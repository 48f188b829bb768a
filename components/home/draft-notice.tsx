import type { ReactNode } from "react";
import { usePendingPick } from "@/components/editor/use-pending-pick";
import { useEditorEntry } from "@/components/story/use-editor-entry";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useServices } from "@/store/services";
import { useObservableSelector } from "@/store/use-observable";

/** Offers the draft that was open when the app last ended. */
export function DraftNotice(): ReactNode {
  const { draftRepository, storyEditor } = useServices();
  const hasUnsavedChanges = useObservableSelector(draftRepository.draft, storyEditor.hasUnsavedChanges);
  const { continueDraft, resolveDraftConflict } = useEditorEntry();
  usePendingPick();

  if (!hasUnsavedChanges) {
    return null;
  }
  return (
    <Notice icon="edit" tone="primary" title="You have an unfinished story" message="Your work is still here.">
      <Button
        label="Discard"
        icon="delete"
        variant="subtle"
        size="medium"
        contentColor="destructive"
        className="grow"
        onPress={resolveDraftConflict}
      />
      <Button label="Continue" icon="edit" variant="primary" size="medium" className="grow" onPress={continueDraft} />
    </Notice>
  );
}

import type { ReactNode } from "react";
import { useSupporterAccess } from "@/components/lock/use-supporter-access";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useImportCommit } from "@/hooks/transfer/use-import-commit";
import type { StagedImport } from "@/services/archive/stage-import";

interface StoryPreviewActionsProps {
  stagedImport: StagedImport;
  canReplace: boolean;
}

export function StoryPreviewActions({ stagedImport, canReplace }: StoryPreviewActionsProps): ReactNode {
  const { runCommit, closeScreen } = useImportCommit();
  const requestSupporterAccess = useSupporterAccess();
  const [{ status }] = stagedImport.stories;

  function addStory(): Promise<unknown> {
    return runCommit("The story was added.", stagedImport.addStories);
  }

  // The screen itself is the question, so only the supporter lock adds a step.
  async function replaceStory(): Promise<void> {
    if (await requestSupporterAccess()) {
      await runCommit("The story was replaced.", stagedImport.replaceStory);
    }
  }

  if (status === "new") {
    return <Button label="Add story" icon="add" variant="primary" onPress={addStory} />;
  }
  if (status === "duplicate") {
    return <Button label="Done" icon="check" variant="primary" onPress={closeScreen} />;
  }
  return (
    <ButtonRow>
      <Button
        label="Replace"
        icon="replace"
        contentColor="destructive"
        className="grow"
        disabled={!canReplace}
        onPress={replaceStory}
      />
      <Button label="Keep both" icon="duplicate" variant="primary" className="grow" onPress={addStory} />
    </ButtonRow>
  );
}

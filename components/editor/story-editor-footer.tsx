import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { describeSaveRequirement } from "@/domain/draft";
import { MAX_ITEM_COUNT } from "@/domain/story";
import { useDraft } from "@/store/draft";
import { FooterHint } from "./footer-hint";
import { PendingMediaGuard } from "./pending-media-guard";
import { SaveButton } from "./save-button";
import { ITEM_LIMIT_MESSAGE } from "@/hooks/editor/use-photo-import";
import { usePictureSources } from "./use-picture-sources";

export function StoryEditorFooter({ onAddPicture }: { onAddPicture: () => void }): ReactNode {
  const itemCount = useDraft((draft) => draft.items.length);
  const saveRequirement = useDraft(describeSaveRequirement);
  const { chooseSource } = usePictureSources();
  const isFull = itemCount === MAX_ITEM_COUNT;

  function addPicture(): Promise<void> {
    onAddPicture();
    return chooseSource(null);
  }

  return (
    <PendingMediaGuard>
      {isFull && <FooterHint text={ITEM_LIMIT_MESSAGE} />}
      {saveRequirement !== null && <FooterHint text={saveRequirement} />}
      <ButtonRow>
        {itemCount > 0 && (
          <Button
            label="Add picture"
            icon="addPicture"
            variant="tinted"
            className="grow"
            disabled={isFull}
            onPress={addPicture}
          />
        )}
        <SaveButton disabled={saveRequirement !== null} />
      </ButtonRow>
    </PendingMediaGuard>
  );
}

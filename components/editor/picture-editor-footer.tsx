import { router } from "expo-router";
import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { findUnrecordedItem, getItemIndex } from "@/domain/draft";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { useDraft } from "@/store/draft";
import { ImportProgress } from "./import-progress";

interface PictureEditorFooterProps {
  itemId: string;
  isRecordingAll: boolean;
}

/** Both buttons only navigate: useItemRecording ends and keeps a recording when its picture leaves the screen. */
export function PictureEditorFooter({ itemId, isRecordingAll }: PictureEditorFooterProps): ReactNode {
  const nextIndex = useDraft((draft) => getItemIndex(draft, itemId) + 1);
  const nextItemId = useDraft(
    (draft) => (isRecordingAll ? findUnrecordedItem(draft, nextIndex) : draft.items.at(nextIndex))?.id,
  );
  // During "Record all", a double tap on "Next picture" would leave a picture unrecorded.
  const { registerTap, isSecondTap } = useDoubleTapGuard();

  function showNextPicture(): void {
    if (isSecondTap()) {
      return;
    }
    router.setParams({ itemId: nextItemId });
    if (isRecordingAll) {
      registerTap();
    } else {
      AccessibilityInfo.announceForAccessibility(`Picture ${nextIndex + 1}`);
    }
  }

  function closeScreen(): void {
    if (!isSecondTap()) {
      router.back();
    }
  }

  return (
    <ImportProgress>
      <ButtonRow>
        <Button
          label="Done"
          icon="check"
          variant={nextItemId === undefined ? "primary" : "secondary"}
          className="grow"
          onPress={closeScreen}
        />
        {nextItemId !== undefined && (
          <Button
            label="Next picture"
            icon="arrowRight"
            variant="primary"
            className="grow"
            filtersRepeatedTaps
            onPress={showNextPicture}
          />
        )}
      </ButtonRow>
    </ImportProgress>
  );
}

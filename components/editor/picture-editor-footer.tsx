import { router } from "expo-router";
import type { ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { findUnrecordedItem, getItemIndex } from "@/domain/draft";
import { useDraft } from "@/store/draft";
import { PendingMediaGuard } from "./pending-media-guard";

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

  function showNextPicture(): void {
    router.setParams({ itemId: nextItemId });
    // During "Record all", the microphone would pick the announcement up.
    if (!isRecordingAll) {
      AccessibilityInfo.announceForAccessibility(`Picture ${nextIndex + 1}`);
    }
  }

  return (
    <PendingMediaGuard>
      {/* During "Record all", a double tap would leave a picture unrecorded. */}
      <DoubleTapGuard actionId={isRecordingAll ? itemId : "paging"}>
        <ButtonRow>
          <Button
            label="Done"
            icon="check"
            variant={nextItemId === undefined ? "primary" : "secondary"}
            className="grow"
            onPress={router.back}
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
      </DoubleTapGuard>
    </PendingMediaGuard>
  );
}

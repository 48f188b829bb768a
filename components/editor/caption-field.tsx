import type { ReactNode } from "react";
import { MAX_CAPTION_LENGTH } from "@/domain/story";
import { useDraftUpdates } from "@/hooks/editor/use-draft-updates";
import type { FieldEvents } from "@/hooks/editor/use-field-scroll";
import { useWindowClass } from "@/hooks/use-window-class";
import { useDraftItem } from "@/store/draft";
import { LabelledField } from "./labelled-field";

export function CaptionField({ itemId, events }: { itemId: string; events: FieldEvents }): ReactNode {
  const caption = useDraftItem(itemId, (item) => item.caption);
  const { updateDraftItem } = useDraftUpdates();
  const { isNarrow, hasSideColumn } = useWindowClass();
  // A longer caption scrolls inside the field, which then still fits above the keyboard.
  const visibleLineCount = isNarrow || hasSideColumn ? 2 : 3;

  return (
    <LabelledField
      label="Caption"
      placeholder="What is happening?"
      multiline
      numberOfLines={visibleLineCount}
      value={caption}
      maxLength={MAX_CAPTION_LENGTH}
      showsCounter
      events={events}
      onChangeText={(text) => updateDraftItem(itemId, { caption: text })}
    />
  );
}

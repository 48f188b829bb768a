import type { ReactNode } from "react";
import { MAX_CAPTION_LENGTH } from "@/domain/story";
import { useDraftUpdates } from "@/hooks/use-draft-updates";
import type { FieldEvents } from "@/hooks/use-field-scroll";
import { useDraftItem } from "@/store/draft";
import { LabelledField } from "./labelled-field";

/** A longer caption scrolls inside the field, which then still fits above the keyboard of a small phone. */
const VISIBLE_LINE_COUNT = 3;

export function CaptionField({ itemId, events }: { itemId: string; events: FieldEvents }): ReactNode {
  const caption = useDraftItem(itemId, (item) => item.caption);
  const { updateDraftItem } = useDraftUpdates();

  return (
    <LabelledField
      label="Caption"
      placeholder="What is happening?"
      multiline
      numberOfLines={VISIBLE_LINE_COUNT}
      value={caption}
      maxLength={MAX_CAPTION_LENGTH}
      showsCounter
      events={events}
      onChangeText={(text) => updateDraftItem(itemId, { caption: text })}
    />
  );
}

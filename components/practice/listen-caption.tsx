import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useCaptionStyle } from "@/components/story/caption-text";
import type { StoryItem } from "@/domain/story";
import { RevealedCaption } from "./revealed-caption";
import { useCueSize } from "./use-cue-size";

/** Keeps room for one line while it is hidden, so a short caption does not move the pictures. */
export function ListenCaption({ item, isRevealed }: { item: StoryItem; isRevealed: boolean }): ReactNode {
  const { lineHeight } = useCaptionStyle(useCueSize(item.caption));

  return (
    <ScrollView
      tabIndex={isRevealed ? 0 : -1}
      className="max-h-2/5 grow-0"
      contentContainerClassName="px-4"
      style={{ minHeight: lineHeight }}
      alwaysBounceVertical={false}
      persistentScrollbar
    >
      {isRevealed && <RevealedCaption item={item} />}
    </ScrollView>
  );
}

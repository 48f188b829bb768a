import type { ReactNode } from "react";
import { View } from "react-native";
import { useCaptionStyle } from "@/components/story/caption-text";
import { AppText } from "@/components/ui/app-text";
import type { CueSize } from "./use-cue-size";

/** The same for every word, so that an empty gap does not reveal the word's length. */
const MIN_WIDTH_EM = 3;

/** The highlighted position of the target word. `text` is the part of the word that is revealed. */
export function WordGap({ text, size }: { text: string; size: CueSize }): ReactNode {
  const { fontSize, lineHeight } = useCaptionStyle(size);

  return (
    <View
      className="shrink rounded-xl border-continuous bg-warning-tint px-3"
      style={{ minWidth: fontSize * MIN_WIDTH_EM }}
    >
      <AppText variant="label" className="text-center" style={{ fontSize, lineHeight }}>
        {text}
      </AppText>
    </View>
  );
}

import type { ReactNode } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import { useCaptionStyle } from "@/components/story/caption-text";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { groupSegmentsByWord, isRightToLeft } from "@/domain/practice/gap-sentence";
import { describeHint, getGapText, type NameHint, type NameQuestion } from "@/domain/practice/name-exercise";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useCueSize } from "./use-cue-size";
import { WordGap } from "./word-gap";

const WORD_SPACING_EM = 0.3;

interface GapSentenceProps {
  question: NameQuestion;
  hint: NameHint;
  onPress: () => void;
  /** Receives the distance from the top of the sentence to the line above the first gap. */
  onGapLayout: (offsetY: number) => void;
}

/** Lays out one view a word, because a nested Text has no rounded corners and reports no position. */
export function GapSentence({ question, hint, onPress, onGapLayout }: GapSentenceProps): ReactNode {
  const size = useCueSize(question.item.caption);
  const captionStyle = useCaptionStyle(size);
  const flexDirection = isRightToLeft(question.item.caption) ? "row-reverse" : "row";
  const words = groupSegmentsByWord(question.gapSentence);
  const firstGapIndex = words.findIndex((segments) => segments.some((segment) => segment.isGap));
  const description = describeHint(question, hint);
  // An announcement would talk over the hints that are spoken.
  useAnnouncement(hint === "firstLetter" || hint === "writtenWord" ? description : null);

  function handleGapLayout({ nativeEvent }: LayoutChangeEvent): void {
    onGapLayout(Math.max(0, nativeEvent.layout.y - captionStyle.lineHeight));
  }

  return (
    <BasePressable
      label={description}
      filtersRepeatedTaps
      onPress={onPress}
      className="min-h-12 flex-wrap content-center justify-center"
      style={{ flexDirection, columnGap: captionStyle.fontSize * WORD_SPACING_EM }}
    >
      {words.map((segments, wordIndex) => (
        <View
          key={wordIndex}
          className="max-w-full flex-wrap justify-center"
          style={{ flexDirection }}
          onLayout={wordIndex === firstGapIndex ? handleGapLayout : undefined}
        >
          {segments.map(({ text, isGap }, segmentIndex) =>
            isGap ? (
              <WordGap key={segmentIndex} text={getGapText(question, hint, text)} size={size} />
            ) : (
              <AppText key={segmentIndex} className="shrink text-center" style={captionStyle}>
                {text}
              </AppText>
            ),
          )}
        </View>
      ))}
    </BasePressable>
  );
}

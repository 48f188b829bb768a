import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-glyphs";
import { useIsPlaying } from "@/hooks/use-playback";
import { useWindowClass } from "@/hooks/use-window-class";
import { mergeClassNames } from "@/utils/merge-class-names";
import { MAX_TALK_FONT_SCALE } from "./talk-font-scale";

const ANSWER_TONES = {
  correct: { color: "correct", idle: "border-correct bg-correct-tint", speaking: "border-correct bg-correct" },
  destructive: {
    color: "destructive",
    idle: "border-destructive bg-destructive-tint",
    speaking: "border-destructive bg-destructive",
  },
  neutral: { color: "foreground", idle: "border-border bg-card", speaking: "border-primary bg-primary" },
} as const;

interface AnswerButtonProps {
  text: string;
  icon: IconName;
  /** A coloured answer is also larger. */
  tone?: keyof typeof ANSWER_TONES;
  onSpeak: (text: string) => void;
}

/** It is filled while its text is spoken, so that the listener also sees the answer. */
export function AnswerButton({ text, icon, tone = "neutral", onSpeak }: AnswerButtonProps): ReactNode {
  const isSpeaking = useIsPlaying(text);
  const { isCompact } = useWindowClass();
  const { color, idle, speaking } = ANSWER_TONES[tone];
  const contentColor = isSpeaking ? "on-accent" : color;
  const isLarge = tone !== "neutral";

  return (
    <BasePressable
      label={text}
      className={mergeClassNames(
        "flex-1 items-center justify-center rounded-card border-continuous px-2 py-1.5",
        isCompact ? "min-h-16" : "min-h-21",
        isLarge ? "flex-row gap-2.5 border-2" : "border",
        isSpeaking ? speaking : idle,
      )}
      filtersRepeatedTaps
      onPress={() => onSpeak(text)}
    >
      <Icon name={icon} color={contentColor} size={isLarge ? 32 : 28} />
      {/* Growing keeps the icons of a row level when only some of its labels wrap. */}
      <View className={isLarge ? undefined : "grow justify-center"}>
        <AppText
          maxFontSizeMultiplier={MAX_TALK_FONT_SCALE}
          variant={isLarge ? "heading" : "label"}
          color={contentColor}
          className="text-center"
        >
          {text}
        </AppText>
      </View>
    </BasePressable>
  );
}

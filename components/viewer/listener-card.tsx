import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Icon } from "@/components/ui/icon";
import { useIsPlaying } from "@/hooks/use-playback";
import { useWindowClass } from "@/hooks/use-window-class";
import { mergeClassNames } from "@/utils/merge-class-names";
import { MAX_TALK_FONT_SCALE } from "./talk-font-scale";

const STATEMENT = "I find speaking hard.";
const REQUESTS = [
  { icon: "timer", text: "Please give me time." },
  { icon: "speaking", text: "Use short sentences." },
  { icon: "help", text: "Ask yes or no questions." },
] as const;
const SPOKEN_TEXT = [STATEMENT, ...REQUESTS.map(({ text }) => text)].join(" ");

/** Tells the listener what helps. A tap reads it aloud. */
export function ListenerCard({ onSpeak }: { onSpeak: (text: string) => void }): ReactNode {
  const isSpeaking = useIsPlaying(SPOKEN_TEXT);
  const { isCompact } = useWindowClass();

  return (
    <BasePressable
      label={SPOKEN_TEXT}
      accessibilityHint="Reads the card aloud"
      className={mergeClassNames(
        "rounded-card border-2 border-continuous border-primary",
        isCompact ? "gap-1.5 p-2.5" : "gap-2.5 p-4",
        isSpeaking ? "bg-primary-tint" : "bg-card",
      )}
      filtersRepeatedTaps
      onPress={() => onSpeak(SPOKEN_TEXT)}
    >
      <View className="flex-row items-center gap-1">
        <AppText
          maxFontSizeMultiplier={MAX_TALK_FONT_SCALE}
          variant={isCompact ? "subheading" : "heading"}
          className="flex-1"
        >
          {STATEMENT}
        </AppText>
        <Icon name={isSpeaking ? "waveform" : "speaker"} color="primary" size={28} />
      </View>
      {REQUESTS.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-2.5">
          <Icon name={icon} color="muted" />
          <AppText
            maxFontSizeMultiplier={MAX_TALK_FONT_SCALE}
            variant={isCompact ? "detail" : "body"}
            className="flex-1"
          >
            {text}
          </AppText>
        </View>
      ))}
    </BasePressable>
  );
}

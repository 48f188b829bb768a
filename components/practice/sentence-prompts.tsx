import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { useWindowClass } from "@/hooks/use-window-class";
import { PromptButton } from "./prompt-button";

const PROMPT_ROWS = [
  { label: "Sentence starters", variant: "tinted", texts: ["First", "Then", "Last", "Because"] },
  { label: "Questions", variant: "secondary", texts: ["Who?", "Doing what?", "Where?", "Why?"] },
] as const;

/** Speakable words that help the user build a longer sentence. */
export function SentencePrompts({ disabled }: { disabled: boolean }): ReactNode {
  const { isNarrow, hasSideColumn } = useWindowClass();

  return (
    <View className="gap-1.5">
      {!isNarrow && !hasSideColumn && (
        <View className="flex-row items-center gap-1.5 px-1">
          <Icon name="speaker" size={18} color="muted" />
          <AppText variant="detail" color="muted" className="shrink">
            Tap a word to hear it
          </AppText>
        </View>
      )}
      {PROMPT_ROWS.map(({ label, variant, texts }) => (
        <View key={label} role="group" aria-label={label} className="flex-row flex-wrap gap-1.5">
          {texts.map((text) => (
            <PromptButton key={text} text={text} variant={variant} disabled={disabled} />
          ))}
        </View>
      ))}
    </View>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { useWindowClass } from "@/hooks/use-window-class";
import { PromptButton } from "./prompt-button";

/** A row that does not fit wraps between its pairs, which leaves no button alone on a line. */
const PROMPT_ROWS = [
  {
    label: "Sentence starters",
    variant: "tinted",
    pairs: [
      ["First", "Then"],
      ["Last", "Because"],
    ],
  },
  {
    label: "Questions",
    variant: "secondary",
    pairs: [
      ["Who?", "Doing what?"],
      ["Where?", "Why?"],
    ],
  },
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
      {PROMPT_ROWS.map(({ label, variant, pairs }) => (
        <View key={label} role="group" aria-label={label} className="flex-row flex-wrap gap-1.5">
          {pairs.map(([firstText, secondText]) => (
            <View key={firstText} className="max-w-full grow flex-row gap-1.5">
              <PromptButton text={firstText} variant={variant} disabled={disabled} />
              <PromptButton text={secondText} variant={variant} disabled={disabled} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

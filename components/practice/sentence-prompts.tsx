import type { ReactNode } from "react";
import { View } from "react-native";
import { PromptButton } from "./prompt-button";

/** Two rows of buttons with their gaps. */
export const SENTENCE_PROMPTS_HEIGHT = 110;

const PROMPT_GROUPS = [
  { label: "Sentence starters", variant: "tinted", texts: ["First", "Then", "Last", "Because"] },
  { label: "Questions", variant: "secondary", texts: ["Who?", "Doing what?", "Where?", "Why?"] },
] as const;

/** Speakable words that help the user build a longer sentence. */
export function SentencePrompts({ disabled }: { disabled: boolean }): ReactNode {
  return (
    <View className="gap-1.5">
      {PROMPT_GROUPS.map(({ label, variant, texts }) => (
        <View key={label} role="group" aria-label={label} className="flex-row flex-wrap gap-1.5">
          {texts.map((text) => (
            <PromptButton key={text} text={text} variant={variant} disabled={disabled} />
          ))}
        </View>
      ))}
    </View>
  );
}

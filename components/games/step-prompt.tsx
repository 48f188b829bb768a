import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";

/** Says what to do next. It stays on one line, so that a longer `text` never moves the pictures. */
export function StepPrompt({ text }: { text: string }): ReactNode {
  return (
    <AppText color="muted" numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </AppText>
  );
}

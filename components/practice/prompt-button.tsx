import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useIsPlaying, usePlayback } from "@/hooks/use-playback";

interface PromptButtonProps {
  text: string;
  variant: "tinted" | "secondary";
  disabled: boolean;
}

/** Speaks its own `text`, and is highlighted meanwhile. */
export function PromptButton({ text, variant, disabled }: PromptButtonProps): ReactNode {
  const { speakText } = usePlayback();
  const isSpeaking = useIsPlaying(text);

  return (
    <Button
      label={text}
      accessibilityHint="Says it aloud."
      variant={isSpeaking ? "primary" : variant}
      size="small"
      className="shrink grow px-1"
      disabled={disabled}
      filtersRepeatedTaps
      onPress={() => void speakText(text)}
    />
  );
}

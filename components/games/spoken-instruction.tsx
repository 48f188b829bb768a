import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Icon } from "@/components/ui/icon";
import { useIsPlaying, usePlayback } from "@/hooks/use-playback";
import { useWindowClass } from "@/hooks/use-window-class";

interface SpokenInstructionProps {
  instruction: string;
  spokenText: string;
}

export function SpokenInstruction({ instruction, spokenText }: SpokenInstructionProps): ReactNode {
  const { speakText } = usePlayback();
  const isSpeaking = useIsPlaying(spokenText);
  const { isNarrow, hasSideColumn } = useWindowClass();
  const wideVariant = hasSideColumn ? "subheading" : "heading";

  return (
    <BasePressable
      label={instruction}
      accessibilityHint="Says the instruction."
      filtersRepeatedTaps
      onPress={() => void speakText(spokenText)}
      className="min-h-12 flex-row items-center gap-2"
    >
      <Icon name={isSpeaking ? "waveform" : "speaker"} size={isNarrow ? 24 : 30} color="primary" />
      <AppText variant={isNarrow ? "label" : wideVariant} className="flex-1">
        {instruction}
      </AppText>
    </BasePressable>
  );
}

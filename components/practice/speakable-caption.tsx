import type { ReactNode } from "react";
import { BasePressable } from "@/components/ui/base-pressable";
import type { ItemContent } from "@/domain/story";
import { RevealedCaption } from "./revealed-caption";

interface SpeakableCaptionProps {
  item: Pick<ItemContent, "caption" | "targetWord">;
  disabled?: boolean;
  onPress: () => void;
}

export function SpeakableCaption({ item, disabled, onPress }: SpeakableCaptionProps): ReactNode {
  return (
    <BasePressable
      label={item.caption}
      disabled={disabled}
      filtersRepeatedTaps
      onPress={onPress}
      className="min-h-12 justify-center"
    >
      <RevealedCaption item={item} />
    </BasePressable>
  );
}

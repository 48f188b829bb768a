import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { RadioMark } from "@/components/ui/radio-mark";
import { mergeClassNames } from "@/utils/merge-class-names";

interface ColorSwatchProps {
  name: string;
  accessibleName: string;
  color: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ColorSwatch({ name, accessibleName, color, isSelected, onPress }: ColorSwatchProps): ReactNode {
  return (
    <BasePressable role="radio" label={accessibleName} aria-checked={isSelected} onPress={onPress} className="gap-0.5">
      <View
        className={mergeClassNames(
          "mx-1 h-12 items-center justify-center rounded-tile border-continuous",
          isSelected ? "border-3 border-primary" : "border border-outline",
        )}
        style={{ backgroundColor: color }}
      >
        {isSelected && <RadioMark isSelected />}
      </View>
      <AppText
        variant="detail"
        color={isSelected ? "primary" : "muted"}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-center"
      >
        {name}
      </AppText>
    </BasePressable>
  );
}

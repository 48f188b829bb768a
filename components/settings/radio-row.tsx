import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { SelectionMark } from "./selection-mark";

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option in a Card. */
export function RadioRow({ label, description, isSelected, onPress }: RadioRowProps): ReactNode {
  return (
    <BasePressable
      role="radio"
      label={description === undefined ? label : `${label}, ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 px-3.5 py-2.5"
    >
      {isSelected ? <SelectionMark /> : <View className="m-0.5 size-7 rounded-full border-2 border-outline" />}
      <View className="flex-1">
        <AppText variant="label">{label}</AppText>
        {description !== undefined && (
          <AppText variant="detail" color="muted">
            {description}
          </AppText>
        )}
      </View>
    </BasePressable>
  );
}

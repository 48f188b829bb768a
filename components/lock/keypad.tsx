import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Button } from "@/components/ui/button";

const DIGIT_ROWS = ["123", "456", "789"];

interface KeypadProps {
  onDigit: (digit: string) => void;
  onErase: () => void;
}

export function Keypad({ onDigit, onErase }: KeypadProps): ReactNode {
  function renderKey(digit: string): ReactNode {
    return (
      <View key={digit} className="flex-1">
        <BasePressable
          label={digit}
          onPress={() => onDigit(digit)}
          className="min-h-16 items-center justify-center rounded-card border border-border border-continuous bg-card"
        >
          <AppText variant="heading" maxFontSizeMultiplier={1.3}>
            {digit}
          </AppText>
        </BasePressable>
      </View>
    );
  }

  return (
    <View className="w-full max-w-100 gap-2 self-center">
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row gap-2">
          {[...digits].map(renderKey)}
        </View>
      ))}
      <View className="flex-row gap-2">
        <View className="flex-1" />
        {renderKey("0")}
        <View className="flex-1">
          <Button
            label="Erase"
            icon="backspace"
            variant="plain"
            size="stacked"
            className="min-h-16 py-0"
            onPress={onErase}
          />
        </View>
      </View>
    </View>
  );
}

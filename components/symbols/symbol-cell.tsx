import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, type TextVariant } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import type { SymbolEntry } from "@/domain/symbols/symbol-index";
import { useWindowClass } from "@/hooks/use-window-class";
import { SymbolImage } from "./symbol-image";

const MAX_LINE_COUNT = 3;

interface SymbolCellProps {
  symbol: SymbolEntry;
  textVariant: TextVariant;
  onPress: (symbol: SymbolEntry) => unknown;
}

export function SymbolCell({ symbol, textVariant, onPress }: SymbolCellProps): ReactNode {
  const { isTablet } = useWindowClass();

  return (
    <View className="grow p-1.25">
      <BasePressable
        label={symbol.keyword}
        className="grow items-center gap-1 rounded-card border-continuous bg-card px-1 py-2 shadow-card"
        onPress={() => onPress(symbol)}
      >
        <SymbolImage symbol={symbol} className={isTablet ? "size-32" : "size-23"} />
        <AppText
          variant={textVariant}
          className="self-stretch text-center"
          // One line for each word makes a long word shrink instead of breaking.
          numberOfLines={Math.min(symbol.keyword.split(" ").length, MAX_LINE_COUNT)}
          adjustsFontSizeToFit
        >
          {symbol.keyword}
        </AppText>
      </BasePressable>
    </View>
  );
}

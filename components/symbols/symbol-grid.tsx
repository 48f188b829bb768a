import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { AppText, type TextVariant, useFontScale } from "@/components/ui/app-text";
import { getSymbolImageId, type SymbolEntry } from "@/domain/symbols/symbol-index";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { useTextScale } from "@/hooks/use-text-scale";
import { useWindowClass } from "@/hooks/use-window-class";
import { SymbolCell } from "./symbol-cell";

/** At text scale 1. */
const MIN_CELL_WIDTHS = { phone: 118, tablet: 160 };
const MIN_COLUMN_COUNT = 2;

export interface SymbolGridProps {
  /** When it changes, the grid returns to its first row. */
  contentKey: string;
  symbols: SymbolEntry[];
  textVariant?: TextVariant;
  heading?: string;
  footer: ReactElement | null;
  onPressSymbol: (symbol: SymbolEntry) => unknown;
}

export function SymbolGrid({
  contentKey,
  symbols,
  textVariant = "detail",
  heading,
  footer,
  onPressSymbol,
}: SymbolGridProps): ReactNode {
  const { width, onLayout } = useMeasuredSize();
  const textScale = useTextScale() * useFontScale();
  const minCellWidth = MIN_CELL_WIDTHS[useWindowClass().isTablet ? "tablet" : "phone"] * Math.max(textScale, 1);
  const listRef = useRef<FlashListRef<SymbolEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [contentKey]);

  return (
    <View className="flex-1" onLayout={onLayout}>
      <FlashList
        ref={listRef}
        data={symbols}
        numColumns={Math.max(Math.floor(width / minCellWidth), MIN_COLUMN_COUNT)}
        keyExtractor={(symbol) => `${getSymbolImageId(symbol)}:${symbol.keyword}`}
        renderItem={({ item }) => <SymbolCell symbol={item} textVariant={textVariant} onPress={onPressSymbol} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          heading === undefined ? null : (
            <AppText role="heading" variant="subheading" className="px-1.5 py-1">
              {heading}
            </AppText>
          )
        }
        ListFooterComponent={footer}
        contentContainerStyle={{ paddingHorizontal: 11, paddingBottom: 6 }}
      />
    </View>
  );
}

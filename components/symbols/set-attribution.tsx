import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { SYMBOL_SETS, type SymbolSetId } from "@/domain/symbol-sets";
import { useTextScale } from "@/hooks/use-text-scale";
import { mergeClassNames } from "@/utils/merge-class-names";

/** Smaller than interface text, because no task depends on reading it and the grid needs the space. */
const FONT_SIZE = 14;
const LINE_HEIGHT = 19;

export function SetAttribution({ setId, className }: { setId: SymbolSetId; className: string }): ReactNode {
  const textScale = useTextScale();

  return (
    <View className={mergeClassNames("pt-2", className)}>
      <AppText color="muted" style={{ fontSize: FONT_SIZE * textScale, lineHeight: LINE_HEIGHT * textScale }}>
        {SYMBOL_SETS[setId].attribution}
      </AppText>
    </View>
  );
}

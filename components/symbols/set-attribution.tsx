import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { SYMBOL_SETS, type SymbolSetId } from "@/domain/symbol-sets";
import { mergeClassNames } from "@/utils/merge-class-names";

export function SetAttribution({ setId, className }: { setId: SymbolSetId; className: string }): ReactNode {
  return (
    <View className={mergeClassNames("pt-2", className)}>
      <AppText variant="detail" color="muted">
        {SYMBOL_SETS[setId].attribution}
      </AppText>
    </View>
  );
}

import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Icon } from "@/components/ui/icon";
import { SYMBOL_SETS, type SymbolSetId } from "@/domain/symbol-sets";
import { searchSymbols } from "@/domain/symbols/symbol-search";
import { useSymbolIndex } from "@/hooks/symbols/use-symbol-index";
import { useServices } from "@/store/services";
import { formatCount } from "@/utils/format-count";
import { SymbolImage } from "./symbol-image";

/** A button that opens the set with `setId`, when that set has matches for `query`. */
export function OtherSetOffer({ setId, query }: { setId: SymbolSetId; query: string }): ReactNode {
  const { symbolCatalog } = useServices();
  const index = useSymbolIndex(setId);
  const symbols = index === "loading" || index === "failed" ? [] : searchSymbols(index, query);
  if (symbols.length === 0) {
    return null;
  }
  const label = `${SYMBOL_SETS[setId].name} has ${formatCount(symbols.length, "match", "matches")}`;

  return (
    <BasePressable
      label={label}
      className="flex-row items-center gap-3 rounded-card border-continuous bg-card p-2.5 shadow-card"
      onPress={() => symbolCatalog.selectSet(setId)}
    >
      <SymbolImage symbol={symbols[0]} className="size-16" />
      <AppText variant="label" color="primary" className="flex-1">
        {label}
      </AppText>
      <Icon name="chevronRight" color="primary" />
    </BasePressable>
  );
}

import { useEffect } from "react";
import type { SymbolSetId } from "@/domain/symbol-sets";
import type { IndexState } from "@/services/symbols/symbol-catalog";
import { useServices } from "@/store/services";
import { useObservableSelector } from "@/store/use-observable";

/** Returns the index of the set with `setId`, and loads it on first use. */
export function useSymbolIndex(setId: SymbolSetId): IndexState {
  const { symbolCatalog } = useServices();

  useEffect(() => {
    void symbolCatalog.loadIndex(setId);
  }, [symbolCatalog, setId]);

  return useObservableSelector(symbolCatalog.indexStates, (states) => states[setId] ?? "loading");
}

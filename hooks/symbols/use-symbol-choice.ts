import { router, useNavigation } from "expo-router";
import { useRef } from "react";
import type { SymbolEntry } from "@/domain/symbols/symbol-index";
import { appendSymbolItem, replaceWithSymbol } from "@/domain/symbols/symbol-item";
import { useDraft } from "@/store/draft";
import { useServices } from "@/store/services";
import { useDraftUpdates } from "@/hooks/editor/use-draft-updates";
import { useErrorToast } from "@/hooks/use-error-toast";

/** Returns a function that appends a symbol to the draft, or puts it in the item with `replacedItemId`, and goes back. */
export function useSymbolChoice(replacedItemId: string | undefined): (symbol: SymbolEntry) => Promise<void> {
  const { mediaStore, platform, symbolCatalog } = useServices();
  const replacedItem = useDraft((draft) => draft.items.find((item) => item.id === replacedItemId));
  const { updateDraft } = useDraftUpdates();
  const runWithErrorToast = useErrorToast();
  const navigation = useNavigation();
  // An unsteady hand can press two neighbouring cells before the first import ends.
  const isImportingRef = useRef(false);

  async function addSymbol(symbol: SymbolEntry): Promise<void> {
    const { keyword } = symbol;
    const replacedKeywords = replacedItem ? await symbolCatalog.listKeywords(replacedItem) : [];
    const picture = await symbolCatalog.importSymbol(symbol);
    if (!navigation.isFocused()) {
      await mediaStore.deleteMedia([picture.imageUri]);
      return;
    }
    updateDraft((draft) =>
      replacedItem
        ? replaceWithSymbol(draft, replacedItem, { picture, keyword, replacedKeywords })
        : appendSymbolItem(draft, platform.cryptoProvider.createUuid(), picture, keyword),
    );
    router.back();
  }

  return async (symbol) => {
    if (!isImportingRef.current) {
      isImportingRef.current = true;
      await runWithErrorToast("The symbol was not added.", () => addSymbol(symbol));
      isImportingRef.current = false;
    }
  };
}

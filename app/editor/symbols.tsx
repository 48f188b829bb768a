import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NoDraftScreen } from "@/components/editor/no-draft-screen";
import { SymbolBrowserScreen } from "@/components/symbols/symbol-browser-screen";
import { DraftProvider } from "@/store/draft";

export default function SymbolBrowserRoute(): ReactNode {
  const { replacedItemId } = useLocalSearchParams<{ replacedItemId?: string }>();

  return (
    <DraftProvider fallback={<NoDraftScreen />}>
      <SymbolBrowserScreen replacedItemId={replacedItemId} />
    </DraftProvider>
  );
}

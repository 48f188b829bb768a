import type { ReactNode } from "react";
import { getItemIndex } from "@/domain/draft";
import { useDraft } from "@/store/draft";
import { NoDraftScreen } from "./no-draft-screen";

/** Renders `children` only while the draft has an item with `itemId`. */
export function DraftItemGuard({ itemId, children }: { itemId: string; children: ReactNode }): ReactNode {
  const hasItem = useDraft((draft) => getItemIndex(draft, itemId) !== -1);

  return hasItem ? children : <NoDraftScreen />;
}

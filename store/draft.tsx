import { createContext, type ReactNode, useState } from "react";
import { type Draft, getItemIndex } from "@/domain/draft";
import type { ItemContent } from "@/domain/story";
import type { Observable } from "@/utils/observable";
import { useServices } from "./services";
import { useObservableSelector } from "./use-observable";
import { useRequiredContext } from "./use-required-context";

const DraftContext = createContext<Observable<Draft> | null>(null);

/** Follows `source`, and keeps its last state once it turns null. Returns null when it is null already. */
function retainDraft(source: Observable<Draft | null>): Observable<Draft> | null {
  const initialDraft = source.getValue();
  if (initialDraft === null) {
    return null;
  }
  let lastDraft = initialDraft;
  return {
    subscribe: source.subscribe,
    getValue() {
      lastDraft = source.getValue() ?? lastDraft;
      return lastDraft;
    },
  };
}

interface DraftProviderProps {
  /** Rendered when no draft is open at mount. */
  fallback: ReactNode;
  children: ReactNode;
}

/** Provides the open draft to one screen. After Save or Discard the screen keeps its content while it closes. */
export function DraftProvider({ fallback, children }: DraftProviderProps): ReactNode {
  const { draftRepository } = useServices();
  const [draft] = useState(() => retainDraft(draftRepository.draft));

  return draft === null ? fallback : <DraftContext value={draft}>{children}</DraftContext>;
}

/** Re-renders only when the selection changes. `select` returns a primitive or an existing object, never a new one. */
export function useDraft<Selection>(select: (draft: Draft) => Selection): Selection {
  return useObservableSelector(useRequiredContext(DraftContext, "DraftProvider"), select);
}

/** Like useDraft, for one item. The caller's parent must unmount it when the item is removed. */
export function useDraftItem<Selection>(itemId: string, select: (item: ItemContent) => Selection): Selection {
  return useDraft((draft) => select(draft.items[getItemIndex(draft, itemId)]));
}

/** Re-renders only when an item is added, moved or removed. */
export function useDraftItemIds(): string[] {
  // A string is compared by value; an array would be a new selection on every change of the draft.
  const serializedIds = useDraft((draft) => JSON.stringify(draft.items.map((item) => item.id)));
  return JSON.parse(serializedIds);
}

/** Returns what StoryImage needs of an item. A change of the item's other fields does not re-render the caller. */
export function useDraftPicture(itemId: string): Pick<ItemContent, "imageUri" | "source"> {
  const imageUri = useDraftItem(itemId, (item) => item.imageUri);
  const source = useDraftItem(itemId, (item) => item.source);
  return { imageUri, source };
}

import { useRef } from "react";
import { type Draft, updateItem } from "@/domain/draft";
import type { ItemContent } from "@/domain/story";
import { StorageWriteError } from "@/services/storage-write-error";
import { useServices } from "@/store/services";
import { useToast } from "@/store/toast";
import { STORAGE_FULL_ADVICE } from "@/hooks/use-error-toast";

export const DRAFT_WRITE_FAILURE_MESSAGE = "Your changes cannot be saved yet.";

interface DraftUpdates {
  updateDraft(update: (draft: Draft) => Draft): void;
  updateDraftItem(itemId: string, changes: Partial<ItemContent>): void;
}

/** A change applies at once. Failed writes are reported once, not for each keystroke. */
export function useDraftUpdates(): DraftUpdates {
  const { storyEditor } = useServices();
  const { showToast, dismissToast } = useToast();
  const isFailureReportedRef = useRef(false);

  function clearFailure(): void {
    if (isFailureReportedRef.current) {
      isFailureReportedRef.current = false;
      dismissToast(DRAFT_WRITE_FAILURE_MESSAGE);
    }
  }

  // The other rejection is for a draft that has closed, as when the keyboard commits a correction after Save.
  function reportFailure(error: unknown): void {
    if (error instanceof StorageWriteError && !isFailureReportedRef.current) {
      isFailureReportedRef.current = true;
      showToast({ tone: "error", message: `${DRAFT_WRITE_FAILURE_MESSAGE} ${STORAGE_FULL_ADVICE}` });
    }
  }

  function updateDraft(update: (draft: Draft) => Draft): void {
    storyEditor.updateDraft(update).then(clearFailure, reportFailure);
  }

  return {
    updateDraft,
    updateDraftItem: (itemId, changes) => updateDraft((draft) => updateItem(draft, itemId, changes)),
  };
}

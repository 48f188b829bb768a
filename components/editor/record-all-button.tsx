import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { findUnrecordedItem } from "@/domain/draft";
import { useDraft } from "@/store/draft";
import { useServices } from "@/store/services";
import { useObservable } from "@/store/use-observable";

/** Records the pictures that have no recording, one after another. It never replaces a recording. */
export function RecordAllButton(): ReactNode {
  const itemId = useDraft((draft) => findUnrecordedItem(draft, 0)?.id);
  const hasRecordedItem = useDraft((draft) => draft.items.some((item) => item.audioUri !== null));
  // Photos or a recording that are still on their way into the draft change what is left to record.
  const hasPendingChanges = useObservable(useServices().draftTasks.isBusy);

  if (itemId === undefined) {
    return null;
  }
  return (
    <Button
      label={hasRecordedItem ? "Record the rest" : "Record all"}
      icon="microphone"
      variant="tinted"
      size="pill"
      className="grow"
      disabled={hasPendingChanges}
      onPress={() => router.push({ pathname: "/editor/picture/[itemId]", params: { itemId, mode: "recordAll" } })}
    />
  );
}

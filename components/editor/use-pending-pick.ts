import { useEffect, useEffectEvent } from "react";
import { useEditorEntry } from "@/components/story/use-editor-entry";
import { useErrorToast } from "@/hooks/use-error-toast";
import { useServices } from "@/store/services";
import { usePhotoImport } from "@/hooks/editor/use-photo-import";

/** When Android ended the app while the camera or the gallery was open, returns to the editor with the new photos. */
export function usePendingPick(): void {
  const { photoPicker } = useServices();
  const { continueDraft } = useEditorEntry();
  const importPhotos = usePhotoImport();
  const runWithErrorToast = useErrorToast();

  const resumePendingPick = useEffectEvent(() =>
    runWithErrorToast("No photo was added.", async () => {
      const pick = await photoPicker.recoverPendingPick();
      if (pick !== null) {
        await Promise.all([importPhotos(pick.request, pick.images), continueDraft()]);
      }
    }),
  );

  useEffect(() => {
    void resumePendingPick();
  }, []);
}

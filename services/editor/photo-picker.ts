import { getPickLimit, type PickRequest } from "@/domain/draft";
import type { ImagePicker, PickedImage, PickResult } from "@/platform/image-picker";
import { ignoreError } from "@/utils/ignore-error";
import type { StorageServices } from "@/services/storage-services";

/** Opens the camera or the gallery for the draft, in a way that survives the end of the process. */
export interface PhotoPicker {
  /** Resolves as cancelled while another pick is open, and when the draft has no room. */
  pickPhotos(request: PickRequest): Promise<PickResult>;
  /** Returns, once, the pick during which Android ended the previous process. */
  recoverPendingPick(): Promise<{ request: PickRequest; images: PickedImage[] } | null>;
}

export function createPhotoPicker(
  imagePicker: ImagePicker,
  { draftRepository, storyEditor }: Pick<StorageServices, "draftRepository" | "storyEditor">,
): PhotoPicker {
  let isPickerOpen = false;

  // A failed write only prevents the recovery, so the pick goes ahead.
  function setPendingPick(pendingPick: PickRequest | null): Promise<void> {
    return storyEditor.updateDraft((draft) => ({ ...draft, pendingPick })).catch(ignoreError);
  }

  return {
    async pickPhotos(request) {
      const draft = draftRepository.draft.getValue();
      const maxImageCount = draft === null ? 0 : getPickLimit(draft, request);
      if (isPickerOpen || maxImageCount === 0) {
        return { status: "cancelled" };
      }
      isPickerOpen = true;
      await setPendingPick(request);
      try {
        return await (request.source === "camera" ? imagePicker.takePhoto() : imagePicker.pickImages(maxImageCount));
      } finally {
        isPickerOpen = false;
        void setPendingPick(null);
      }
    },
    async recoverPendingPick() {
      const request = draftRepository.draft.getValue()?.pendingPick ?? null;
      if (request === null || isPickerOpen) {
        return null;
      }
      void setPendingPick(null);
      const images = await imagePicker.getPendingImages();
      return images.length === 0 ? null : { request, images };
    },
  };
}

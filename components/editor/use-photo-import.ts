import { useDialogs } from "@/components/ui/use-dialogs";
import type { PickRequest } from "@/domain/draft";
import { MAX_ITEM_COUNT } from "@/domain/story";
import { STORAGE_FULL_ADVICE } from "@/hooks/use-error-toast";
import type { PickedImage } from "@/platform/image-picker";
import type { SkippedPhotoCounts } from "@/services/photo-batch-importer";
import { useServices } from "@/store/services";
import { useToast } from "@/store/toast";
import { formatCount } from "@/utils/format-count";

export const ITEM_LIMIT_MESSAGE = `A story holds up to ${MAX_ITEM_COUNT} pictures.`;

function formatNotAdded(photoCount: number): string {
  return `${formatCount(photoCount, "photo was", "photos were")} not added`;
}

function listSkipMessages({ undecodableCount, excessCount, unstoredCount }: SkippedPhotoCounts): string[] {
  return [
    { count: undecodableCount, reason: `${undecodableCount === 1 ? "It" : "They"} could not be opened.` },
    { count: excessCount, reason: ITEM_LIMIT_MESSAGE },
    { count: unstoredCount, reason: STORAGE_FULL_ADVICE },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, reason }) => `${formatNotAdded(count)}. ${reason}`);
}

/** Returns the function that adds picked photos to the draft and reports those that it could not add. */
export function usePhotoImport(): (request: PickRequest, images: readonly PickedImage[]) => Promise<void> {
  const { photoBatchImporter } = useServices();
  const { confirmAction } = useDialogs();
  const { showToast } = useToast();

  async function confirmRetry(remainingCount: number): Promise<boolean> {
    const shouldSkip = await confirmAction({
      icon: "blocked",
      title: formatNotAdded(remainingCount),
      message: STORAGE_FULL_ADVICE,
      confirmLabel: remainingCount === 1 ? "Leave it out" : "Leave them out",
      cancelLabel: "Try again",
      cancelIcon: "repeat",
      isDestructive: true,
    });
    return shouldSkip === false;
  }

  return async (request, images) => {
    const messages = listSkipMessages(await photoBatchImporter.importBatch({ request, images, confirmRetry }));
    if (messages.length > 0) {
      showToast({ tone: "error", message: messages.join(" ") });
    }
  };
}

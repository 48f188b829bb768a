import type { PickRequest } from "@/domain/draft";
import { MAX_ITEM_COUNT } from "@/domain/story";
import { STORAGE_FULL_ADVICE } from "@/hooks/use-error-toast";
import type { PickedImage } from "@/platform/image-picker";
import type { SkippedPhotoCounts } from "@/services/editor/photo-batch-importer";
import { useServices } from "@/store/services";
import { useToast } from "@/store/toast";
import { formatCount } from "@/utils/format-count";

export const ITEM_LIMIT_MESSAGE = `A story holds up to ${MAX_ITEM_COUNT} pictures.`;

function listSkipMessages({ undecodableCount, excessCount, unstoredCount }: SkippedPhotoCounts): string[] {
  return [
    { count: undecodableCount, reason: `${undecodableCount === 1 ? "It" : "They"} could not be opened.` },
    { count: excessCount, reason: ITEM_LIMIT_MESSAGE },
    { count: unstoredCount, reason: STORAGE_FULL_ADVICE },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, reason }) => `${formatCount(count, "photo was", "photos were")} not added. ${reason}`);
}

/** Returns the function that adds picked photos to the draft and reports those that it could not add. */
export function usePhotoImport(): (request: PickRequest, images: readonly PickedImage[]) => Promise<void> {
  const { photoBatchImporter } = useServices();
  const { showToast } = useToast();

  return async (request, images) => {
    const messages = listSkipMessages(await photoBatchImporter.importBatch({ request, images }));
    if (messages.length > 0) {
      showToast({ tone: "error", message: messages.join(" ") });
    }
  };
}

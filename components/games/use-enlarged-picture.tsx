import { useOverlay } from "@/components/ui/overlay-provider";
import type { ItemContent } from "@/domain/story";
import { usePlayback } from "@/hooks/use-playback";
import { EnlargedPictureOverlay } from "./enlarged-picture-overlay";

type ShowEnlargedPicture = (items: readonly ItemContent[], selectedItem: ItemContent | null) => Promise<void>;

/** Returns a function that shows `selectedItem` large, or the first of `items` when it is null. */
export function useEnlargedPicture(): ShowEnlargedPicture {
  const showOverlay = useOverlay();
  const { playItem, stopPlayback } = usePlayback();

  return async (items, selectedItem) => {
    await showOverlay((close) => (
      <EnlargedPictureOverlay
        items={items}
        initialIndex={selectedItem === null ? 0 : items.indexOf(selectedItem)}
        onPlay={(item) => void playItem(item)}
        onClose={() => close(null)}
      />
    ));
    stopPlayback();
  };
}

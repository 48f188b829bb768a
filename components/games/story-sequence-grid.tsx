import type { ReactNode } from "react";
import type { ItemContent } from "@/domain/story";
import { usePlayback } from "@/hooks/use-playback";
import { PictureGrid } from "./picture-grid";
import { PictureTile } from "./picture-tile";

interface StorySequenceGridProps {
  items: readonly ItemContent[];
  showsCaptions?: boolean;
}

/** Numbered pictures in their order. A tap plays the picture's sound, as it does in the viewer. */
export function StorySequenceGrid({ items, showsCaptions }: StorySequenceGridProps): ReactNode {
  const { playItem } = usePlayback();

  return (
    <PictureGrid tileCount={items.length} showsCaptions={showsCaptions}>
      {(layout) =>
        items.map((item, index) => (
          <PictureTile
            key={item.id}
            item={item}
            layout={layout}
            number={index + 1}
            label={`Picture ${index + 1}. ${item.caption}`.trim()}
            onPress={() => void playItem(item)}
          />
        ))
      }
    </PictureGrid>
  );
}

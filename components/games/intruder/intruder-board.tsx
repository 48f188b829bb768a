import type { ReactNode } from "react";
import { PictureGrid } from "@/components/games/picture-grid";
import { getIntruderAnnouncement } from "@/domain/games/intruder-text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { IntruderStore } from "@/hooks/games/use-intruder-store";
import { useObservableSelector } from "@/store/use-observable";
import { IntruderTile } from "./intruder-tile";

export function IntruderBoard({ store, showsCaptions }: { store: IntruderStore; showsCaptions: boolean }): ReactNode {
  const tileCount = useObservableSelector(store.round, (round) => round.tiles.length);
  const highlightedIndex = useObservableSelector(store.round, (round) => round.highlightedIndex);
  useAnnouncement(useObservableSelector(store.round, getIntruderAnnouncement));

  return (
    <PictureGrid tileCount={tileCount} showsCaptions={showsCaptions} highlightedIndex={highlightedIndex}>
      {(layout) =>
        Array.from({ length: tileCount }, (_tile, tileIndex) => (
          <IntruderTile key={tileIndex} store={store} tileIndex={tileIndex} layout={layout} />
        ))
      }
    </PictureGrid>
  );
}

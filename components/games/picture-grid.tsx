import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { computeGridLayout, type GridLayout } from "@/domain/games/grid-layout";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { mergeClassNames } from "@/utils/merge-class-names";
import { TileRows } from "./tile-rows";
import { useTileMetrics } from "./use-tile-metrics";

/** The vertical padding holds a tile's outline. */
const PADDING = { paddingHorizontal: 16, paddingVertical: 6 };

interface PictureGridProps {
  tileCount: number;
  showsCaptions?: boolean;
  /** Returns `tileCount` PictureTiles. */
  children: (layout: GridLayout) => ReactNode;
}

/** Fills the free space with the largest tiles that fit, and scrolls only when they would be too small. */
export function PictureGrid({ tileCount, showsCaptions = false, children }: PictureGridProps): ReactNode {
  const { width, height, isMeasured, onLayout } = useMeasuredSize();
  const tileMetrics = useTileMetrics(showsCaptions);
  const layout = computeGridLayout({
    tileCount,
    width: width - 2 * PADDING.paddingHorizontal,
    height: height - 2 * PADDING.paddingVertical,
    ...tileMetrics,
  });

  return (
    <ScrollView
      className={mergeClassNames("flex-1", !isMeasured && "opacity-0")}
      contentContainerStyle={PADDING}
      alwaysBounceVertical={false}
      persistentScrollbar
      onLayout={onLayout}
    >
      <TileRows layout={layout}>{children(layout)}</TileRows>
    </ScrollView>
  );
}

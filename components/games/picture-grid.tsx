import type { ReactNode } from "react";
import { View } from "react-native";
import { computeGridLayout, type GridLayout } from "@/domain/games/grid-layout";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { mergeClassNames } from "@/utils/merge-class-names";
import { OUTLINE_PADDING, SCREEN_MARGIN, TileScrollView } from "./tile-scroll-view";
import { useTileMetrics } from "./use-tile-metrics";

interface PictureGridProps {
  tileCount: number;
  showsCaptions?: boolean;
  /** The tile to scroll to. */
  highlightedIndex?: number | null;
  /** Returns `tileCount` PictureTiles. */
  children: (layout: GridLayout) => ReactNode;
}

/** Fills the free space with the largest tiles that fit, and scrolls only when they would be too small. */
export function PictureGrid({
  tileCount,
  showsCaptions = false,
  highlightedIndex = null,
  children,
}: PictureGridProps): ReactNode {
  const { width, height, isMeasured, onLayout } = useMeasuredSize();
  const tileMetrics = useTileMetrics(showsCaptions);
  const layout = computeGridLayout({
    tileCount,
    width: width - 2 * SCREEN_MARGIN,
    height: height - 2 * OUTLINE_PADDING,
    ...tileMetrics,
  });

  return (
    <View className={mergeClassNames("flex-1", !isMeasured && "opacity-0")} onLayout={onLayout}>
      <TileScrollView layout={layout} highlightedIndex={highlightedIndex}>
        {children(layout)}
      </TileScrollView>
    </View>
  );
}

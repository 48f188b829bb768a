import { type ReactNode, useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { getRowOffset, type GridLayout } from "@/domain/games/grid-layout";
import { TileRows } from "./tile-rows";

export const SCREEN_MARGIN = 16;
/** The space above and below the grid that holds the tiles' outlines. */
export const OUTLINE_PADDING = 6;

interface TileScrollViewProps {
  layout: GridLayout;
  /** The tile to scroll to, or null. */
  highlightedIndex: number | null;
  children: ReactNode;
}

export function TileScrollView({ layout, highlightedIndex, children }: TileScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const highlightedOffset = highlightedIndex === null ? null : getRowOffset(layout, highlightedIndex);

  useEffect(() => {
    if (highlightedOffset !== null) {
      scrollViewRef.current?.scrollTo({ y: highlightedOffset, animated: !isMotionReduced });
    }
  }, [highlightedIndex, highlightedOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      className="flex-1"
      contentContainerStyle={{ flexGrow: 1, justifyContent: "center", paddingVertical: OUTLINE_PADDING }}
      alwaysBounceVertical={false}
      persistentScrollbar
    >
      <TileRows layout={layout}>{children}</TileRows>
    </ScrollView>
  );
}

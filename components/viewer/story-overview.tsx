import { type ReactNode, useEffect, useRef, useState } from "react";
import { type ScrollView, View } from "react-native";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import type { StoryItem } from "@/domain/story";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import type { PlaybackFailure } from "@/hooks/viewer/use-story-viewer";
import { OverviewRow } from "./overview-row";

const SIDE_MARGIN = 16;
/** Leaves the end of the previous row visible above the row that the list opens at. */
const SCROLL_INSET_DP = 56;

interface StoryOverviewProps {
  items: readonly StoryItem[];
  index: number;
  playbackFailure: PlaybackFailure | null;
  onPlay: (index: number) => void;
}

/** "Show all": the whole sequence as a strip that opens at the current picture. A tap selects a picture and plays it. */
export function StoryOverview({ items, index, playbackFailure, onPlay }: StoryOverviewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width, height, onLayout } = useMeasuredSize();
  const [initialIndex] = useState(index);
  const [initialRow, setInitialRow] = useState({ y: 0, height: 0 });
  const initialOffset = initialRow.y + initialRow.height > height ? Math.max(0, initialRow.y - SCROLL_INSET_DP) : 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset]);

  return (
    <ScreenScrollView ref={scrollViewRef} contentContainerClassName="gap-3 pt-2" onLayout={onLayout}>
      {items.map((item) => (
        <View
          key={item.id}
          onLayout={item.position === initialIndex ? ({ nativeEvent }) => setInitialRow(nativeEvent.layout) : undefined}
        >
          <OverviewRow
            item={item}
            width={width - 2 * SIDE_MARGIN}
            listHeight={height}
            isCurrent={item.position === index}
            playbackFailure={playbackFailure?.itemId === item.id ? playbackFailure : null}
            onPress={() => onPlay(item.position)}
          />
        </View>
      ))}
    </ScreenScrollView>
  );
}

import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { StoryItem } from "@/domain/story";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import type { PlaybackFailure } from "@/hooks/viewer/use-story-viewer";
import { useSwipePaging } from "@/hooks/viewer/use-swipe-paging";
import { PageSlot } from "./page-slot";
import { StoryPage } from "./story-page";

/** Pages on each side that are mounted, so that their pictures are decoded. Two cover a double tap on Next. */
const PRELOADED_PAGE_COUNT = 2;
/** Android reports no end for a scroll that the system cancels, which would suspend auto-paging indefinitely. */
const SCROLL_TIMEOUT_MS = 20_000;

interface StoryPagerProps {
  items: readonly StoryItem[];
  index: number;
  playbackFailure: PlaybackFailure | null;
  /** Reports whether a finger is swiping between pages or scrolling one. */
  onDraggingChange: (isDragging: boolean) => void;
  onIndexChange: (index: number) => void;
  onPlay: (index: number) => void;
  onReplace: (() => Promise<void>) | null;
}

export function StoryPager(props: StoryPagerProps): ReactNode {
  const { items, index, playbackFailure, onDraggingChange, onIndexChange, onPlay, onReplace } = props;
  const { width, height, onLayout } = useMeasuredSize();
  const [isScrolling, setIsScrolling] = useState(false);
  const { swipeGesture, position, isSwiping } = useSwipePaging({
    index,
    pageCount: items.length,
    pageWidth: width,
    onIndexChange,
  });

  useEffect(() => {
    onDraggingChange(isSwiping || isScrolling);
  }, [isSwiping, isScrolling, onDraggingChange]);

  useEffect(() => {
    const timeout = isScrolling ? setTimeout(() => setIsScrolling(false), SCROLL_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timeout);
  }, [isScrolling]);

  function handlePicturePress(): void {
    if (!isSwiping) {
      onPlay(index);
    }
  }

  const mountedItems = items.slice(Math.max(0, index - PRELOADED_PAGE_COUNT), index + PRELOADED_PAGE_COUNT + 1);
  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View className="flex-1 overflow-hidden" collapsable={false} onLayout={onLayout}>
        {mountedItems.map((item) => (
          <PageSlot
            key={item.id}
            index={item.position}
            isCurrent={item.position === index}
            position={position}
            width={width}
          >
            <StoryPage
              item={item}
              width={width}
              height={height}
              isCurrent={item.position === index}
              playbackFailure={playbackFailure?.itemId === item.id ? playbackFailure : null}
              onPlay={handlePicturePress}
              onReplace={onReplace}
              onScrollingChange={setIsScrolling}
            />
          </PageSlot>
        ))}
      </View>
    </GestureDetector>
  );
}

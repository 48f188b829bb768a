import { type ReactNode, useRef, useState } from "react";
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Button } from "@/components/ui/button";
import { useMeasuredSize } from "@/hooks/use-measured-size";

/** One step scrolls less than the visible height, so that a line that was cut off is then shown whole. */
const SCROLL_STEP_RATIO = 0.7;
const END_TOLERANCE_DP = 4;

interface PageScrollViewProps {
  isOverflowing: boolean;
  isCurrent: boolean;
  onScrollingChange: (isScrolling: boolean) => void;
  children: ReactNode;
}

/** Scrolls a page with a long caption. Its button shows that there is more to read, and works without a drag. */
export function PageScrollView({
  isOverflowing,
  isCurrent,
  onScrollingChange,
  children,
}: PageScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const { height, onLayout } = useMeasuredSize();
  const isMotionReduced = useReducedMotion();

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    scrollOffsetRef.current = contentOffset.y;
    setIsAtEnd(
      contentOffset.y > 0 && contentOffset.y + layoutMeasurement.height >= contentSize.height - END_TOLERANCE_DP,
    );
  }

  function scrollOneStep(): void {
    const targetOffset = isAtEnd ? 0 : scrollOffsetRef.current + height * SCROLL_STEP_RATIO;
    scrollViewRef.current?.scrollTo({ y: targetOffset, animated: !isMotionReduced });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        className="flex-1 touch-pan-y"
        contentContainerClassName="grow"
        alwaysBounceVertical={false}
        scrollEventThrottle={50}
        onLayout={onLayout}
        onScroll={handleScroll}
        onScrollBeginDrag={() => onScrollingChange(true)}
        onScrollEndDrag={() => onScrollingChange(false)}
      >
        {children}
      </ScrollView>
      {isOverflowing && (
        <Button
          label={isAtEnd ? "Show picture" : "Read more"}
          icon={isAtEnd ? "arrowUp" : "arrowDown"}
          variant="tinted"
          size="pill"
          className="mt-1 self-center"
          disabled={!isCurrent}
          filtersRepeatedTaps
          onPress={scrollOneStep}
        />
      )}
    </>
  );
}

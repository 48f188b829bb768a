import { type ReactNode, useRef, useState } from "react";
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Button } from "@/components/ui/button";
import { SCROLL_BUTTON_AREA_HEIGHT } from "@/domain/viewer/page-layout";
import { mergeClassNames } from "@/utils/merge-class-names";

const END_TOLERANCE_DP = 4;

interface PageScrollViewProps {
  /** Null when the whole page fits. */
  scrollStep: number | null;
  /** False hides the content, whose picture would otherwise show at a wrong size for one frame. */
  isMeasured: boolean;
  isCurrent: boolean;
  onScrollingChange: (isScrolling: boolean) => void;
  children: ReactNode;
}

/** Scrolls a page with a long caption. Its button shows that there is more to read, and works without a drag. */
export function PageScrollView(props: PageScrollViewProps): ReactNode {
  const { scrollStep, isMeasured, isCurrent, onScrollingChange, children } = props;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const isMotionReduced = useReducedMotion();

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    scrollOffsetRef.current = contentOffset.y;
    setIsAtEnd(
      contentOffset.y > 0 && contentOffset.y + layoutMeasurement.height >= contentSize.height - END_TOLERANCE_DP,
    );
  }

  function scrollPage(distance: number): void {
    const targetOffset = isAtEnd ? 0 : scrollOffsetRef.current + distance;
    scrollViewRef.current?.scrollTo({ y: targetOffset, animated: !isMotionReduced });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        className={mergeClassNames("flex-1 touch-pan-y", !isMeasured && "opacity-0")}
        contentContainerClassName="grow"
        alwaysBounceVertical={false}
        scrollEventThrottle={50}
        onScroll={handleScroll}
        onScrollBeginDrag={() => onScrollingChange(true)}
        onScrollEndDrag={() => onScrollingChange(false)}
      >
        {children}
      </ScrollView>
      {scrollStep !== null && (
        <View className="items-center justify-end" style={{ minHeight: SCROLL_BUTTON_AREA_HEIGHT }}>
          <Button
            label={isAtEnd ? "Show picture" : "Read more"}
            icon={isAtEnd ? "arrowUp" : "arrowDown"}
            variant="tinted"
            size="pill"
            disabled={!isCurrent}
            filtersRepeatedTaps
            onPress={() => scrollPage(scrollStep)}
          />
        </View>
      )}
    </>
  );
}

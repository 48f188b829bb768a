import { useEffect, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { dampOverscroll, getSwipeTargetIndex, type Swipe } from "@/domain/viewer/swipe";

function easeOutCubic(progress: number): number {
  "worklet";
  // A slow frame's timestamp can precede the animation's start. Negative progress would move the pages off screen.
  return 1 - (1 - Math.max(progress, 0)) ** 3;
}

/** A touch that moves less than this, as an unsteady hand does, is still a tap. */
const ACTIVATION_DISTANCE_DP = 20;
const PAGE_TURN_TIMING = { duration: 260, easing: easeOutCubic };

interface SwipePagingOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  onIndexChange(index: number): void;
}

interface SwipePaging {
  swipeGesture: PanGesture;
  /** The fractional index of the page on screen. It follows the finger, and otherwise animates to `index`. */
  position: SharedValue<number>;
  isSwiping: boolean;
}

export function useSwipePaging({ index, pageCount, pageWidth, onIndexChange }: SwipePagingOptions): SwipePaging {
  const [isSwiping, setIsSwiping] = useState(false);
  const position = useSharedValue(index);

  useEffect(() => {
    if (!isSwiping) {
      position.set(withTiming(index, PAGE_TURN_TIMING));
    }
  }, [index, isSwiping, position]);

  function finishSwipe(swipe: Swipe, isReleased: boolean): void {
    const targetIndex = getSwipeTargetIndex(swipe, index, pageCount);
    if (isReleased && targetIndex !== index) {
      onIndexChange(targetIndex);
    }
    // isSwiping lasts one more frame, so that the release of the pointer cannot count as a tap.
    requestAnimationFrame(() => setIsSwiping(false));
  }

  const swipeGesture = Gesture.Pan()
    .withTestId("page-swipe")
    .activeOffsetX([-ACTIVATION_DISTANCE_DP, ACTIVATION_DISTANCE_DP])
    .onStart(() => {
      "worklet";
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate(({ translationX }) => {
      "worklet";
      position.set(dampOverscroll(index - translationX / pageWidth, pageCount));
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      "worklet";
      scheduleOnRN(finishSwipe, { translationX, velocityX }, isReleased);
    });

  return { swipeGesture, position, isSwiping };
}

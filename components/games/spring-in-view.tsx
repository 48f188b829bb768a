import { type ReactNode, useEffect } from "react";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

const MOTIONS = {
  /** Up from the tray into a slot. */
  place: { startOffsetY: 36, startScale: 0.85, spring: { duration: 220, dampingRatio: 0.9 } },
  /** Down from a slot into the tray. */
  bounce: { startOffsetY: -56, startScale: 0.9, spring: { duration: 400, dampingRatio: 0.5 } },
  success: { startOffsetY: 0, startScale: 0.4, spring: { duration: 400, dampingRatio: 0.6 } },
};

interface SpringInViewProps {
  /** Null mounts the children at rest, as reduced motion does. */
  motion: keyof typeof MOTIONS | null;
  children: ReactNode;
}

/** Moves its children to their position once, when it mounts. */
export function SpringInView({ motion, children }: SpringInViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const isAnimated = motion !== null && !isMotionReduced;
  const progress = useSharedValue(isAnimated ? 0 : 1);
  const { startOffsetY, startScale, spring } = MOTIONS[motion ?? "place"];

  useEffect(() => {
    if (isAnimated) {
      progress.set(withSpring(1, spring));
    }
  }, [isAnimated, progress, spring]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [startOffsetY, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [startScale, 1]) },
    ],
  }));

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

import { type ReactNode, useEffect, useState } from "react";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import type { PlaybackFailure } from "@/hooks/viewer/use-story-viewer";
import { useSetting } from "@/store/settings";

const OUTLINE_WIDTH = 8;
const PEAK_OUTLINE_OPACITY = 0.6;
const PEAK_SCALE_CHANGE = -0.04;
/** The outline only fades, so it also runs under reduced motion. */
const HALF_PULSE_TIMING = { duration: 250, reduceMotion: ReduceMotion.Never };

interface FramePulseProps {
  /** Each change to a non-null value pulses once. */
  playbackFailure: PlaybackFailure | null;
  /** The corner radius of `children`. */
  cornerRadius: number;
  children: ReactNode;
}

export function FramePulse({ playbackFailure, cornerRadius, children }: FramePulseProps): ReactNode {
  const frameColor = useSetting("frameColor");
  const scaleChange = useReducedMotion() ? 0 : PEAK_SCALE_CHANGE;
  const [initialFailure] = useState(playbackFailure);
  const progress = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + progress.get() * scaleChange }] }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() * PEAK_OUTLINE_OPACITY }));
  const outlineStyle = {
    position: "absolute",
    inset: -OUTLINE_WIDTH,
    borderRadius: cornerRadius + OUTLINE_WIDTH,
    backgroundColor: frameColor,
  } as const;

  useEffect(() => {
    if (playbackFailure !== null && playbackFailure !== initialFailure) {
      progress.set(
        withSequence(ReduceMotion.Never, withTiming(1, HALF_PULSE_TIMING), withTiming(0, HALF_PULSE_TIMING)),
      );
    }
  }, [playbackFailure, initialFailure, progress]);

  return (
    <Animated.View style={scaleStyle}>
      <Animated.View testID="frame-pulse" style={[outlineStyle, fadeStyle]} />
      {children}
    </Animated.View>
  );
}

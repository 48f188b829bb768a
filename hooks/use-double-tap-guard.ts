import { useRef } from "react";

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that runs `action` unless it ran one within DOUBLE_TAP_INTERVAL_MS. It is for buttons that take
 * each other's position, where the second tap of a double tap would undo or skip something.
 */
export function useDoubleTapGuard(): (action: () => unknown) => unknown {
  const lastTapTimeRef = useRef(-Infinity);

  return (action) => {
    const timeMs = performance.now();
    if (timeMs - lastTapTimeRef.current >= DOUBLE_TAP_INTERVAL_MS) {
      lastTapTimeRef.current = timeMs;
      return action();
    }
  };
}

import { useRef } from "react";

const DOUBLE_TAP_INTERVAL_MS = 400;

interface DoubleTapGuard {
  registerTap(): void;
  /** Whether a tap was registered within DOUBLE_TAP_INTERVAL_MS. */
  isSecondTap(): boolean;
}

/** For buttons that take each other's position, where the second tap of a double tap would undo or skip work. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const lastTapTimeRef = useRef(-Infinity);

  return {
    registerTap() {
      lastTapTimeRef.current = performance.now();
    },
    isSecondTap: () => performance.now() - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS,
  };
}

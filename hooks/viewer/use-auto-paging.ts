import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useIsPlaying } from "@/hooks/use-playback";
import { usePlatform } from "@/store/services";
import { useSetting } from "@/store/settings";

/** The page never turns at the very moment a sound ends or a finger lifts. */
const MIN_DELAY_MS = 400;

interface AutoPagingOptions {
  /** Each change starts a full interval. */
  index: number;
  /** False stops auto-paging. True starts a full interval. */
  isEnabled: boolean;
  /** True suspends the interval, which then continues with its remaining time. */
  isTouching: boolean;
  onAdvance(): void;
}

/** Calls `onAdvance` after the interval in the settings or at the end of a sound, whichever is later. */
export function useAutoPaging({ index, isEnabled, isTouching, onAdvance }: AutoPagingOptions): void {
  const { appLifecycle, wakeLock } = usePlatform();
  const intervalMs = useSetting("autoPageSeconds") * 1000;
  const isFocused = useIsFocused();
  const isPlaying = useIsPlaying();
  const [isAppActive, setIsAppActive] = useState(true);
  const remainingMsRef = useRef(intervalMs);
  const advancePage = useEffectEvent(onAdvance);
  const isRunning = isEnabled && isFocused && isAppActive;

  useEffect(() => appLifecycle.addListener(setIsAppActive), [appLifecycle]);

  // A sound needs the lock too: the last recording outlasts auto-paging, and a screen timeout would stop it.
  const needsWakeLock = isRunning || (isPlaying && isFocused);
  useEffect(() => (needsWakeLock ? wakeLock.acquireLock() : undefined), [needsWakeLock, wakeLock]);

  useEffect(() => {
    remainingMsRef.current = intervalMs;
  }, [index, intervalMs, isRunning]);

  useEffect(() => {
    if (!isRunning || isTouching) {
      return;
    }
    const endTimeMs = performance.now() + remainingMsRef.current;
    const delayMs = Math.max(remainingMsRef.current, MIN_DELAY_MS);
    const timeout = isPlaying ? undefined : setTimeout(() => advancePage(), delayMs);
    return () => {
      clearTimeout(timeout);
      remainingMsRef.current = endTimeMs - performance.now();
    };
  }, [index, intervalMs, isRunning, isTouching, isPlaying]);
}

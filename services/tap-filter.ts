import type { Settings } from "@/domain/settings";
import type { Observable } from "@/utils/observable";

export const FILTER_DURATIONS_MS: Record<Settings["repeatedTapFilter"], number> = { off: 0, short: 500, long: 1200 };

/** The "Ignore repeated taps" setting. One interval covers all controls, since a tap can replace the control. */
export interface TapFilter {
  isIgnoringTaps(): boolean;
  startIgnoringTaps(): void;
}

export function createTapFilter(settings: Observable<Settings>): TapFilter {
  let endTimeMs = 0;

  return {
    isIgnoringTaps: () => performance.now() < endTimeMs,
    startIgnoringTaps() {
      endTimeMs = performance.now() + FILTER_DURATIONS_MS[settings.getValue().repeatedTapFilter];
    },
  };
}

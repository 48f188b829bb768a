import type { Settings } from "@/domain/settings";

export const SPEECH_RATE_LABELS: Record<Settings["speechRate"], string> = {
  slow: "Slow",
  normal: "Normal",
  fast: "Fast",
};

export const TAP_FILTER_LABELS: Record<Settings["repeatedTapFilter"], string> = {
  off: "Off",
  short: "Short",
  long: "Long",
};

export const DEFAULT_VOICE_LABEL = "Phone's own voice";

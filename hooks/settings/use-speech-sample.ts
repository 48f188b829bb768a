import { useIsPlaying, usePlayback } from "@/hooks/use-playback";

const SAMPLE_TEXT = "Hello. This is how your stories will sound.";

interface SpeechSample {
  isPlaying: boolean;
  playSample(): void;
  stopSample(): void;
}

/** Speaks one sentence with the current voice and speed. */
export function useSpeechSample(): SpeechSample {
  const { speakText, stopPlayback } = usePlayback();
  const isPlaying = useIsPlaying(SAMPLE_TEXT);

  return { isPlaying, playSample: () => void speakText(SAMPLE_TEXT), stopSample: stopPlayback };
}

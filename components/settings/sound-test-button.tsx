import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useSpeechSample } from "@/hooks/settings/use-speech-sample";

export function SoundTestButton(): ReactNode {
  const { isPlaying, playSample, stopSample } = useSpeechSample();

  return (
    <Button
      label={isPlaying ? "Stop" : "Test the sound"}
      icon={isPlaying ? "stop" : "speaker"}
      variant="primary"
      filtersRepeatedTaps
      onPress={isPlaying ? stopSample : playSample}
    />
  );
}

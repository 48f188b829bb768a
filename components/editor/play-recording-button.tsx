import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { useIsPlaying, usePlayback } from "@/hooks/use-playback";
import { useServices } from "@/store/services";

export function PlayRecordingButton({ audioUri }: { audioUri: string }): ReactNode {
  const fileUri = useServices().mediaStore.resolveUri(audioUri);
  const isPlaying = useIsPlaying(fileUri);
  const { playFile, stopPlayback } = usePlayback();

  return (
    <Button
      label={isPlaying ? "Stop" : "Play"}
      icon={isPlaying ? "stop" : "play"}
      variant="tinted"
      className="grow"
      filtersRepeatedTaps
      onPress={isPlaying ? stopPlayback : () => void playFile(fileUri)}
    />
  );
}

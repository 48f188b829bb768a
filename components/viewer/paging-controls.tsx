import type { ReactNode } from "react";
import { View } from "react-native";
import { PositionDots } from "@/components/story/position-dots";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useIsPlaying } from "@/hooks/use-playback";
import { FinishButton } from "./finish-button";
import { StackedButton } from "./stacked-button";

interface PagingControlsProps {
  index: number;
  pageCount: number;
  hasAutoPaging: boolean;
  isPaused: boolean;
  onPausedChange: (isPaused: boolean) => void;
  onIndexChange: (index: number) => void;
  onListen: () => void;
  onTalk: () => void;
}

export function PagingControls(props: PagingControlsProps): ReactNode {
  const { index, pageCount, hasAutoPaging, isPaused, onPausedChange, onIndexChange, onListen, onTalk } = props;
  const isPlaying = useIsPlaying();

  return (
    <>
      <PositionDots index={index} count={pageCount} />
      <ButtonRow>
        <StackedButton
          label="Previous"
          icon="arrowLeft"
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <StackedButton
          label="Listen"
          icon={isPlaying ? "waveform" : "speaker"}
          variant={isPlaying ? "tinted" : "secondary"}
          onPress={onListen}
        />
        <StackedButton label="Talk" icon="talk" onPress={onTalk} />
      </ButtonRow>
      <ButtonRow>
        {hasAutoPaging && (
          <StackedButton
            label={isPaused ? "Resume" : "Pause"}
            icon={isPaused ? "play" : "pause"}
            variant="tinted"
            onPress={() => onPausedChange(!isPaused)}
          />
        )}
        {/* The basis is the gap between the two columns that the main action spans beside Pause. */}
        <View className="grow-2 basis-3">
          {index === pageCount - 1 ? (
            <FinishButton />
          ) : (
            <Button
              label="Next"
              icon="arrowRight"
              variant="primary"
              size="main"
              className="grow"
              filtersRepeatedTaps
              onPress={() => onIndexChange(index + 1)}
            />
          )}
        </View>
      </ButtonRow>
    </>
  );
}

import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { PositionDots } from "@/components/story/position-dots";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useIsPlaying } from "@/hooks/use-playback";
import { ControlColumn } from "./control-column";
import { FinishButton } from "./finish-button";
import { PauseButton } from "./pause-button";
import { StackedButton } from "./stacked-button";

/** In a taller window Pause has its own row, so that Next keeps its full width and either thumb reaches both. */
const MIN_HEIGHT_FOR_PAUSE_ROW = 740;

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
  const hasPauseRow = useWindowDimensions().height >= MIN_HEIGHT_FOR_PAUSE_ROW;
  const isLastPage = index === pageCount - 1;
  const pauseButton = hasAutoPaging && (
    <PauseButton isPaused={isPaused} isDisabled={isLastPage} hasOwnRow={hasPauseRow} onPausedChange={onPausedChange} />
  );

  return (
    <ControlColumn>
      <PositionDots index={index} count={pageCount} />
      {hasPauseRow && pauseButton}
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
        {!hasPauseRow && pauseButton}
        {/* The basis is the gap between the two columns that the main action spans beside Pause. */}
        <View className="grow-2 basis-3">
          {isLastPage ? (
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
    </ControlColumn>
  );
}

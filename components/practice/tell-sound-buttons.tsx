import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { getCurrentQuestion } from "@/domain/practice/exercise";
import { getNextHint } from "@/domain/practice/speaking-exercise";
import { hasSound } from "@/domain/story";
import type { AttemptRecording } from "@/hooks/practice/use-attempt-recording";
import { useIsPlaying, usePlayback } from "@/hooks/use-playback";
import type { TellExerciseControls } from "@/hooks/practice/use-tell-exercise";
import { MicrophoneDeniedButton } from "./microphone-denied-button";

const BUTTON_PROPS = { size: "stacked", className: "flex-1", filtersRepeatedTaps: true } as const;

interface TellSoundButtonsProps {
  controls: TellExerciseControls;
  attempt: AttemptRecording;
}

/** The hint or the model, with the user's own attempt beside it. */
export function TellSoundButtons({ controls, attempt }: TellSoundButtonsProps): ReactNode {
  const { exercise, playModel, showHint } = controls;
  const { attemptUri, isMicrophoneDenied, recordAttempt } = attempt;
  const { playFile } = usePlayback();
  const { item } = getCurrentQuestion(exercise);
  const isModelPlaying = useIsPlaying(item.id);
  const isAttemptPlaying = useIsPlaying(attemptUri ?? "");

  return (
    <ButtonRow>
      {getNextHint(exercise) === null ? (
        <Button
          label="Listen"
          icon={isModelPlaying ? "waveform" : "speaker"}
          disabled={!hasSound(item)}
          onPress={playModel}
          {...BUTTON_PROPS}
        />
      ) : (
        <Button label="Hint" icon="hint" onPress={showHint} {...BUTTON_PROPS} />
      )}
      {isMicrophoneDenied ? (
        <MicrophoneDeniedButton />
      ) : (
        <>
          <Button
            label="My voice"
            icon={isAttemptPlaying ? "waveform" : "play"}
            disabled={attemptUri === null}
            onPress={() => attemptUri !== null && void playFile(attemptUri)}
            {...BUTTON_PROPS}
          />
          <Button label="Record" icon="microphone" onPress={recordAttempt} {...BUTTON_PROPS} />
        </>
      )}
    </ButtonRow>
  );
}

import type { ReactNode } from "react";
import { ActivityScreen } from "@/components/games/activity-screen";
import type { RoundProps } from "@/components/games/activity-story-loader";
import { SuccessScreen } from "@/components/games/success-screen";
import { PositionDots } from "@/components/story/position-dots";
import { getCurrentQuestion } from "@/domain/practice/exercise";
import type { TellCue } from "@/domain/practice/tell-exercise";
import { useAttemptRecording } from "@/hooks/practice/use-attempt-recording";
import { useTellExercise } from "@/hooks/practice/use-tell-exercise";
import { AttemptMeter } from "./attempt-meter";
import { StepButton } from "./step-button";
import { TellPicture } from "./tell-picture";
import { TellSoundButtons } from "./tell-sound-buttons";

interface TellRoundProps extends RoundProps {
  level: TellCue;
}

export function TellRound({ story, level, onPlayAgain }: TellRoundProps): ReactNode {
  const controls = useTellExercise(story, level);
  const attempt = useAttemptRecording();
  const { exercise, cue } = controls;

  function showNextPicture(): void {
    controls.showNextQuestion();
    attempt.discardAttempt();
  }

  if (exercise.status === "finished") {
    return (
      <SuccessScreen message="You told the story." storyId={story.id} items={story.items} onPlayAgain={onPlayAgain} />
    );
  }
  const stopAction = { label: "Stop", icon: "stop", variant: "destructive", onPress: attempt.stopRecording } as const;

  return (
    <ActivityScreen
      instruction={level === "sentence" ? "Listen and repeat" : "Say what happens"}
      footer={
        <>
          <PositionDots index={exercise.questionIndex} count={exercise.questions.length} />
          {attempt.isRecording ? <AttemptMeter /> : <TellSoundButtons controls={controls} attempt={attempt} />}
          <StepButton
            exercise={exercise}
            askingAction={{ label: "I said it", icon: "check", onPress: controls.confirmAnswer }}
            overridingAction={attempt.isRecording ? stopAction : undefined}
            onAdvance={showNextPicture}
          />
        </>
      }
    >
      <TellPicture
        question={getCurrentQuestion(exercise)}
        cue={cue}
        isRecording={attempt.isRecording}
        onPlayCue={controls.playCue}
      />
    </ActivityScreen>
  );
}

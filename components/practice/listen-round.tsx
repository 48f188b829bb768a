import type { ReactNode } from "react";
import { ActivityScreen } from "@/components/games/activity-screen";
import type { RoundProps } from "@/components/games/activity-story-loader";
import { PictureGrid } from "@/components/games/picture-grid";
import { SuccessScreen } from "@/components/games/success-screen";
import { PositionDots } from "@/components/story/position-dots";
import { Button } from "@/components/ui/button";
import { hasCaption } from "@/domain/games/picture-name";
import { getCurrentQuestion } from "@/domain/practice/exercise";
import { getListenAnnouncement, hasNextHint } from "@/domain/practice/listen-exercise";
import type { ItemContent } from "@/domain/story";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useListenExercise } from "@/hooks/practice/use-listen-exercise";
import { useIsPlaying } from "@/hooks/use-playback";
import { ListenCaption } from "./listen-caption";
import { ListenChoice } from "./listen-choice";
import { StepButton } from "./step-button";

interface ListenRoundProps extends RoundProps {
  intruders: readonly ItemContent[];
  choiceCount: number;
}

export function ListenRound({ story, intruders, choiceCount, onPlayAgain }: ListenRoundProps): ReactNode {
  const { exercise, playQuestion, chooseItem, showHint, showNextQuestion } = useListenExercise(
    story,
    intruders,
    choiceCount,
  );
  const { item, choices } = getCurrentQuestion(exercise);
  const isPlaying = useIsPlaying(item.id);
  const isAnswered = exercise.status === "answered";
  useAnnouncement(getListenAnnouncement(exercise));

  if (exercise.status === "finished") {
    return (
      <SuccessScreen
        message="You found the pictures."
        storyId={story.id}
        items={story.items}
        onPlayAgain={onPlayAgain}
      />
    );
  }
  const listenAction = {
    label: "Listen again",
    icon: isPlaying ? "waveform" : "speaker",
    onPress: playQuestion,
  } as const;
  const hintAction = { label: "Hint", icon: "hint", disabled: !hasNextHint(exercise), onPress: showHint } as const;

  return (
    <ActivityScreen
      instruction="Tap what you hear"
      footer={
        <>
          <PositionDots index={exercise.questionIndex} count={exercise.questions.length} />
          <Button size="medium" filtersRepeatedTaps {...(isAnswered ? listenAction : hintAction)} />
          <StepButton exercise={exercise} askingAction={listenAction} onAdvance={showNextQuestion} />
        </>
      }
    >
      <PictureGrid tileCount={choices.length}>
        {(layout) =>
          choices.map((choice, index) => (
            <ListenChoice
              key={`${item.id}:${choice.id}`}
              item={choice}
              index={index}
              layout={layout}
              isCorrect={isAnswered && choice === item}
              isEliminated={isAnswered ? choice !== item : exercise.eliminatedItemIds.includes(choice.id)}
              onPress={() => chooseItem(choice.id)}
            />
          ))
        }
      </PictureGrid>
      {hasCaption(item) && <ListenCaption item={item} isRevealed={isAnswered || exercise.hasCaptionHint} />}
    </ActivityScreen>
  );
}

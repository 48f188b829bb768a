import { type ReactNode, useRef } from "react";
import { type ScrollView, View } from "react-native";
import { ActivityScreen } from "@/components/games/activity-screen";
import type { RoundProps } from "@/components/games/activity-story-loader";
import { SuccessScreen } from "@/components/games/success-screen";
import { PositionDots } from "@/components/story/position-dots";
import { Button } from "@/components/ui/button";
import { getCurrentQuestion } from "@/domain/practice/exercise";
import { getCurrentHint, getNextHint } from "@/domain/practice/speaking-exercise";
import { useNameExercise } from "@/hooks/practice/use-name-exercise";
import { GapSentence } from "./gap-sentence";
import { PictureWithCue } from "./picture-with-cue";
import { SpeakableCaption } from "./speakable-caption";
import { StepButton } from "./step-button";

export function NameRound({ story, onPlayAgain }: RoundProps): ReactNode {
  const { exercise, showHint, repeatSound, confirmAnswer, showNextQuestion } = useNameExercise(story);
  const scrollViewRef = useRef<ScrollView>(null);
  const question = getCurrentQuestion(exercise);
  const hint = getCurrentHint(exercise);
  const isAnswered = exercise.status === "answered";

  if (exercise.status === "finished") {
    return (
      <SuccessScreen message="You said the words." storyId={story.id} items={story.items} onPlayAgain={onPlayAgain} />
    );
  }
  return (
    <ActivityScreen
      instruction="Say the word"
      footer={
        <>
          <PositionDots index={exercise.questionIndex} count={exercise.questions.length} />
          {getNextHint(exercise) === null ? (
            <Button label="Listen again" icon="speaker" size="medium" filtersRepeatedTaps onPress={repeatSound} />
          ) : (
            <Button label="Hint" icon="hint" size="medium" filtersRepeatedTaps onPress={showHint} />
          )}
          <StepButton
            exercise={exercise}
            askingAction={{ label: "I said it", icon: "check", onPress: confirmAnswer }}
            onAdvance={showNextQuestion}
          />
        </>
      }
    >
      <PictureWithCue
        item={question.item}
        scrollViewRef={scrollViewRef}
        canPlayCue={isAnswered || hint !== null}
        onPlayCue={repeatSound}
      >
        <View className="grow justify-center">
          {isAnswered && <SpeakableCaption item={question.item} onPress={repeatSound} />}
          {!isAnswered && hint !== null && (
            <GapSentence
              question={question}
              hint={hint}
              onPress={repeatSound}
              onGapLayout={(offsetY) => scrollViewRef.current?.scrollTo({ y: offsetY, animated: false })}
            />
          )}
        </View>
        <View className="grow" />
      </PictureWithCue>
    </ActivityScreen>
  );
}

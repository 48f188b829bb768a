import { useEffect, useEffectEvent, useReducer } from "react";
import { countAnswer, getCurrentQuestion } from "@/domain/practice/exercise";
import {
  createListenExercise,
  hasUsedHelp,
  type ListenExercise,
  reduceListenExercise,
} from "@/domain/practice/listen-exercise";
import type { Story } from "@/domain/story";
import { usePlatform } from "@/store/services";
import { useStories } from "@/store/stories";
import { useHistoryRecorder } from "@/hooks/games/use-history-recorder";
import { usePlayback } from "@/hooks/use-playback";

interface ListenExerciseControls {
  exercise: ListenExercise;
  playQuestion(): void;
  chooseItem(itemId: string): void;
  showHint(): void;
  showNextQuestion(): void;
}

/** One round of "Listen and choose". Each question plays when it appears. */
export function useListenExercise(story: Story, choiceCount: number): ListenExerciseControls {
  const { haptics } = usePlatform();
  const { playItem, stopPlayback } = usePlayback();
  const recordOutcome = useHistoryRecorder("listen", story.id);
  const options = { story, allStories: useStories(), choiceCount, random: Math.random };
  const [exercise, dispatch] = useReducer(reduceListenExercise, options, createListenExercise);
  const { item } = getCurrentQuestion(exercise);

  function playQuestion(): void {
    void playItem(item);
  }

  const handleNewQuestion = useEffectEvent(playQuestion);
  useEffect(() => handleNewQuestion(), [item]);

  function chooseItem(itemId: string): void {
    if (exercise.status === "answered") {
      playQuestion();
    } else if (itemId === item.id) {
      haptics.playLightImpact();
      recordOutcome(countAnswer({ hasUsedHelp: hasUsedHelp(exercise) }));
    }
    dispatch({ type: "chooseItem", itemId });
  }

  function showHint(): void {
    dispatch({ type: "showHint" });
    playQuestion();
  }

  function showNextQuestion(): void {
    stopPlayback();
    dispatch({ type: "advance" });
  }

  return { exercise, playQuestion, chooseItem, showHint, showNextQuestion };
}

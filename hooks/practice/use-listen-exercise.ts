import { useEffect, useEffectEvent, useReducer } from "react";
import { countAnswer, getCurrentQuestion } from "@/domain/practice/exercise";
import {
  createListenExercise,
  hasUsedHelp,
  type ListenExercise,
  reduceListenExercise,
} from "@/domain/practice/listen-exercise";
import type { ItemContent, Story } from "@/domain/story";
import { usePlatform } from "@/store/services";
import { useHistoryRecorder } from "@/hooks/games/use-history-recorder";
import { usePlayback } from "@/hooks/use-playback";

interface ListenExerciseControls {
  exercise: ListenExercise;
  playQuestion(): void;
  chooseItem(itemId: string): void;
  showHint(): void;
  showNextQuestion(): void;
}

/** One round of "Listen and choose". Each question plays when it appears, and again after a hint or a wrong choice. */
export function useListenExercise(
  story: Story,
  intruders: readonly ItemContent[],
  choiceCount: number,
): ListenExerciseControls {
  const { haptics } = usePlatform();
  const { playItem, stopPlayback } = usePlayback();
  const recordOutcome = useHistoryRecorder("listen", story.id);
  const options = { story, intruders, choiceCount, random: Math.random };
  const [exercise, dispatch] = useReducer(reduceListenExercise, options, createListenExercise);
  const { item } = getCurrentQuestion(exercise);

  function playQuestion(): void {
    void playItem(item);
  }

  const handleNewQuestion = useEffectEvent(playQuestion);
  useEffect(() => handleNewQuestion(), [item]);

  function chooseItem(itemId: string): void {
    if (exercise.status === "asking" && itemId === item.id) {
      haptics.playLightImpact();
      recordOutcome(countAnswer({ hasUsedHelp: hasUsedHelp(exercise) }));
    } else {
      playQuestion();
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

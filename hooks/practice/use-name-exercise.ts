import { useReducer } from "react";
import { countAnswer, getCurrentQuestion } from "@/domain/practice/exercise";
import { createNameExercise, getSpokenHint, type NameHint, type NameQuestion } from "@/domain/practice/name-exercise";
import {
  getCurrentHint,
  getNextHint,
  reduceSpeakingExercise,
  type SpeakingExercise,
} from "@/domain/practice/speaking-exercise";
import type { Story } from "@/domain/story";
import { useHistoryRecorder } from "@/hooks/games/use-history-recorder";
import { usePlayback } from "@/hooks/use-playback";

interface NameExerciseControls {
  exercise: SpeakingExercise<NameQuestion>;
  showHint(): void;
  /** Repeats the last spoken hint or, after the answer, the picture's own sound. */
  repeatSound(): void;
  confirmAnswer(): void;
  showNextQuestion(): void;
}

/** One round of "Name it". */
export function useNameExercise(story: Story): NameExerciseControls {
  const { playItem, speakText, stopPlayback } = usePlayback();
  const recordOutcome = useHistoryRecorder("name", story.id);
  const [exercise, dispatch] = useReducer(reduceSpeakingExercise<NameQuestion>, story, createNameExercise);
  const question = getCurrentQuestion(exercise);

  function speakHint(hint: NameHint | null): void {
    const text = hint === null ? null : getSpokenHint(question, hint);
    if (text !== null) {
      void speakText(text);
    }
  }

  function showHint(): void {
    dispatch("showHint");
    speakHint(getNextHint(exercise));
  }

  function repeatSound(): void {
    if (exercise.status === "answered") {
      void playItem(question.item);
    } else {
      speakHint(getCurrentHint(exercise) === "spokenWord" ? "spokenWord" : "gapSentence");
    }
  }

  function confirmAnswer(): void {
    dispatch("confirmAnswer");
    recordOutcome(countAnswer({ hasUsedHelp: exercise.usedHintCount > 0 }));
    void playItem(question.item);
  }

  function showNextQuestion(): void {
    stopPlayback();
    dispatch("advance");
  }

  return { exercise, showHint, repeatSound, confirmAnswer, showNextQuestion };
}

import { useEffect, useEffectEvent, useReducer } from "react";
import { countAnswer, getCurrentQuestion } from "@/domain/practice/exercise";
import { reduceSpeakingExercise, type SpeakingExercise } from "@/domain/practice/speaking-exercise";
import { createTellExercise, getCurrentCue, type TellCue, type TellQuestion } from "@/domain/practice/tell-exercise";
import type { Story } from "@/domain/story";
import { useHistoryRecorder } from "@/hooks/games/use-history-recorder";
import { usePlayback } from "@/hooks/use-playback";

export interface TellExerciseControls {
  exercise: SpeakingExercise<TellQuestion>;
  /** After the answer, it is always the model sentence. */
  cue: TellCue;
  playModel(): void;
  /** Plays no more than `cue` shows: the target word, or the model sentence. */
  playCue(): void;
  showHint(): void;
  confirmAnswer(): void;
  showNextQuestion(): void;
}

/** One round of "Tell the story". Each picture's model sentence plays once by itself, when it is revealed. */
export function useTellExercise(story: Story, level: TellCue): TellExerciseControls {
  const { playItem, speakText, stopPlayback } = usePlayback();
  const recordOutcome = useHistoryRecorder("tell", story.id);
  const [exercise, dispatch] = useReducer(reduceSpeakingExercise<TellQuestion>, createTellExercise(story, level));
  const { item, targetWord } = getCurrentQuestion(exercise);
  const cue = exercise.status === "asking" ? getCurrentCue(exercise) : "sentence";

  function playModel(): void {
    void playItem(item);
  }

  function playCue(): void {
    if (cue === "sentence") {
      playModel();
    } else if (cue === "word" && targetWord !== null) {
      void speakText(targetWord);
    }
  }

  const handleModelRevealed = useEffectEvent(playModel);
  useEffect(() => {
    if (cue === "sentence") {
      handleModelRevealed();
    }
  }, [item, cue]);

  function confirmAnswer(): void {
    dispatch("confirmAnswer");
    recordOutcome(countAnswer({ hasUsedHelp: cue !== "picture" }));
  }

  function showNextQuestion(): void {
    stopPlayback();
    dispatch("advance");
  }

  return {
    exercise,
    cue,
    playModel,
    playCue,
    showHint: () => dispatch("showHint"),
    confirmAnswer,
    showNextQuestion,
  };
}

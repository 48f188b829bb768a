import type { StoryItem } from "@/domain/story";
import { advanceQuestion, type Exercise, getCurrentQuestion, startExercise } from "./exercise";

export interface SpeakingQuestion<Hint = string> {
  item: StoryItem;
  /** From the weakest to the strongest. */
  hints: readonly Hint[];
}

/** "Name it" and "Tell the story": the user takes hints in order, speaks, and reports the answer. */
export interface SpeakingExercise<Question> extends Exercise<Question> {
  usedHintCount: number;
}

export function startSpeakingExercise<Question>(questions: readonly Question[]): SpeakingExercise<Question> {
  return { ...startExercise(questions), usedHintCount: 0 };
}

export function getCurrentHint<Hint>(exercise: SpeakingExercise<SpeakingQuestion<Hint>>): Hint | null {
  return getCurrentQuestion(exercise).hints[exercise.usedHintCount - 1] ?? null;
}

/** Returns null when the question is answered or has no stronger hint. */
export function getNextHint<Hint>(exercise: SpeakingExercise<SpeakingQuestion<Hint>>): Hint | null {
  return exercise.status === "asking" ? (getCurrentQuestion(exercise).hints[exercise.usedHintCount] ?? null) : null;
}

export function reduceSpeakingExercise<Question extends SpeakingQuestion>(
  exercise: SpeakingExercise<Question>,
  action: "showHint" | "confirmAnswer" | "advance",
): SpeakingExercise<Question> {
  switch (action) {
    case "showHint":
      return getNextHint(exercise) === null ? exercise : { ...exercise, usedHintCount: exercise.usedHintCount + 1 };
    case "confirmAnswer":
      return exercise.status === "asking" ? { ...exercise, status: "answered" } : exercise;
    case "advance":
      return exercise.status === "answered" ? { ...advanceQuestion(exercise), usedHintCount: 0 } : exercise;
  }
}

import { resolveTargetWord } from "@/domain/caption";
import type { Story, StoryItem } from "@/domain/story";
import {
  createGapSentence,
  fillGaps,
  hasContextWords,
  listLetters,
  maskAfterFirstLetter,
  type SentenceSegment,
} from "./gap-sentence";
import { type SpeakingExercise, type SpeakingQuestion, startSpeakingExercise } from "./speaking-exercise";

/** Speech engines pause at an ellipsis, whatever the caption's language. */
const SPOKEN_GAP = "…";

export type NameHint = "gapSentence" | "firstLetter" | "writtenWord" | "spokenWord";

export interface NameQuestion extends SpeakingQuestion<NameHint> {
  targetWord: string;
  gapSentence: SentenceSegment[];
}

// A one-word caption leaves no sentence, and the first letter of a one-letter word is the answer.
function listHints(targetWord: string, gapSentence: readonly SentenceSegment[]): NameHint[] {
  const hints: NameHint[] = [];
  if (hasContextWords(gapSentence)) {
    hints.push("gapSentence");
  }
  if (listLetters(targetWord).length > 1) {
    hints.push("firstLetter");
  }
  return [...hints, "writtenWord", "spokenWord"];
}

function createQuestion(item: StoryItem): NameQuestion | null {
  const targetWord = resolveTargetWord(item.caption, item.targetWord);
  if (targetWord === null) {
    return null;
  }
  const gapSentence = createGapSentence(item.caption, targetWord);
  return { item, targetWord, gapSentence, hints: listHints(targetWord, gapSentence) };
}

/** Asks for each item that has a target word, in story order. `story` must have one. */
export function createNameExercise(story: Story): SpeakingExercise<NameQuestion> {
  return startSpeakingExercise(story.items.map(createQuestion).filter((question) => question !== null));
}

/** Returns what `hint` speaks, or null for a hint that is only written. */
export function getSpokenHint({ gapSentence, targetWord }: NameQuestion, hint: NameHint): string | null {
  if (hint === "gapSentence" && hasContextWords(gapSentence)) {
    return fillGaps(gapSentence, SPOKEN_GAP);
  }
  return hint === "spokenWord" ? targetWord : null;
}

/** Returns the screen reader's text for `hint`, which reveals no more than the screen does. */
export function describeHint({ item, gapSentence, targetWord }: NameQuestion, hint: NameHint): string {
  const letters = listLetters(targetWord);
  switch (hint) {
    case "gapSentence":
      return fillGaps(gapSentence, "(gap)");
    case "firstLetter":
      return fillGaps(gapSentence, `(${letters.length} letters, starts with ${letters[0]})`);
    case "writtenWord":
    case "spokenWord":
      return `The word is ${targetWord}. ${item.caption}`;
  }
}

/** Returns what `hint` shows in the gap that hides `hiddenText`. */
export function getGapText({ targetWord }: NameQuestion, hint: NameHint, hiddenText: string): string {
  if (hint === "gapSentence") {
    return "?";
  }
  return hint === "firstLetter" ? maskAfterFirstLetter(targetWord) : hiddenText;
}

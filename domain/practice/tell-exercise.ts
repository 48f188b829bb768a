import { resolveTargetWord } from "@/domain/caption";
import type { Settings } from "@/domain/settings";
import { hasSound, type Story, type StoryItem } from "@/domain/story";
import { getCurrentQuestion } from "./exercise";
import {
  getCurrentHint,
  type SpeakingExercise,
  type SpeakingQuestion,
  startSpeakingExercise,
} from "./speaking-exercise";

/** What the user is given: the picture only, its target word, or the model sentence. A level names the first cue. */
export type TellCue = Settings["tellLevel"];

export interface TellQuestion extends SpeakingQuestion<TellCue> {
  targetWord: string | null;
  firstCue: TellCue;
}

function createQuestion(item: StoryItem, level: TellCue): TellQuestion {
  const targetWord = resolveTargetWord(item.caption, item.targetWord);
  const cues: TellCue[] = ["picture"];
  if (targetWord !== null) {
    cues.push("word");
  }
  if (hasSound(item)) {
    cues.push("sentence");
  }
  const [firstCue, ...hints] = cues.includes(level) ? cues.slice(cues.indexOf(level)) : cues;
  return { item, targetWord, firstCue, hints };
}

/** Asks for every picture in story order. An item that lacks the cue of `level` starts with its picture only. */
export function createTellExercise(story: Story, level: TellCue): SpeakingExercise<TellQuestion> {
  return startSpeakingExercise(story.items.map((item) => createQuestion(item, level)));
}

export function getCurrentCue(exercise: SpeakingExercise<TellQuestion>): TellCue {
  return getCurrentHint(exercise) ?? getCurrentQuestion(exercise).firstCue;
}

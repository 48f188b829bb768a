import { iterateShuffled, type RandomSource, shuffleValues } from "@/domain/games/shuffle";
import type { Story, StoryItem } from "@/domain/story";
import { advanceQuestion, type Exercise, getCurrentQuestion, startExercise } from "./exercise";
import { isListenTarget, selectChoices } from "./listen-choices";

interface ListenQuestion {
  /** The right answer. */
  item: StoryItem;
  /** In display order. */
  choices: StoryItem[];
}

export interface ListenExercise extends Exercise<ListenQuestion> {
  /** Wrong choices that the user tapped or a hint removed. */
  eliminatedItemIds: readonly string[];
  hasCaptionHint: boolean;
}

type ListenAction = { type: "chooseItem"; itemId: string } | { type: "showHint" } | { type: "advance" };

interface ListenOptions {
  story: Story;
  /** They supply further choices when `story` has too few different pictures. */
  allStories: readonly Story[];
  choiceCount: number;
  random: RandomSource;
}

const NO_HELP = { eliminatedItemIds: [], hasCaptionHint: false };

function* iterateCandidateItems({ story, allStories, random }: ListenOptions): Generator<StoryItem> {
  yield* iterateShuffled(story.items, random);
  for (const otherStory of iterateShuffled(allStories, random)) {
    // The supporter's flag decides whether a picture may appear outside its own story.
    yield* shuffleValues(otherStory.items, random).filter((item) => item.intruderCandidate);
  }
}

/** Asks for the pictures in random order, so that knowing the story does not give the answers away. */
export function createListenExercise(options: ListenOptions): ListenExercise {
  const { story, choiceCount, random } = options;
  const targetItems = story.items.filter((item) => isListenTarget(item, story));
  const questions = shuffleValues(targetItems, random).map((item) => ({
    item,
    choices: shuffleValues(selectChoices(item, iterateCandidateItems(options), choiceCount), random),
  }));
  return { ...startExercise(questions), ...NO_HELP };
}

export function hasUsedHelp({ eliminatedItemIds, hasCaptionHint }: ListenExercise): boolean {
  return hasCaptionHint || eliminatedItemIds.length > 0;
}

function listRemainingWrongChoices(exercise: ListenExercise): StoryItem[] {
  const { item, choices } = getCurrentQuestion(exercise);
  return choices.filter(({ id }) => id !== item.id && !exercise.eliminatedItemIds.includes(id));
}

export function hasNextHint(exercise: ListenExercise): boolean {
  return exercise.status === "asking" && listRemainingWrongChoices(exercise).length > 0;
}

function eliminateItem(exercise: ListenExercise, itemId: string): ListenExercise {
  return { ...exercise, eliminatedItemIds: [...exercise.eliminatedItemIds, itemId] };
}

/** The first hint is the written caption. Each further hint removes one wrong choice. */
function showHint(exercise: ListenExercise): ListenExercise {
  if (!exercise.hasCaptionHint && getCurrentQuestion(exercise).item.caption !== "") {
    return { ...exercise, hasCaptionHint: true };
  }
  return eliminateItem(exercise, listRemainingWrongChoices(exercise)[0].id);
}

function chooseItem(exercise: ListenExercise, itemId: string): ListenExercise {
  const isCorrect = itemId === getCurrentQuestion(exercise).item.id;
  return isCorrect ? { ...exercise, status: "answered" } : eliminateItem(exercise, itemId);
}

export function reduceListenExercise(exercise: ListenExercise, action: ListenAction): ListenExercise {
  switch (action.type) {
    case "chooseItem":
      return exercise.status === "asking" ? chooseItem(exercise, action.itemId) : exercise;
    case "showHint":
      return hasNextHint(exercise) ? showHint(exercise) : exercise;
    case "advance":
      return exercise.status === "answered" ? { ...advanceQuestion(exercise), ...NO_HELP } : exercise;
  }
}

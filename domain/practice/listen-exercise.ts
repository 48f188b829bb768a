import { hasCaption } from "@/domain/games/picture-name";
import { type RandomSource, shuffleValues } from "@/domain/games/shuffle";
import type { ItemContent, Story } from "@/domain/story";
import { formatCount } from "@/utils/format-count";
import { advanceQuestion, type Exercise, getCurrentQuestion, startExercise } from "./exercise";
import { isListenTarget, selectChoices } from "./listen-choices";

interface ListenQuestion {
  /** The right answer. */
  item: ItemContent;
  /** In display order. */
  choices: ItemContent[];
}

export interface ListenExercise extends Exercise<ListenQuestion> {
  /** Wrong choices that the user tapped or a hint removed. */
  eliminatedItemIds: readonly string[];
  hasCaptionHint: boolean;
}

type ListenAction = { type: "chooseItem"; itemId: string } | { type: "showHint" } | { type: "advance" };

interface ListenOptions {
  story: Story;
  /** Pictures of other stories. They complete the choices when `story` has too few different pictures. */
  intruders: readonly ItemContent[];
  choiceCount: number;
  random: RandomSource;
}

const NO_HELP = { eliminatedItemIds: [], hasCaptionHint: false };

/** Asks for the pictures in random order, so that knowing the story does not give the answers away. */
export function createListenExercise({ story, intruders, choiceCount, random }: ListenOptions): ListenExercise {
  const targetItems = story.items.filter((item) => isListenTarget(item, story));
  const questions = shuffleValues(targetItems, random).map((item) => {
    const candidateItems = [...shuffleValues(story.items, random), ...shuffleValues(intruders, random)];
    return { item, choices: shuffleValues(selectChoices(item, candidateItems, choiceCount), random) };
  });
  return { ...startExercise(questions), ...NO_HELP };
}

export function hasUsedHelp({ eliminatedItemIds, hasCaptionHint }: ListenExercise): boolean {
  return hasCaptionHint || eliminatedItemIds.length > 0;
}

function listRemainingWrongChoices(exercise: ListenExercise): ItemContent[] {
  const { item, choices } = getCurrentQuestion(exercise);
  return choices.filter(({ id }) => id !== item.id && !exercise.eliminatedItemIds.includes(id));
}

export function hasNextHint(exercise: ListenExercise): boolean {
  return exercise.status === "asking" && listRemainingWrongChoices(exercise).length > 0;
}

/** Returns what a screen reader says after a choice or a hint that removes a picture. */
export function getListenAnnouncement(exercise: ListenExercise): string | null {
  if (exercise.status === "answered") {
    return "Right.";
  }
  const remainingCount = listRemainingWrongChoices(exercise).length + 1;
  return exercise.eliminatedItemIds.length > 0 ? `${formatCount(remainingCount, "picture")} left.` : null;
}

function eliminateItem(exercise: ListenExercise, itemId: string): ListenExercise {
  return { ...exercise, eliminatedItemIds: [...exercise.eliminatedItemIds, itemId] };
}

/** The first hint is the written caption. Each further hint removes one wrong choice. */
function showHint(exercise: ListenExercise): ListenExercise {
  if (!exercise.hasCaptionHint && hasCaption(getCurrentQuestion(exercise).item)) {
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

import type { ItemContent } from "@/domain/story";

const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

export function hasCaption(item: ItemContent): boolean {
  return item.caption.trim() !== "";
}

/**
 * Returns the name by which a screen reader identifies `item` in a game. The caption stands for the picture's content.
 * Without one, the name is a letter from the shuffled order, so it never reveals the item's position or story.
 */
export function getPictureName(item: ItemContent, shuffledIndex: number): string {
  return hasCaption(item) ? item.caption : `Picture ${LETTERS[shuffledIndex]}`;
}

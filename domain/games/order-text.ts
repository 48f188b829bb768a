import { areAllSlotsFilled, type OrderRound } from "./order-round";
import { getPictureName } from "./picture-name";

const RESULT_WORDS = { correct: "right", wrong: "wrong" };

/** Returns the next step, for the line above the tray. */
export function getOrderPrompt(round: OrderRound): string {
  if (round.selectedItem !== null) {
    return "Now tap a number.";
  }
  if (areAllSlotsFilled(round)) {
    return "Now tap Check.";
  }
  return round.rejectedItems.length > 0 ? "Not quite. Tap a picture." : "Tap a picture.";
}

/** Returns a slot's accessible name: "Number 2: empty", "Number 1, right: Crack an egg." */
export function getSlotLabel(round: OrderRound, slotIndex: number): string {
  const { placedItem, result } = round.slots[slotIndex];
  const resultText = result === null ? "" : `, ${RESULT_WORDS[result]}`;
  const content = placedItem === null ? "empty" : getPictureName(placedItem, round.shuffledItems.indexOf(placedItem));
  return `Number ${slotIndex + 1}${resultText}: ${content}`;
}

/** Returns what a screen reader says after an action: the effect of a hint or a Check, then the next step. */
export function getOrderAnnouncement(round: OrderRound): string {
  const prompt = getOrderPrompt(round);
  if (round.highlightedIndex === null) {
    return prompt;
  }
  const wrongCount = round.rejectedItems.length;
  return round.slots[round.highlightedIndex].result === "wrong"
    ? `${round.slots.length - wrongCount} right, ${wrongCount} wrong. ${prompt}`
    : `${getSlotLabel(round, round.highlightedIndex)}\n${prompt}`;
}

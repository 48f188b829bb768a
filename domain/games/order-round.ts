import type { OutcomeCounts } from "@/domain/history";
import type { ItemContent, Story } from "@/domain/story";
import { hasDistinctImages } from "./game-options";
import { type RandomSource, shuffleValues } from "./shuffle";

const MIN_ORDER_ITEM_COUNT = 3;

interface Slot {
  expectedItem: ItemContent;
  placedItem: ItemContent | null;
  /** A "correct" slot is locked. A "wrong" slot was emptied by the last Check. */
  result: "correct" | "wrong" | null;
  /** Whether a hint filled the slot or a Check ever rejected its picture. */
  isHelped: boolean;
}

export interface OrderRound {
  shuffledItems: readonly ItemContent[];
  /** The shuffled items that have a position in the tray, placed or not. A failed Check removes the correct ones. */
  trayItems: readonly ItemContent[];
  /** An action keeps the identity of each slot that it does not change. */
  slots: readonly Slot[];
  selectedItem: ItemContent | null;
  /** The items that the last Check returned to the tray and that have not been moved since. */
  rejectedItems: readonly ItemContent[];
  /** The slot to bring to the user's attention, when the last action was a hint or a failed Check. */
  highlightedIndex: number | null;
  isSolved: boolean;
}

export type OrderAction =
  | { type: "select"; item: ItemContent }
  | { type: "place"; slotIndex: number }
  | { type: "return"; slotIndex: number }
  | { type: "hint" }
  | { type: "check" };

export function getOrderIneligibilityReason({ items }: Story): string | null {
  if (items.length < MIN_ORDER_ITEM_COUNT) {
    return `Needs ${MIN_ORDER_ITEM_COUNT} or more pictures.`;
  }
  return hasDistinctImages(items) ? null : "All its pictures are the same.";
}

/** Identical images are interchangeable, since the user cannot tell them apart. */
function hasSameImage(item: ItemContent, otherItem: ItemContent | null): boolean {
  return item.sourceImageId === otherItem?.sourceImageId;
}

function hasExpectedImage(slot: Slot): boolean {
  return hasSameImage(slot.expectedItem, slot.placedItem);
}

function shuffleOutOfOrder(items: readonly ItemContent[], random: RandomSource): ItemContent[] {
  const shuffledItems = shuffleValues(items, random);
  const looksSolved = shuffledItems.every((item, index) => hasSameImage(item, items[index]));
  // Only a sequence of identical images equals its rotation by one.
  return looksSolved ? [...shuffledItems.slice(1), shuffledItems[0]] : shuffledItems;
}

/** `items` are in the expected order, and have at least two distinct images. */
export function createOrderRound(items: readonly ItemContent[], random: RandomSource): OrderRound {
  const shuffledItems = shuffleOutOfOrder(items, random);
  return {
    shuffledItems,
    trayItems: shuffledItems,
    slots: items.map((expectedItem) => ({ expectedItem, placedItem: null, result: null, isHelped: false })),
    selectedItem: null,
    rejectedItems: [],
    highlightedIndex: null,
    isSolved: false,
  };
}

export function getItemStatus(round: OrderRound, item: ItemContent): "placed" | "selected" | "rejected" | "idle" {
  if (round.slots.some((slot) => slot.placedItem === item)) {
    return "placed";
  }
  if (round.selectedItem === item) {
    return "selected";
  }
  return round.rejectedItems.includes(item) ? "rejected" : "idle";
}

export function areAllSlotsFilled(round: OrderRound): boolean {
  return round.slots.every((slot) => slot.placedItem !== null);
}

export function countOrderOutcomes(round: OrderRound): OutcomeCounts {
  const correctSlots = round.slots.filter((slot) => slot.result === "correct");
  const helpedCount = correctSlots.filter((slot) => slot.isHelped).length;
  return { aloneCount: correctSlots.length - helpedCount, helpedCount };
}

function updateSlot(round: OrderRound, slotIndex: number, changes: Partial<Slot>): OrderRound {
  return { ...round, slots: round.slots.map((slot, index) => (index === slotIndex ? { ...slot, ...changes } : slot)) };
}

/** Moves `item` from the tray or another slot. An item that is in the target slot returns to the tray. */
function moveItem(round: OrderRound, item: ItemContent, slotIndex: number): OrderRound {
  const sourceIndex = round.slots.findIndex((slot) => slot.placedItem === item);
  const roundWithoutItem = updateSlot(round, sourceIndex, { placedItem: null });
  return {
    ...updateSlot(roundWithoutItem, slotIndex, { placedItem: item, result: null }),
    selectedItem: null,
    rejectedItems: round.rejectedItems.filter((rejectedItem) => rejectedItem !== item),
    highlightedIndex: null,
  };
}

function checkSlot(slot: Slot): Slot {
  if (slot.result === "correct") {
    return slot;
  }
  return hasExpectedImage(slot)
    ? { ...slot, result: "correct" }
    : { ...slot, placedItem: null, result: "wrong", isHelped: true };
}

function checkRound(round: OrderRound): OrderRound {
  const slots = round.slots.map(checkSlot);
  const rejectedItems = round.shuffledItems.filter((item) => slots.every((slot) => slot.placedItem !== item));
  if (rejectedItems.length === 0) {
    return { ...round, slots, isSolved: true };
  }
  const highlightedIndex = slots.findIndex((slot) => slot.result === "wrong");
  return { ...round, slots, trayItems: rejectedItems, rejectedItems, highlightedIndex };
}

/** Fills and locks the first slot that lacks its picture. When there is none, the remaining step is Check. */
function applyHint(round: OrderRound): OrderRound {
  const slotIndex = round.slots.findIndex((slot) => !hasExpectedImage(slot));
  if (slotIndex === -1) {
    return checkRound(round);
  }
  const correctlyPlacedItems = round.slots.filter(hasExpectedImage).map((slot) => slot.placedItem);
  const [item] = round.shuffledItems.filter(
    (candidate) =>
      hasSameImage(candidate, round.slots[slotIndex].expectedItem) && !correctlyPlacedItems.includes(candidate),
  );
  return {
    ...updateSlot(moveItem(round, item, slotIndex), slotIndex, { result: "correct", isHelped: true }),
    highlightedIndex: slotIndex,
  };
}

/** Returns `round` itself when `action` is not possible in it. */
export function reduceOrderRound(round: OrderRound, action: OrderAction): OrderRound {
  if (round.isSolved) {
    return round;
  }
  switch (action.type) {
    case "select":
      return getItemStatus(round, action.item) === "placed"
        ? round
        : { ...round, selectedItem: action.item, highlightedIndex: null };
    case "place":
      return round.selectedItem === null || round.slots[action.slotIndex].placedItem !== null
        ? round
        : moveItem(round, round.selectedItem, action.slotIndex);
    case "return":
      return round.slots[action.slotIndex].result === "correct"
        ? round
        : { ...updateSlot(round, action.slotIndex, { placedItem: null }), highlightedIndex: null };
    case "hint":
      return applyHint(round);
    case "check":
      return areAllSlotsFilled(round) ? checkRound(round) : round;
  }
}

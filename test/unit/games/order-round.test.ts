import fc from "fast-check";
import { selectRoundItems } from "@/domain/games/game-options";
import {
  countOrderOutcomes,
  createOrderRound,
  getItemStatus,
  getOrderIneligibilityReason,
  reduceOrderRound,
} from "@/domain/games/order-round";
import { buildStory } from "@/test/support/stories";
import {
  createMovesArbitrary,
  PROPERTY_PARAMETERS,
  randomSourceArbitrary,
  roundLengthArbitrary,
  storyArbitrary,
} from "./arbitraries";

const listImageIds = (items) => items.map((item) => item.sourceImageId);
const listSortedIds = (items) => items.map((item) => item.id).sort();
const listPlacedItems = (round) => round.slots.map((slot) => slot.placedItem);
const checkRound = (round) => reduceOrderRound(round, { type: "check" });
const requestHint = (round) => reduceOrderRound(round, { type: "hint" });

function buildStoryWithImages(imageIds) {
  return buildStory({ items: imageIds.map((sourceImageId) => ({ sourceImageId })) });
}

function placeItem(round, item, slotIndex) {
  return reduceOrderRound(reduceOrderRound(round, { type: "select", item }), { type: "place", slotIndex });
}

function placeItems(round, items) {
  return items.reduce(placeItem, round);
}

/** "fill" moves a tray item to the first empty slot. Single taps alone would seldom reach a Check. */
function applyMove(round, [type, targetNumber]) {
  const trayItems = round.trayItems.filter((item) => getItemStatus(round, item) !== "placed");
  if (type === "fill") {
    const emptyIndex = listPlacedItems(round).indexOf(null);
    return emptyIndex === -1
      ? checkRound(round)
      : placeItem(round, trayItems[targetNumber % trayItems.length], emptyIndex);
  }
  const slotIndex = targetNumber % round.slots.length;
  return reduceOrderRound(round, { type, slotIndex, item: round.shuffledItems[slotIndex] });
}

const newRoundArbitrary = fc
  .tuple(
    storyArbitrary.filter((story) => getOrderIneligibilityReason(story) === null),
    roundLengthArbitrary,
    randomSourceArbitrary,
  )
  .map(([story, roundLength, random]) => {
    const items = selectRoundItems(story.items, roundLength, random);
    return { story, roundLength, items, round: createOrderRound(items, random) };
  });

const playedRoundArbitrary = fc
  .tuple(
    newRoundArbitrary,
    createMovesArbitrary(["fill", "fill", "fill", "select", "place", "return", "hint", "check"]),
  )
  .map(([{ round }, moves]) => moves.reduce(applyMove, round));

function assertProperty(arbitrary, assertValue) {
  fc.assert(fc.property(arbitrary, assertValue), PROPERTY_PARAMETERS);
}

describe("for any eligible story", () => {
  test("the shuffle is a permutation of the round's pictures", () => {
    assertProperty(newRoundArbitrary, ({ items, round }) => {
      expect(listSortedIds(round.trayItems)).toEqual(listSortedIds(items));
    });
  });

  test("the shuffle never looks like the answer", () => {
    assertProperty(newRoundArbitrary, ({ items, round }) => {
      expect(listImageIds(round.trayItems)).not.toEqual(listImageIds(items));
    });
  });

  test("a round has the chosen number of consecutive pictures", () => {
    assertProperty(newRoundArbitrary, ({ story, roundLength, items }) => {
      const expectedCount = Math.min(roundLength === "all" ? Infinity : Number(roundLength), story.items.length);

      expect(items).toHaveLength(expectedCount);
      expect(items).toEqual(story.items.slice(items[0].position, items[0].position + expectedCount));
    });
  });

  test("placing the pictures in the story's order solves the round", () => {
    assertProperty(newRoundArbitrary, ({ items, round }) => {
      expect(checkRound(placeItems(round, items)).isSolved).toBe(true);
    });
  });

  test("after any moves, each picture is in exactly one slot or in the tray", () => {
    assertProperty(playedRoundArbitrary, (round) => {
      const placedItems = listPlacedItems(round).filter((item) => item !== null);
      const unplacedItems = round.trayItems.filter((item) => getItemStatus(round, item) !== "placed");

      expect(listSortedIds([...placedItems, ...unplacedItems])).toEqual(listSortedIds(round.shuffledItems));
    });
  });

  test("after any moves, one Hint for each slot and a Check reach the end", () => {
    assertProperty(playedRoundArbitrary, (round) => {
      expect(checkRound(round.slots.reduce(requestHint, round)).isSolved).toBe(true);
    });
  });
});

test.each([
  [["a", "b"], "Needs 3 or more pictures."],
  [["a", "a", "a"], "All its pictures are the same."],
  [["a", "a", "b"], null],
])("a story with the images %j has the ineligibility reason %j", (imageIds, expectedReason) => {
  expect(getOrderIneligibilityReason(buildStoryWithImages(imageIds))).toBe(expectedReason);
});

test("accepts two identical pictures in each other's slots", () => {
  const { items } = buildStoryWithImages(["a", "b", "a"]);

  const round = placeItems(
    createOrderRound(items, () => 0),
    items.toReversed(),
  );

  expect(checkRound(round).isSolved).toBe(true);
});

describe("in a round of four pictures", () => {
  const { items } = buildStory({ itemCount: 4 });
  const [first, second, third, fourth] = items;
  const newRound = createOrderRound(items, () => 0);

  test("Check does nothing while a slot is empty", () => {
    const round = placeItems(newRound, [first, second, third]);

    expect(checkRound(round)).toBe(round);
  });

  test("Hint skips a slot that already has its picture", () => {
    const round = requestHint(placeItems(newRound, [first]));

    expect(listPlacedItems(round)).toEqual([first, second, null, null]);
  });

  test("Hint takes its picture from a wrong slot and returns the displaced picture", () => {
    const round = requestHint(placeItems(newRound, [second, first]));

    expect(listPlacedItems(round)).toEqual([first, null, null, null]);
  });

  test("a picture that Check accepted cannot be returned", () => {
    const round = checkRound(placeItems(newRound, [first, second, fourth, third]));

    expect(reduceOrderRound(round, { type: "return", slotIndex: 0 })).toBe(round);
  });

  test("a picture counts as helped after a wrong Check", () => {
    const checkedRound = checkRound(placeItems(newRound, [second, first, third, fourth]));

    const solvedRound = checkRound(placeItems(checkedRound, [first, second]));

    expect(countOrderOutcomes(solvedRound)).toEqual({ aloneCount: 2, helpedCount: 2 });
  });
});

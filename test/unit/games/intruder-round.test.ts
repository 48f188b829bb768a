import fc from "fast-check";
import { selectRoundItems } from "@/domain/games/game-options";
import {
  countIntruderOutcomes,
  createIntruderRound,
  getTileStatus,
  reduceIntruderRound,
} from "@/domain/games/intruder-round";
import { drawIntruders, getIntruderCount, getIntruderIneligibilityReason } from "@/domain/games/intruder-selection";
import { createFakePlatform } from "@/test/fakes/fake-platform";
import { launchServices, storeStory } from "@/test/support/storage";
import { buildItem, buildStory } from "@/test/support/stories";
import {
  createMovesArbitrary,
  PROPERTY_PARAMETERS,
  randomSourceArbitrary,
  roundLengthArbitrary,
  storyArbitrary,
} from "./arbitraries";

const checkRound = (round) => reduceIntruderRound(round, { type: "check" });
const requestHint = (round) => reduceIntruderRound(round, { type: "hint" });
const findTileIndex = (round, item) => round.tiles.findIndex((tile) => tile.item.id === item.id);
const listStatuses = (round, items) => items.map((item) => getTileStatus(round, findTileIndex(round, item)));

function markItems(newRound, items) {
  return items.reduce(
    (round, item) => reduceIntruderRound(round, { type: "toggle", tileIndex: findTileIndex(round, item) }),
    newRound,
  );
}

function createPool(stories, missingItems = []) {
  return { stories, hasImage: async (imageUri) => missingItems.every((item) => item.imageUri !== imageUri) };
}

function listSharedItems(intruders, story) {
  return intruders.filter((intruder) => story.items.some((item) => item.sourceImageId === intruder.sourceImageId));
}

const caseArbitrary = fc.array(storyArbitrary, { minLength: 1, maxLength: 4 }).chain((stories) =>
  fc.record({
    stories: fc.constant(stories),
    missingItems: fc.subarray(stories.slice(1).flatMap((story) => story.items)),
    roundLength: roundLengthArbitrary,
    random: randomSourceArbitrary,
    moves: createMovesArbitrary(["toggle", "toggle", "toggle", "hint", "check", "retry"]),
  }),
);

/** Calls `assertDraw` with a draw for the first story of each generated library in which that story is eligible. */
function assertForAnyDraw(assertDraw) {
  const property = fc.asyncProperty(caseArbitrary, async ({ stories, missingItems, roundLength, random, moves }) => {
    const [story] = stories;
    const pool = createPool(stories, missingItems);
    fc.pre((await getIntruderIneligibilityReason(story, pool)) === null);
    const items = selectRoundItems(story.items, roundLength, random);
    const intruders = await drawIntruders(story, items, getIntruderCount(items), pool, random);
    assertDraw({ story, items, intruders, missingItems, moves, round: createIntruderRound(items, intruders, random) });
  });
  return fc.assert(property, PROPERTY_PARAMETERS);
}

describe("for an eligible story in any library", () => {
  test("a round has 1 intruder for up to 4 pictures, and 2 for more", () =>
    assertForAnyDraw(({ items, intruders }) => {
      expect(intruders).toHaveLength(items.length <= 4 ? 1 : 2);
    }));

  test("the intruders have distinct images", () =>
    assertForAnyDraw(({ intruders }) => {
      expect(new Set(intruders.map((item) => item.sourceImageId)).size).toBe(intruders.length);
    }));

  test("the intruders are flagged as candidates", () =>
    assertForAnyDraw(({ intruders }) => {
      expect(intruders.filter((item) => !item.intruderCandidate)).toEqual([]);
    }));

  test("no intruder shares an image with the story, even outside a shorter round", () =>
    assertForAnyDraw(({ story, intruders }) => {
      expect(listSharedItems(intruders, story)).toEqual([]);
    }));

  test("no intruder's file is missing", () =>
    assertForAnyDraw(({ intruders, missingItems }) => {
      expect(intruders.filter((item) => missingItems.includes(item))).toEqual([]);
    }));

  test("marking exactly the intruders solves the round", () =>
    assertForAnyDraw(({ round, intruders }) => {
      expect(checkRound(markItems(round, intruders)).phase).toBe("solved");
    }));

  test("after any moves, one Hint for each picture and a Check reach the end", () =>
    assertForAnyDraw(({ round: newRound, moves }) => {
      const playedRound = moves.reduce(
        (round, [type, targetNumber]) =>
          reduceIntruderRound(round, { type, tileIndex: targetNumber % round.tiles.length }),
        newRound,
      );

      expect(checkRound(playedRound.tiles.reduce(requestHint, playedRound)).phase).toBe("solved");
    }));
});

test("after Duplicate, neither a story nor its copy supplies the other's intruders", async () => {
  const property = fc.asyncProperty(storyArbitrary, randomSourceArbitrary, async (story, random) => {
    const platform = createFakePlatform();
    const services = await launchServices(platform);
    const copy = await services.storyLibrary.duplicateStory(await storeStory(platform, services, story));
    const pool = { stories: services.storyRepository.stories.getValue(), hasImage: services.mediaStore.hasMedia };

    const storyIntruders = await drawIntruders(story, story.items, 2, pool, random);
    const copyIntruders = await drawIntruders(copy, copy.items, 2, pool, random);

    const sourceStoryIds = [...storyIntruders, ...copyIntruders].map((item) => item.storyId);
    expect(sourceStoryIds).not.toHaveLength(0);
    expect(sourceStoryIds.filter((storyId) => [story.id, copy.id].includes(storyId))).toEqual([]);
  });

  await fc.assert(property, { ...PROPERTY_PARAMETERS, numRuns: 30 });
});

describe("eligibility", () => {
  const REASON = "Needs 2 pictures from other stories.";
  const story = buildStory({ items: [{ sourceImageId: "own" }, {}] });

  test.each([
    ["two candidates", [{}, {}], null],
    ["one candidate", [{}, { intruderCandidate: false }], REASON],
    ["two candidates with one image", [{ sourceImageId: "same" }, { sourceImageId: "same" }], REASON],
    ["a candidate with an image of the story", [{}, { sourceImageId: "own" }], REASON],
  ])("with %s", async (_description, items, expectedReason) => {
    const pool = createPool([story, buildStory({ items })]);

    expect(await getIntruderIneligibilityReason(story, pool)).toBe(expectedReason);
  });
});

describe("drawing", () => {
  test.each([
    ["a symbol for a story of symbols", { source: "symbol" }, { source: "gallery" }],
    ["a photograph for a story of photographs", { source: "camera" }, { source: "symbol" }],
    ["a captioned picture for a captioned story", { caption: "A caption" }, { caption: "" }],
  ])("prefers %s", async (_description, similarItem, otherItem) => {
    const story = buildStory({ items: [similarItem, similarItem] });
    const otherStory = buildStory({ items: [otherItem, similarItem, otherItem] });

    const intruders = await drawIntruders(story, story.items, 1, createPool([story, otherStory]), () => 0);

    expect(intruders).toEqual([otherStory.items[1]]);
  });

  test("checks only the drawn pictures' files in a library of 500 stories", async () => {
    const stories = Array.from({ length: 500 }, () => buildStory({ itemCount: 7 }));
    const hasImage = jest.fn(async () => true);

    await drawIntruders(stories[0], stories[0].items, 2, { stories, hasImage }, () => 0.5);

    expect(hasImage).toHaveBeenCalledTimes(2);
  });
});

describe("in a round with two intruders", () => {
  const { items } = buildStory({ itemCount: 5 });
  const intruders = [buildItem({ caption: "A cat" }), buildItem({ caption: "A dog" })];
  const newRound = createIntruderRound(items, intruders, () => 0.5);

  test("a wrong mark fails the Check although both intruders are marked", () => {
    expect(checkRound(markItems(newRound, [...intruders, items[0]])).phase).toBe("checked");
  });

  test("Hint removes a wrong mark before it marks an intruder", () => {
    const round = requestHint(markItems(newRound, [items[0]]));

    expect(listStatuses(round, [items[0], ...intruders])).toEqual(["belongs", "unmarked", "unmarked"]);
  });

  test("Hint leaves the other results of a Check on show", () => {
    const round = requestHint(checkRound(markItems(newRound, [items[0], intruders[0]])));

    expect(listStatuses(round, [items[0], ...intruders])).toEqual(["belongs", "right", "missed"]);
  });

  test("Try again keeps the mark of a hint", () => {
    const round = reduceIntruderRound(checkRound(requestHint(newRound)), { type: "retry" });

    expect(listStatuses(round, intruders).sort()).toEqual(["marked", "unmarked"]);
  });

  test("intruders found by marking every picture count as helped", () => {
    const round = checkRound(markItems(newRound, [...items, ...intruders]));

    expect(countIntruderOutcomes(round)).toEqual({ aloneCount: 0, helpedCount: 2 });
  });
});

test.each([
  ["has", "", "A cat"],
  ["lacks", "A step", ""],
])("removes all captions when only the intruder %s one", (_description, storyCaption, intruderCaption) => {
  const items = [buildItem({ caption: storyCaption }), buildItem({ caption: storyCaption })];

  const round = createIntruderRound(items, [buildItem({ caption: intruderCaption })], () => 0);

  expect(round.tiles.map((tile) => tile.item.caption)).toEqual(["", "", ""]);
});

import fc from "fast-check";
import { getListenIneligibilityReason } from "@/domain/practice/eligibility";
import { getCurrentQuestion } from "@/domain/practice/exercise";
import { createListenExercise, hasUsedHelp, reduceListenExercise } from "@/domain/practice/listen-exercise";
import { buildUncaptionedStory } from "@/test/support/practice-stories";
import { buildItem, buildStory } from "@/test/support/stories";
import { PROPERTY_PARAMETERS, randomSourceArbitrary } from "@/test/unit/games/arbitraries";

// Few distinct values make shared captions and images common.
const itemArbitrary = fc.record({
  caption: fc.constantFrom("", "An egg.", "an egg", "A pan.", "A pot.", "鸡蛋"),
  sourceImageId: fc.constantFrom("a", "b", "c", "d", "e"),
  audioUri: fc.constantFrom(null, "media/recording.m4a"),
});
const storyArbitrary = fc.array(itemArbitrary, { minLength: 2, maxLength: 20 }).map((items) => buildStory({ items }));
const exerciseArbitrary = fc
  .record({
    story: storyArbitrary.filter((story) => getListenIneligibilityReason(story) === null),
    intruders: fc.array(itemArbitrary.map(buildItem), { maxLength: 4 }),
    choiceCount: fc.constantFrom(2, 3, 4),
    random: randomSourceArbitrary,
  })
  .map(createListenExercise);

function createExercise(story, { choiceCount = 3, intruders = [], random = () => 0 } = {}) {
  return createListenExercise({ story, intruders, choiceCount, random });
}

function chooseItem(exercise, item) {
  return reduceListenExercise(exercise, { type: "chooseItem", itemId: item.id });
}

function showHint(exercise) {
  return reduceListenExercise(exercise, { type: "showHint" });
}

function expectDistinct(values) {
  expect([...new Set(values)]).toEqual(values);
}

describe("the choices", () => {
  test("never share a caption or an image", () => {
    fc.assert(
      fc.property(exerciseArbitrary, ({ questions }) => {
        for (const { choices } of questions) {
          expectDistinct(choices.map((item) => item.sourceImageId));
          expectDistinct(choices.map((item) => item.caption.toLowerCase().replace(".", "")).filter(Boolean));
        }
      }),
      PROPERTY_PARAMETERS,
    );
  });

  test("always hold the right answer and a wrong one", () => {
    fc.assert(
      fc.property(exerciseArbitrary, ({ questions }) => {
        for (const { item, choices } of questions) {
          expect(choices).toContain(item);
          expect(choices.length).toBeGreaterThanOrEqual(2);
        }
      }),
      PROPERTY_PARAMETERS,
    );
  });

  test("come from the story itself when it has enough pictures", () => {
    const story = buildStory({ itemCount: 4 });

    const { questions } = createExercise(story, { choiceCount: 4, intruders: [buildItem()] });

    expect(questions.flatMap(({ choices }) => choices).filter((item) => item.storyId !== story.id)).toEqual([]);
  });

  test("are completed from other stories when the story is too short", () => {
    const { questions } = createExercise(buildStory(), { choiceCount: 4, intruders: [buildItem()] });

    expect(questions.map(({ choices }) => choices.length)).toEqual([4, 4, 4]);
  });

  test("have the right answer at every index over many rounds", () => {
    const questions = fc
      .sample(randomSourceArbitrary, PROPERTY_PARAMETERS)
      .flatMap((random) => createExercise(buildStory(), { random }).questions);

    expect(new Set(questions.map(({ item, choices }) => choices.indexOf(item)))).toEqual(new Set([0, 1, 2]));
  });
});

test("every question ends on its right answer, whatever the user does first", () => {
  const movesArbitrary = fc.array(fc.constantFrom("showHint", "advance", 0, 1, 2));

  fc.assert(
    fc.property(exerciseArbitrary, movesArbitrary, (initialExercise, moves) => {
      let exercise = initialExercise;
      for (const question of initialExercise.questions) {
        const wrongChoices = question.choices.filter((choice) => choice !== question.item);
        for (const move of moves) {
          exercise =
            typeof move === "number"
              ? chooseItem(exercise, wrongChoices[move % wrongChoices.length])
              : reduceListenExercise(exercise, { type: move });
        }
        expect(getCurrentQuestion(exercise)).toBe(question);
        expect(exercise.status).toBe("asking");
        expect(exercise.eliminatedItemIds).not.toContain(question.item.id);
        exercise = reduceListenExercise(chooseItem(exercise, question.item), { type: "advance" });
      }
      expect(exercise.status).toBe("finished");
    }),
    PROPERTY_PARAMETERS,
  );
});

test("asks only for pictures that have a sound", () => {
  const { questions } = createExercise(buildStory({ items: [{}, { caption: "An egg." }, {}] }));

  expect(questions.map(({ item }) => item.caption)).toEqual(["An egg."]);
});

test("the first hint is the written caption", () => {
  expect(showHint(createExercise(buildStory()))).toMatchObject({ hasCaptionHint: true, eliminatedItemIds: [] });
});

test("the first hint removes a picture when there is no caption", () => {
  expect(showHint(createExercise(buildUncaptionedStory())).eliminatedItemIds).toHaveLength(1);
});

test("help does not carry over to the next question", () => {
  const exercise = showHint(showHint(createExercise(buildStory())));

  const answeredExercise = chooseItem(exercise, getCurrentQuestion(exercise).item);

  expect(hasUsedHelp(reduceListenExercise(answeredExercise, { type: "advance" }))).toBe(false);
});

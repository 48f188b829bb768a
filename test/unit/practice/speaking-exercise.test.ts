import fc from "fast-check";
import { getCurrentHint, reduceSpeakingExercise } from "@/domain/practice/speaking-exercise";
import { createTellExercise } from "@/domain/practice/tell-exercise";
import { buildUncaptionedStory } from "@/test/support/practice-stories";
import { buildStory } from "@/test/support/stories";
import { PROPERTY_PARAMETERS } from "@/test/unit/games/arbitraries";

const story = buildStory({ items: [{ caption: "Crack an egg.", targetWord: "egg" }, { caption: "Mix it well." }, {}] });

test("no question is passed before its answer was shown", () => {
  const actionsArbitrary = fc.array(fc.constantFrom("showHint", "confirmAnswer", "advance"), { size: "medium" });

  fc.assert(
    fc.property(actionsArbitrary, (actions) => {
      let exercise = createTellExercise(story, "picture");
      const answeredIndexes = new Set();
      for (const action of actions) {
        exercise = reduceSpeakingExercise(exercise, action);
        if (exercise.status === "answered") {
          answeredIndexes.add(exercise.questionIndex);
        }
      }

      expect(answeredIndexes.size).toBe(exercise.questionIndex + (exercise.status === "asking" ? 0 : 1));
    }),
    PROPERTY_PARAMETERS,
  );
});

test("further hints stay at the strongest one", () => {
  const exercise = Array(5).fill("showHint").reduce(reduceSpeakingExercise, createTellExercise(story, "picture"));

  expect(getCurrentHint(exercise)).toBe("sentence");
});

test("the next question starts without a hint", () => {
  const actions = ["showHint", "confirmAnswer", "advance"] as const;

  const exercise = actions.reduce(reduceSpeakingExercise, createTellExercise(story, "picture"));

  expect(getCurrentHint(exercise)).toBeNull();
});

describe("Tell the story", () => {
  test.each([
    ["picture", ["word", "sentence"]],
    ["word", ["sentence"]],
    ["sentence", []],
  ] as const)("at level %s offers the stronger cues as hints", (level, expectedHints) => {
    expect(createTellExercise(story, level).questions[0]).toMatchObject({ firstCue: level, hints: expectedHints });
  });

  test("starts with the picture only where the level's cue is missing", () => {
    const { questions } = createTellExercise(story, "word");

    expect(questions.map(({ firstCue }) => firstCue)).toEqual(["word", "picture", "picture"]);
  });

  test("offers the recording as the hint when there is no caption", () => {
    expect(createTellExercise(buildUncaptionedStory(), "picture").questions[0].hints).toEqual(["sentence"]);
  });
});

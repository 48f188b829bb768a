import fc from "fast-check";
import { listCaptionWords } from "@/domain/caption";
import { groupSegmentsByWord, isRightToLeft } from "@/domain/practice/gap-sentence";
import { createNameExercise, describeHint, getGapText, getSpokenHint } from "@/domain/practice/name-exercise";
import { buildStory } from "@/test/support/stories";
import { PROPERTY_PARAMETERS } from "@/test/unit/games/arbitraries";

function createQuestion(caption, targetWord = null) {
  return createNameExercise(buildStory({ items: [{ caption, targetWord }, {}] })).questions[0];
}

const wordArbitrary = fc.constantFrom("egg", "Egg", "EGG", "pan", "don't", "T-shirt", "яйцо", "Яйцо", "بيضة", "鸡蛋");
const questionArbitrary = fc
  .array(fc.tuple(wordArbitrary, fc.constantFrom(" ", ", ", ". ", "\n", "! ", "，")), { minLength: 1 })
  .map((pairs) => createQuestion(pairs.flat().join(""), pairs[0][0]));

describe("the gap sentence", () => {
  test.each([
    ["a repeated word", "An egg and one more egg.", "egg", "An … and one more …."],
    ["another case", "Tea, I love tea!", "tea", "…, I love …!"],
    ["a possessive", "Anna feeds Anna’s cat", "Anna", "… feeds … cat"],
    ["a compound", "An egg in an egg-cup", "egg", "An … in an …"],
    ["a plural", "One egg of six eggs", "egg", "One … of six …"],
    ["a singular", "Two boxes and a box", "boxes", "Two … and a …"],
    ["a decomposed accent", "Un café, un cafe\u0301", "café", "Un …, un …"],
    ["Cyrillic", "Кот спит, кот ест", "кот", "… спит, … ест"],
    ["a word within unspaced text", "鸡蛋，我吃鸡蛋。", "鸡蛋", "…，我吃…。"],
    ["a Latin word within unspaced text", "iPad，我的iPad", "iPad", "…，我的…"],
  ])("hides %s", (_description, caption, targetWord, expectedText) => {
    expect(getSpokenHint(createQuestion(caption, targetWord), "gapSentence")).toBe(expectedText);
  });

  test("keeps a longer word that merely contains the target", () => {
    expect(getSpokenHint(createQuestion("A potato in a pot", "pot"), "gapSentence")).toBe("A potato in a …");
  });

  test("never shows, speaks or announces the target word before the written hint", () => {
    fc.assert(
      fc.property(questionArbitrary, fc.constantFrom("gapSentence", "firstLetter"), (question, hint) => {
        const shownTexts = question.gapSentence.map(({ text, isGap }) =>
          isGap ? getGapText(question, hint, text) : text,
        );
        const allText = [...shownTexts, getSpokenHint(question, hint), describeHint(question, hint)].join(" ");

        expect(listCaptionWords(allText.toLowerCase())).not.toContain(question.targetWord.toLowerCase());
      }),
      PROPERTY_PARAMETERS,
    );
  });

  test("is the whole caption once the word is written", () => {
    fc.assert(
      fc.property(questionArbitrary, ({ gapSentence, item }) => {
        expect(gapSentence.map(({ text }) => text).join("")).toBe(item.caption);
      }),
      PROPERTY_PARAMETERS,
    );
  });

  test("keeps punctuation on the line of its gap", () => {
    const words = groupSegmentsByWord(createQuestion("Say “egg”, please", "egg").gapSentence);

    expect(words.map((segments) => segments.map(({ text }) => text))).toEqual([
      ["Say"],
      ["“", "egg", "”,"],
      ["please"],
    ]);
  });

  test.each([
    ["2 ביצים", true],
    ["أكل بيضة", true],
    ["Say שלום", false],
  ])("takes its direction from the first letter of %s", (caption, expectedResult) => {
    expect(isRightToLeft(caption)).toBe(expectedResult);
  });
});

describe("the hints", () => {
  test("are the gap sentence, the first letter, the written word, then the spoken word", () => {
    expect(createQuestion("Crack an egg.", "egg").hints).toEqual([
      "gapSentence",
      "firstLetter",
      "writtenWord",
      "spokenWord",
    ]);
  });

  test("have no sentence for a one-word caption", () => {
    expect(createQuestion("Egg.").hints).toEqual(["firstLetter", "writtenWord", "spokenWord"]);
  });

  test("have no first letter when it is the whole word", () => {
    expect(createQuestion("猫").hints).toEqual(["writtenWord", "spokenWord"]);
  });

  test.each([
    ["egg", "e _ _"],
    ["e\u0301te\u0301", "é _ _"],
    ["किताब", "कि _ _"],
    ["𠮷野家", "𠮷 _ _"],
  ])("keep the first letter of %s whole", (word, expectedText) => {
    expect(getGapText(createQuestion(word), "firstLetter", word)).toBe(expectedText);
  });
});

test("skips a picture whose target word is not in its caption", () => {
  const story = buildStory({ items: [{ caption: "Crack an egg.", targetWord: "(pan" }, { caption: "Pot" }] });

  expect(createNameExercise(story).questions.map(({ targetWord }) => targetWord)).toEqual(["Pot"]);
});

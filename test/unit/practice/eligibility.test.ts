import {
  getListenIneligibilityReason,
  getNameIneligibilityReason,
  TELL_ELIGIBILITY_RULES,
} from "@/domain/practice/eligibility";
import { buildRecording, buildStory } from "@/test/support/stories";

test.each([
  ["no sound", [{}, {}], "Needs captions or recordings."],
  ["one caption twice", [{ caption: "Tea." }, { caption: "tea" }], "Needs different pictures and captions."],
  ["one recording", [buildRecording(), {}], null],
])("Listen and choose judges a story with %s", (_description, items, expectedReason) => {
  expect(getListenIneligibilityReason(buildStory({ items }))).toBe(expectedReason);
});

test.each([
  ["no caption", [buildRecording(), {}], "Needs captions."],
  ["no target word", [{ caption: "Crack an egg." }, {}], "Needs a word to practise."],
  ["a one-word caption", [{ caption: "Egg" }, {}], null],
])("Name it judges a story with %s", (_description, items, expectedReason) => {
  expect(getNameIneligibilityReason(buildStory({ items }))).toBe(expectedReason);
});

test.each([
  ["sentence", "Needs captions or recordings."],
  ["word", "Needs captions."],
  ["picture", null],
])("Tell the story at level %s judges a story of pictures only", (level, expectedReason) => {
  expect(TELL_ELIGIBILITY_RULES[level](buildStory({ items: [{}, {}] }))).toBe(expectedReason);
});

import { createEmptyDraft } from "@/domain/draft";
import { appendSymbolItem } from "@/domain/symbols/symbol-item";
import { hasSensitiveTerm } from "@/scripts/symbols/sensitive-terms";
import { cleanKeyword } from "@/scripts/symbols/sources/clean-keyword";
import { parseMulberryName } from "@/scripts/symbols/sources/mulberry";

test("removes soft hyphens and stray spaces from a keyword", () => {
  expect(cleanKeyword(" swim\u00ADming   pool ")).toBe("swimming pool");
});

test.each([
  ["dance_3_,_to", "dance"],
  ["baker_1a", "baker"],
  ["a_-_lower_case", "a"],
  ["sit_at_computer_,_to_2", "sit at computer"],
  ["toilet_,_go_to_the", "go to the toilet"],
  ["hat_-_mans", "man's hat"],
  ["country_Gabon", "Gabon"],
  ["flag_Hong_Kong_-_China", "flag of Hong Kong"],
  ["milk_2_litre", "milk 2 litre"],
])("turns the Mulberry name %j into %j", (name, expectedCaption) => {
  expect(parseMulberryName(name)).toBe(expectedCaption);
});

test.each(["female genital washing", "self-harm cutting", "kick the dog", "make love"])(
  "treats %j as sensitive",
  (keyword) => {
    expect(hasSensitiveTerm(keyword)).toBe(true);
  },
);

test.each(["chicken breast", "kick ball", "hole punch", "heart attack", "grapes", "Sussex"])(
  "treats %j as ordinary",
  (keyword) => {
    expect(hasSensitiveTerm(keyword)).toBe(false);
  },
);

test.each([
  ["coffee", "coffee"],
  ["wash the hands", "hands"],
  ["wake up", "wake"],
  ["look for", "look"],
  ["thank you", "thank"],
  ["T-shirt", "T-shirt"],
  ["up", "up"],
  ["?", null],
])("gives the caption %j the target word %j", (keyword, expectedTargetWord) => {
  const draft = appendSymbolItem(createEmptyDraft("story"), "item", {}, keyword);

  expect(draft.items[0]).toMatchObject({ caption: keyword, targetWord: expectedTargetWord });
});

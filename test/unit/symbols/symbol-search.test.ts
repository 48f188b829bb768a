import fc from "fast-check";
import { getSymbolEntry, parseSymbolIndex } from "@/domain/symbols/symbol-index";
import { searchSymbols } from "@/domain/symbols/symbol-search";
import { createIndexData } from "@/scripts/symbols/index/create-index-data";
import { loadLexicon } from "@/scripts/symbols/index/lexicon";
import { buildSymbolDescription } from "@/test/fakes/symbol-assets";

const ORDINARY_KEYWORDS = [
  "coffee cup, coffee, café, T-shirt, ice cream, wheelchair, swimming pool, colour, potato, knife, child, buy, eat",
  "mother, television, refrigerator, lorry, doctor, dog, sandwich, umbrella, pharmacy, friend, wine, violin",
  "wash, hand, wash the hands, take, bus, go, walk, daughter, read, newspaper, pen, chicken breast, massage, I, tire",
].flatMap((keywords) => keywords.split(", "));

const SYMBOLS = [
  ...ORDINARY_KEYWORDS.map((keyword) => ({ symbolId: keyword, keywords: [keyword] })),
  { symbolId: "plain-house", keywords: ["house"] },
  { symbolId: "core-house", keywords: ["house"], isCore: true },
  { symbolId: "pavement", keywords: ["pavement", "sidewalk", "paving"] },
  { symbolId: "penis", keywords: ["penis"], categories: ["symptom"], isSensitive: true },
  { symbolId: "kill", keywords: ["kill", "murder"], isSensitive: true },
  { symbolId: "kick-dog", keywords: ["kick the dog"], isSensitive: true },
  { symbolId: "breast-massage", keywords: ["massage", "breast engorgement"], isSensitive: true },
].map(buildSymbolDescription);

const imageRecords = SYMBOLS.map(({ symbolId }) => [symbolId, 0, 0, 0]);
const index = parseSymbolIndex("arasaac", JSON.stringify(createIndexData(SYMBOLS, imageRecords, loadLexicon())));

const listKeywords = (query) => searchSymbols(index, query).map((symbol) => symbol.keyword);
const listSymbolIds = (query) => searchSymbols(index, query).map((symbol) => symbol.symbolId);

describe.each([
  [
    "case, spacing and punctuation",
    { "  COFFEE. ": "coffee", "t shirt": "T-shirt", icecream: "ice cream", "wheel chair": "wheelchair" },
  ],
  ["accents", { cafe: "café", "cafe\u0301": "café", dóg: "dog" }],
  ["inflections", { eating: "eat", potatoes: "potato", "swimming pools": "swimming pool", "doctor’s": "doctor" }],
  ["irregular inflections", { bought: "buy", knives: "knife", children: "child" }],
  ["British and American words", { color: "colour", truck: "lorry" }],
  ["familiar words and synonyms", { mum: "mother", telly: "television", fridge: "refrigerator", fiddle: "violin" }],
  ["narrower terms", { poodle: "dog" }],
  ["one-letter typos", { umbrela: "umbrella", sandwitch: "sandwich", docter: "doctor", freind: "friend" }],
  ["spellings by sound", { farmacy: "pharmacy" }],
  [
    "phrases",
    {
      "washed my hands": "wash the hands",
      "my daughter": "daughter",
      "took the bus": "bus",
      "we ate ice cream": "ice cream",
    },
  ],
  ["typos in phrases", { "wash my hamds": "wash the hands", "went to the docter": "doctor" }],
  ["unfinished words", { umb: "umbrella", "wash the ha": "wash the hands" }],
])("%s", (_, expectedKeywordByQuery) => {
  test.each(Object.entries(expectedKeywordByQuery))("%j finds %j first", (query, expectedKeyword) => {
    expect(listKeywords(query)[0]).toBe(expectedKeyword);
  });
});

test.each(["walk", "walking", "go for a walk"])("finds the same symbol for %j", (query) => {
  expect(listSymbolIds(query)).toEqual(["walk"]);
});

test("ranks an exact keyword before a longer one", () => {
  expect(listKeywords("coffee")).toEqual(["coffee", "coffee cup"]);
});

test("ranks a core symbol first", () => {
  expect(listSymbolIds("house")).toEqual(["core-house", "plain-house"]);
});

test("shows each part of a phrase that has no symbol of its own", () => {
  expect(listKeywords("read the newspaper")).toEqual(["newspaper", "read"]);
});

test("shows a symbol under the keyword that matched", () => {
  expect(listKeywords("sidewalk")).toEqual(["sidewalk"]);
});

test("shows a symbol once when several of its keywords match", () => {
  expect(listSymbolIds("pav")).toEqual(["pavement"]);
});

test("finds a filler word that is searched for alone", () => {
  expect(listKeywords("I")[0]).toBe("I");
});

test("does not take a common word for a typo", () => {
  expect(listKeywords("wife")).toEqual([]);
});

test("does not take a word for an inflection of a much rarer word", () => {
  expect(listKeywords("tired")).toEqual([]);
});

test.each(["", "  ", "?!", "🙂", "constructor", "__proto__", "狗"])("finds nothing for %j", (query) => {
  expect(listKeywords(query)).toEqual([]);
});

test("returns distinct symbols for any text", () => {
  const text = fc.array(fc.oneof(fc.string({ unit: "binary" }), fc.constantFrom(...ORDINARY_KEYWORDS)));

  fc.assert(
    fc.property(text, (parts) => {
      const symbolIds = listSymbolIds(parts.join(" "));
      expect(symbolIds).toEqual([...new Set(symbolIds)]);
    }),
  );
});

describe("sexual and violent pictures", () => {
  test.each([
    ["penis", "penis"],
    ["murder", "kill"],
    ["killed", "kill"],
    ["kick", "kick-dog"],
    ["my penis", "penis"],
  ])("appear for their own word in %j", (query, expectedSymbolId) => {
    expect(listSymbolIds(query)).toContain(expectedSymbolId);
  });

  test.each([
    ["a prefix", "peni"],
    ["a typo", "murdr"],
    ["two words that join into one", "pen is"],
    ["an innocent word of the keyword", "dog"],
    ["an innocent keyword", "massage"],
    ["a harmless phrase", "turkey breast"],
    ["a harmless keyword", "chicken breast"],
  ])("do not appear for %s", (_, query) => {
    const foundSymbols = SYMBOLS.filter(({ symbolId }) => listSymbolIds(query).includes(symbolId));

    expect(foundSymbols.filter((symbol) => symbol.isSensitive)).toEqual([]);
  });

  test("do not appear in the topic of their category", () => {
    const { entryIndexes } = index.topics.find((topic) => topic.name === "Health");

    const keywords = entryIndexes.map((entryIndex) => getSymbolEntry(index, entryIndex).keyword);

    expect(keywords).toEqual(["doctor", "pharmacy", "wheelchair"]);
  });
});

import { listWordForms, matchAllWords, matchCompletions, matchPhrase } from "./entry-matching";
import { removeFillerWords, splitWords } from "./search-words";
import { listCorrections } from "./spelling";
import { getSymbolEntry, type SymbolEntry, type SymbolIndex } from "./symbol-index";

const MAX_RESULT_COUNT = 60;
/** With this many matches for the query as typed, corrections and partial matches would only add noise. */
const SUFFICIENT_MATCH_COUNT = 6;
/** A query this short that starts a keyword is unfinished rather than misspelled. */
const MAX_SHORT_PREFIX_LENGTH = 3;
const MAX_CORRECTION_COUNT = 3;
const MAX_SEGMENT_WORD_COUNT = 3;
/** In "had a shower" and "took the bus" the noun is the picture. */
const LIGHT_VERBS = new Set(["do", "get", "go", "have", "make", "need", "take", "want"]);

/** Takes one element from each list in turn, so that every list is represented among the first results. */
function interleaveLists(lists: number[][]): number[] {
  const roundCount = Math.min(Math.max(0, ...lists.map((list) => list.length)), MAX_RESULT_COUNT);
  const elements: number[] = [];
  for (let round = 0; round < roundCount; round += 1) {
    for (const list of lists) {
      if (round < list.length) {
        elements.push(list[round]);
      }
    }
  }
  return elements;
}

function matchTypedWords(index: SymbolIndex, words: string[], allowsSensitive: boolean): number[] {
  const contentWords = removeFillerWords(words);
  const { exact, sensitive, synonymous, related } = matchPhrase(index, words);
  // Completions often repeat an image under its other keywords, so more of them are needed than are shown.
  const completions = matchCompletions(index, contentWords, 2 * MAX_RESULT_COUNT);
  return exact.concat(
    allowsSensitive ? sensitive : [],
    synonymous,
    matchAllWords(index, contentWords),
    related,
    completions,
  );
}

/** A correction is a guess, so it matches neither sensitive pictures nor prefixes. */
function matchCorrectedWords(index: SymbolIndex, words: string[]): number[] {
  const corrections = words.map((word) => listCorrections(index, word));
  const queryCount = Math.min(Math.max(...corrections.map((list) => list.length)), MAX_CORRECTION_COUNT);
  const queries = Array.from({ length: queryCount }, (_, rank) =>
    words.map((word, wordIndex) => corrections[wordIndex][rank] ?? corrections[wordIndex][0] ?? word),
  );
  return interleaveLists(
    queries.map((query) => {
      const { exact, synonymous, related } = matchPhrase(index, query);
      return exact.concat(synonymous, matchAllWords(index, removeFillerWords(query)), related);
    }),
  );
}

/** Splits `words` into the longest runs that are keywords: "ate ice cream" gives "ate" and "ice cream". */
function splitIntoSegments(index: SymbolIndex, words: string[]): string[][] {
  const segments: string[][] = [];
  for (let start = 0; start < words.length;) {
    let end = Math.min(start + MAX_SEGMENT_WORD_COUNT, words.length);
    while (end > start + 1 && matchPhrase(index, words.slice(start, end)).exact.length === 0) {
      end -= 1;
    }
    segments.push(words.slice(start, end));
    start = end;
  }
  return segments;
}

function isLightVerb(index: SymbolIndex, segment: string[]): boolean {
  return segment.length === 1 && listWordForms(index, segment[0]).some((form) => LIGHT_VERBS.has(form));
}

/** Matches the parts of a phrase that is not a keyword itself. */
function matchSegments(index: SymbolIndex, words: string[]): number[] {
  if (words.length < 2 || matchPhrase(index, words).exact.length > 0) {
    return [];
  }
  // The last segment of an English phrase is usually its object.
  const allSegments = splitIntoSegments(index, words).reverse();
  const mainSegments = allSegments.filter((segment) => !isLightVerb(index, segment));
  const segments = mainSegments.length > 0 ? mainSegments : allSegments;
  // Beside another subject a sensitive word is usually harmless: "turkey breast", "kick the ball".
  return interleaveLists(segments.map((segment) => matchQuery(index, segment, segments.length === 1)));
}

function matchQuery(index: SymbolIndex, words: string[], allowsSensitive = true): number[] {
  const matches = removeRepeatedImages(index, matchTypedWords(index, words, allowsSensitive));
  const isShortPrefix = matches.length > 0 && words.join(" ").length <= MAX_SHORT_PREFIX_LENGTH;
  if (matches.length >= SUFFICIENT_MATCH_COUNT || isShortPrefix) {
    return matches;
  }
  return removeRepeatedImages(
    index,
    matches.concat(matchCorrectedWords(index, words), matchSegments(index, removeFillerWords(words))),
  );
}

/** Keeps the first entry of each image, up to MAX_RESULT_COUNT. */
function removeRepeatedImages(index: SymbolIndex, entryIndexes: number[]): number[] {
  const entryIndexByImage = new Map<number, number>();
  for (const entryIndex of entryIndexes) {
    const imageIndex = index.entries[entryIndex][0];
    if (!entryIndexByImage.has(imageIndex)) {
      entryIndexByImage.set(imageIndex, entryIndex);
    }
    if (entryIndexByImage.size === MAX_RESULT_COUNT) {
      break;
    }
  }
  return [...entryIndexByImage.values()];
}

/** Returns the symbols for `query`, best first, each under the keyword that matched. */
export function searchSymbols(index: SymbolIndex, query: string): SymbolEntry[] {
  const words = splitWords(query);
  return words.length === 0 ? [] : matchQuery(index, words).map((entryIndex) => getSymbolEntry(index, entryIndex));
}

import { removeFillerWords } from "./search-words";
import type { EntryTable, SymbolIndex } from "./symbol-index";

/** Bounds the combinations of word forms in a long query. */
const MAX_COMBINATION_COUNT = 16;

/** Without a JIT compiler, concat is many times faster than flat and flatMap. */
function concatenateLists<Element>(lists: Element[][]): Element[] {
  return ([] as Element[]).concat(...lists);
}

export function listWordForms(index: SymbolIndex, word: string): string[] {
  return [word].concat(index.wordForms.get(word) ?? []);
}

function combineWordForms(index: SymbolIndex, words: string[]): string[] {
  return words
    .map((word) => listWordForms(index, word))
    .reduce((phrases, forms) =>
      concatenateLists(phrases.map((phrase) => forms.map((form) => `${phrase} ${form}`))).slice(
        0,
        MAX_COMBINATION_COUNT,
      ),
    );
}

/** Lists the phrase `words` as typed, then with base forms, then without filler words. */
function listPhraseVariants(index: SymbolIndex, words: string[]): string[] {
  const variants = combineWordForms(index, words);
  const contentWords = removeFillerWords(words);
  return contentWords.length < words.length ? variants.concat(combineWordForms(index, contentWords)) : variants;
}

type PhraseMatches = Record<"exact" | "sensitive" | "synonymous" | "related", number[]>;

/** Returns the entries that each phrase table has for the whole of `words`. */
export function matchPhrase(index: SymbolIndex, words: string[]): PhraseMatches {
  const variants = listPhraseVariants(index, words);
  const joinedVariants = variants.map((variant) => variant.replaceAll(" ", ""));
  const lookUpKeys = (table: Map<string, number[]>, keys: string[]) =>
    concatenateLists(keys.map((key) => table.get(key) ?? []));
  return {
    exact: lookUpKeys(index.phrases, joinedVariants),
    sensitive: lookUpKeys(index.sensitivePhrases, variants),
    synonymous: lookUpKeys(index.synonyms, joinedVariants),
    related: lookUpKeys(index.relatedTerms, joinedVariants),
  };
}

/** Returns the index of the first row of the sorted `table` whose key is not less than `key`. */
function findLowerBound(table: EntryTable, key: string): number {
  let low = 0;
  let high = table.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (table[middle][0] < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function matchWord(index: SymbolIndex, word: string): number[] {
  return concatenateLists(
    listWordForms(index, word).map((form) => {
      const row = index.words.at(findLowerBound(index.words, form));
      return row?.[0] === form ? row[1] : [];
    }),
  );
}

function filterByWords(index: SymbolIndex, entryIndexes: number[], words: string[]): number[] {
  return words.reduce((remainingIndexes, word) => {
    const wordMatches = new Set(matchWord(index, word));
    return remainingIndexes.filter((entryIndex) => wordMatches.has(entryIndex));
  }, entryIndexes);
}

/** Returns the entries whose keyword contains every one of `words`, in any order. */
export function matchAllWords(index: SymbolIndex, words: string[]): number[] {
  return filterByWords(index, matchWord(index, words[0]), words.slice(1));
}

/** Like matchAllWords for a query whose last word is unfinished, and limited to the best `maxCount` entries. */
export function matchCompletions(index: SymbolIndex, words: string[], maxCount: number): number[] {
  const prefix = words[words.length - 1];
  const rows = index.words.slice(findLowerBound(index.words, prefix), findLowerBound(index.words, `${prefix}\uFFFF`));
  const entryIndexes = filterByWords(index, concatenateLists(rows.map((row) => row[1])), words.slice(0, -1));
  // A typed array sorts numerically without a comparator call for each pair.
  return Array.from(new Uint32Array(entryIndexes).sort().subarray(0, maxCount));
}

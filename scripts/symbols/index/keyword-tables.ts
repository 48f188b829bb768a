import { removeFillerWords, splitWords } from "@/domain/symbols/search-words";
import { hasSensitiveTerm, listSensitiveTerms } from "@/scripts/symbols/sensitive-terms";
import { appendToGroup } from "./append-to-group";
import type { Lexicon } from "./lexicon";
import type { RankedEntry } from "./ranked-entries";

export type EntryMap = Map<string, number[]>;

/** Keywords of sensitive symbols that usually mean something harmless, for which no set has a picture. */
const EVERYDAY_KEYWORDS = new Set([
  "cuff",
  "damage",
  "discuss",
  "exclude",
  "keep out",
  "massager",
  "moor",
  "scene",
  "wound",
]);

/** Irregular forms are left out, because a keyword such as "saw" or "ground" is usually a word of its own. */
function listRegularBaseForms(word: string, lexicon: Lexicon): string[] {
  return /(s|ing)$/.test(word) ? lexicon.listOtherForms(word).filter((form) => word.startsWith(form.slice(0, -1))) : [];
}

export function createPhraseTable(entries: RankedEntry[], lexicon: Lexicon): EntryMap {
  const toBaseForm = (word: string) => listRegularBaseForms(word, lexicon).at(0) ?? word;
  // Within one key, each reduction's entries follow those of the more exact reductions.
  const reductions = [
    (words: string[]) => words,
    removeFillerWords,
    (words: string[]) => removeFillerWords(words).map(toBaseForm),
  ];
  const table: EntryMap = new Map();
  for (const reduceWords of reductions) {
    for (const { words, entryIndex } of entries) {
      appendToGroup(table, reduceWords(words).join(""), entryIndex);
    }
  }
  return table;
}

export function createWordTable(entries: RankedEntry[], lexicon: Lexicon): EntryMap {
  const table: EntryMap = new Map();
  for (const { words, entryIndex } of entries) {
    for (const form of removeFillerWords(words).flatMap((word) => [word, ...listRegularBaseForms(word, lexicon)])) {
      appendToGroup(table, form, entryIndex);
    }
  }
  return table;
}

/**
 * Keys the entries of sensitive symbols by whole keyword and by each sensitive term in it. An everyday keyword such as
 * "massage" or "pill" finds only the ordinary symbols in `phrases`, unless the sensitive symbol has no other keyword.
 */
export function createSensitiveTable(entries: RankedEntry[], phrases: EntryMap): EntryMap {
  const isEverydayKeyword = (keyword: string) =>
    !hasSensitiveTerm(keyword) && (EVERYDAY_KEYWORDS.has(keyword) || phrases.has(splitWords(keyword).join("")));

  const table: EntryMap = new Map();
  for (const { keyword, words, entryIndex, symbol, isMainKeyword } of entries) {
    if (!isEverydayKeyword(keyword) || (isMainKeyword && symbol.keywords.every(isEverydayKeyword))) {
      for (const key of [words.join(" "), ...listSensitiveTerms(keyword)]) {
        appendToGroup(table, key, entryIndex);
      }
    }
  }
  return table;
}

import { getPhoneticCode } from "@/domain/symbols/spelling";
import type { ImageRecord, SymbolIndexData } from "@/domain/symbols/symbol-index";
import type { SymbolDescription } from "@/scripts/symbols/symbol-source";
import { appendToGroup } from "./append-to-group";
import { createPhraseTable, createSensitiveTable, createWordTable } from "./keyword-tables";
import type { Lexicon } from "./lexicon";
import { type RankedEntry, rankEntries } from "./ranked-entries";
import { createEquivalentTable, createTagTable, createWordNetTables } from "./synonym-tables";
import { createTopics } from "./topics";

/** A word this frequent is never a typo, even in a set without it: "wife" must not find "wine". */
const MIN_COMMON_WORD_COUNT = 150;

function createWordFormTable(searchableWords: Set<string>, lexicon: Lexicon): Map<string, string[]> {
  const table = new Map<string, string[]>();
  // The corpus lacks rare plurals. Those that only add an "s" are found as one-letter typos.
  const plurals = [...searchableWords].map((word) =>
    word.replace(/(s|x|[cs]h)$/, "$1es").replace(/(?<![aeiou])y$/, "ies"),
  );
  for (const word of new Set([...lexicon.wordCounts.keys(), ...searchableWords, ...plurals])) {
    const forms = lexicon.listOtherForms(word).filter((form) => searchableWords.has(form));
    if (forms.length > 0) {
      table.set(word, forms);
    }
  }
  return table;
}

function createPhoneticTable(entries: RankedEntry[]): Map<string, string[]> {
  const table = new Map<string, string[]>();
  for (const { words } of entries.filter((entry) => entry.words.length === 1)) {
    appendToGroup(table, getPhoneticCode(words[0]), words[0]);
  }
  return table;
}

function createVocabulary(setWords: string[], { wordCounts }: Lexicon): string[] {
  const getCount = (word: string) => wordCounts.get(word) ?? 0;
  const commonWords = [...wordCounts.keys()].filter((word) => getCount(word) >= MIN_COMMON_WORD_COUNT);
  // A set's own misspellings, such as "bycicle", must stay correctable.
  const englishSetWords = setWords.filter((word) => wordCounts.has(word));
  return [...new Set([...commonWords, ...englishSetWords])].sort((first, second) => getCount(second) - getCount(first));
}

/** `images` has one record for each of `symbols`, in the same order. */
export function createIndexData(
  symbols: SymbolDescription[],
  images: ImageRecord[],
  lexicon: Lexicon,
): SymbolIndexData {
  const allEntries = rankEntries(symbols, lexicon);
  const entries = allEntries.filter((entry) => !entry.symbol.isSensitive);
  const sensitiveEntries = allEntries.filter((entry) => entry.symbol.isSensitive);

  const phrases = createPhraseTable(entries, lexicon);
  const words = createWordTable(entries, lexicon);
  const equivalents = createEquivalentTable(phrases);
  // A set without a plain "television" can still have a "flatscreen tv".
  const partialEquivalents = createEquivalentTable(words);
  const wordNetTables = createWordNetTables(entries, phrases, lexicon);
  // For a key in several merged tables, the last table is the most precise and wins.
  const synonyms = new Map([...wordNetTables.synonyms, ...partialEquivalents, ...equivalents]);
  const relatedTerms = new Map([...wordNetTables.hyponyms, ...createTagTable(entries)]);

  const searchableWords = new Set([
    ...words.keys(),
    ...sensitiveEntries.flatMap((entry) => entry.words),
    ...equivalents.keys(),
    ...[...synonyms.keys(), ...relatedTerms.keys()].filter((key) => lexicon.wordCounts.has(key)),
  ]);
  const wordForms = createWordFormTable(searchableWords, lexicon);

  return {
    images,
    entries: allEntries.map(({ imageIndex, keyword }) => [imageIndex, keyword]),
    phrases: [...phrases],
    synonyms: [...synonyms],
    relatedTerms: [...relatedTerms],
    sensitivePhrases: [...createSensitiveTable(sensitiveEntries, phrases)],
    words: [...words].sort(([first], [second]) => (first < second ? -1 : 1)),
    wordForms: [...wordForms],
    phoneticCodes: [...createPhoneticTable(entries)],
    vocabulary: createVocabulary([...searchableWords, ...wordForms.keys()], lexicon),
    topics: createTopics(entries, { phrases, equivalents, words }),
  };
}

import { removeFillerWords, splitWords } from "@/domain/symbols/search-words";
import { hasSensitiveTerm } from "@/scripts/symbols/sensitive-terms";
import { appendToGroup } from "./append-to-group";
import equivalentWordGroups from "./equivalent-words.json";
import type { EntryMap } from "./keyword-tables";
import type { Lexicon } from "./lexicon";
import type { RankedEntry } from "./ranked-entries";

const MAX_ENTRIES_PER_TERM = 4;
/** Rarer WordNet terms are more likely to be typos or unfinished words than intended. */
const MIN_TERM_WORD_COUNT = 10;

export function getPhraseKey(term: string): string {
  return removeFillerWords(splitWords(term)).join("");
}

/** Keys the entries of `sourceTable` by their British, American and familiar names in equivalent-words.json. */
export function createEquivalentTable(sourceTable: EntryMap): EntryMap {
  const table: EntryMap = new Map();
  for (const group of equivalentWordGroups) {
    const keys = group.map((term) => splitWords(term).join(""));
    const entryIndexes = keys.flatMap((key) => sourceTable.get(key)?.slice(0, MAX_ENTRIES_PER_TERM) ?? []);
    keys.forEach((key) => entryIndexes.forEach((entryIndex) => appendToGroup(table, key, entryIndex)));
  }
  return table;
}

export function createTagTable(entries: RankedEntry[]): EntryMap {
  const table: EntryMap = new Map();
  for (const { symbol, entryIndex } of entries.filter((entry) => entry.isMainKeyword)) {
    for (const key of symbol.tags.map(getPhraseKey).filter(Boolean)) {
      appendToGroup(table, key, entryIndex);
    }
  }
  return table;
}

/** Keys symbols by the WordNet terms that name them, and by the terms that name a kind of them. */
export function createWordNetTables(
  entries: RankedEntry[],
  phrases: EntryMap,
  lexicon: Lexicon,
): { synonyms: EntryMap; hyponyms: EntryMap } {
  const entriesBySynset: EntryMap = new Map();
  for (const { symbol, keyword, entryIndex } of entries.filter((entry) => entry.isMainKeyword)) {
    const synsetIds = symbol.synsetIds.length > 0 ? symbol.synsetIds : lexicon.mainSynsetIds.get(keyword.toLowerCase());
    synsetIds?.forEach((synsetId) => appendToGroup(entriesBySynset, synsetId, entryIndex));
  }
  const listEntries = (synsetIds: string[]) =>
    synsetIds.flatMap((synsetId) => entriesBySynset.get(synsetId) ?? []).slice(0, MAX_ENTRIES_PER_TERM);
  const isFamiliarWord = (word: string) => (lexicon.wordCounts.get(word) ?? 0) >= MIN_TERM_WORD_COUNT;

  const synonyms: EntryMap = new Map();
  const hyponyms: EntryMap = new Map();
  for (const [term, synsetIds] of lexicon.mainSynsetIds) {
    const words = splitWords(term);
    const key = words.join("");
    if (key.length < 3 || phrases.has(key) || !words.every(isFamiliarWord) || hasSensitiveTerm(term)) {
      continue;
    }
    const synonymEntries = listEntries(synsetIds);
    const hypernymEntries = listEntries(synsetIds.flatMap((synsetId) => lexicon.hypernymIds.get(synsetId) ?? []));
    if (synonymEntries.length > 0) {
      synonyms.set(key, synonymEntries);
    } else if (hypernymEntries.length > 0 && words.length === 1) {
      hyponyms.set(key, hypernymEntries);
    }
  }
  return { synonyms, hyponyms };
}

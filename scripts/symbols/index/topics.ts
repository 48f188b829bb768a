import type { SymbolTopic } from "@/domain/symbols/symbol-index";
import type { EntryMap } from "./keyword-tables";
import type { RankedEntry } from "./ranked-entries";
import { getPhraseKey } from "./synonym-tables";
import topicDefinitions from "./topic-definitions.json";

const MAX_TOPIC_ENTRY_COUNT = 48;

type WordTables = Record<"phrases" | "equivalents" | "words", EntryMap>;
type TopicDefinition = (typeof topicDefinitions)[number];

function isVerb({ symbol }: RankedEntry): boolean {
  return symbol.categories.some((category) => category.toLowerCase() === "verb");
}

function listTopicEntries(
  definition: TopicDefinition,
  entries: Map<number, RankedEntry>,
  tables: WordTables,
): RankedEntry[] {
  const categories = definition.categories.split(", ");
  const isInCategory = ({ symbol }: RankedEntry) => symbol.categories.some((category) => categories.includes(category));
  const isNounInCategory = (entry: RankedEntry) => isInCategory(entry) && !isVerb(entry);
  const topicEntries: RankedEntry[] = [];
  const isUnused = (entry: RankedEntry) =>
    topicEntries.every(({ keyword, symbol }) => keyword !== entry.keyword && symbol !== entry.symbol);

  function listUnusedEntries(table: EntryMap, word: string): RankedEntry[] {
    return (table.get(getPhraseKey(word)) ?? [])
      .flatMap((entryIndex) => entries.get(entryIndex) ?? [])
      .filter(isUnused);
  }

  /** The categories select the sense: "water" under Drinks is the drink, not watering a plant. */
  function selectSense(candidates: RankedEntry[]): RankedEntry | undefined {
    return (
      candidates.find(isNounInCategory) ??
      candidates.find(isInCategory) ??
      candidates.find((entry) => !isVerb(entry)) ??
      candidates.at(0)
    );
  }

  for (const word of definition.words.split(", ")) {
    const phraseEntries = listUnusedEntries(tables.phrases, word);
    const entry =
      selectSense(phraseEntries.filter(({ keyword }) => keyword === word)) ??
      selectSense([...phraseEntries, ...listUnusedEntries(tables.equivalents, word)]) ??
      listUnusedEntries(tables.words, word).find(isNounInCategory);
    if (entry !== undefined) {
      topicEntries.push(entry);
    }
  }
  for (const entry of entries.values()) {
    if (entry.isMainKeyword && isNounInCategory(entry) && isUnused(entry)) {
      topicEntries.push(entry);
    }
  }
  return topicEntries.slice(0, MAX_TOPIC_ENTRY_COUNT);
}

/** A topic has the best of `entries` for each of its everyday words, then the nouns in its categories. */
export function createTopics(entries: RankedEntry[], tables: WordTables): SymbolTopic[] {
  const entriesByIndex = new Map(entries.map((entry) => [entry.entryIndex, entry]));
  return topicDefinitions
    .map((definition) => ({
      name: definition.name,
      entryIndexes: listTopicEntries(definition, entriesByIndex, tables).map((entry) => entry.entryIndex),
    }))
    .filter((topic) => topic.entryIndexes.length > 0);
}

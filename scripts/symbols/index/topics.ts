import type { SymbolTopic } from "@/domain/symbols/symbol-index";
import type { EntryMap } from "./keyword-tables";
import type { RankedEntry } from "./ranked-entries";
import { getPhraseKey } from "./synonym-tables";
import topicDefinitions from "./topic-definitions.json";

const MAX_TOPIC_ENTRY_COUNT = 90;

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

  /** The categories select the sense: "water" under Drinks is the drink, not watering a plant. */
  function findBestEntry(word: string): RankedEntry | undefined {
    const listEntries = (table: EntryMap) =>
      (table.get(getPhraseKey(word)) ?? []).flatMap((entryIndex) => entries.get(entryIndex) ?? []);
    const candidates = [...listEntries(tables.phrases), ...listEntries(tables.equivalents)];
    return (
      candidates.find(isInCategory) ??
      candidates.find((entry) => !isVerb(entry)) ??
      candidates.at(0) ??
      listEntries(tables.words).find(isInCategory)
    );
  }

  const wordEntries = definition.words.split(", ").flatMap((word) => findBestEntry(word) ?? []);
  const categoryEntries = [...entries.values()].filter((entry) => entry.isMainKeyword && isInCategory(entry));
  return [...wordEntries, ...categoryEntries]
    .filter(
      (entry, index, all) =>
        index === all.findIndex((other) => other.keyword === entry.keyword || other.symbol === entry.symbol),
    )
    .slice(0, MAX_TOPIC_ENTRY_COUNT);
}

/** A topic has the best of `entries` for each of its everyday words, then those in its categories, one a keyword. */
export function createTopics(entries: RankedEntry[], tables: WordTables): SymbolTopic[] {
  const entriesByIndex = new Map(entries.map((entry) => [entry.entryIndex, entry]));
  return topicDefinitions
    .map((definition) => ({
      name: definition.name,
      entryIndexes: listTopicEntries(definition, entriesByIndex, tables).map((entry) => entry.entryIndex),
    }))
    .filter((topic) => topic.entryIndexes.length > 0);
}

import type { SymbolSetId } from "@/domain/symbol-sets";

/** Maps each key to indexes into `entries`, best first. */
export type EntryTable = [key: string, entryIndexes: number[]][];
export type ImageRecord = [symbolId: string, packNumber: number, byteOffset: number, byteCount: number];

/** The JSON content of a set's index asset. The asset build does all ranking and linguistic analysis. */
export interface SymbolIndexData {
  images: ImageRecord[];
  /** One entry for each keyword of each image, sorted by rank, so a lower index is a better match. */
  entries: [imageIndex: number, keyword: string][];
  /** Keyed by whole keyword without spaces, so "ice cream" and "icecream" are equal. */
  phrases: EntryTable;
  /** Keyed like `phrases`, by other names for the same thing. */
  synonyms: EntryTable;
  /** Keyed like `phrases`, by tags and by narrower terms: "spaniel" for a dog. */
  relatedTerms: EntryTable;
  /** The only table with sexual and violent pictures. Its keys keep their spaces, so "pen is" matches nothing. */
  sensitivePhrases: EntryTable;
  /** Keyed by each word of a keyword, and sorted by key for prefix search. */
  words: EntryTable;
  /** The base forms and other spellings of a word that occur in the set. */
  wordForms: [word: string, forms: string[]][];
  /** One-word keywords by phonetic code. */
  phoneticCodes: [code: string, words: string[]][];
  /** The words that count as correctly spelled, most frequent first. */
  vocabulary: string[];
  /** A topic's first entry is its cover. */
  topics: SymbolTopic[];
}

export interface SymbolTopic {
  name: string;
  entryIndexes: number[];
}

export interface SymbolIndex extends Pick<SymbolIndexData, "images" | "entries" | "words" | "topics"> {
  setId: SymbolSetId;
  phrases: Map<string, number[]>;
  synonyms: Map<string, number[]>;
  relatedTerms: Map<string, number[]>;
  sensitivePhrases: Map<string, number[]>;
  wordForms: Map<string, string[]>;
  phoneticCodes: Map<string, string[]>;
  /** Maps each word of the vocabulary to its frequency rank. */
  wordRanks: Map<string, number>;
}

export interface PackedImage {
  setId: SymbolSetId;
  packNumber: number;
  byteOffset: number;
  byteCount: number;
}

/** A picture under one of its keywords. */
export interface SymbolEntry extends PackedImage {
  symbolId: string;
  keyword: string;
}

export function getIndexAssetName(setId: SymbolSetId): string {
  return `symbols_${setId}_index.index`;
}

export function getPackAssetName(setId: SymbolSetId, packNumber: number): string {
  return `symbols_${setId}_${packNumber}.pack`;
}

export function parseSymbolIndex(setId: SymbolSetId, text: string): SymbolIndex {
  const { vocabulary, ...data }: SymbolIndexData = JSON.parse(text);
  return {
    ...data,
    setId,
    phrases: new Map(data.phrases),
    synonyms: new Map(data.synonyms),
    relatedTerms: new Map(data.relatedTerms),
    sensitivePhrases: new Map(data.sensitivePhrases),
    wordForms: new Map(data.wordForms),
    phoneticCodes: new Map(data.phoneticCodes),
    wordRanks: new Map(vocabulary.map((word, rank) => [word, rank])),
  };
}

export function getSymbolEntry(index: SymbolIndex, entryIndex: number): SymbolEntry {
  const [imageIndex, keyword] = index.entries[entryIndex];
  const [symbolId, packNumber, byteOffset, byteCount] = index.images[imageIndex];
  return { setId: index.setId, symbolId, keyword, packNumber, byteOffset, byteCount };
}

/** Returns `set:id`, which identifies the picture in every build. */
export function getSymbolImageId({ setId, symbolId }: SymbolEntry): string {
  return `${setId}:${symbolId}`;
}

export function listSymbolKeywords({ entries, images }: SymbolIndex, symbolId: string): string[] {
  return entries.filter(([imageIndex]) => images[imageIndex][0] === symbolId).map(([, keyword]) => keyword);
}

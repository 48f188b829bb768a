import type { SymbolSetId } from "@/domain/symbol-sets";
import type { Lexicon } from "./index/lexicon";

/** What a set says about one picture. */
export interface SymbolDescription {
  symbolId: string;
  /** Clean captions. The first is the main one. */
  keywords: string[];
  /** Search terms that are too loose to be captions. */
  tags: string[];
  /** The set's own category names, which topic-definitions.json refers to. */
  categories: string[];
  /** WordNet 3.1 synset ids such as "04222469-n". Empty when the set has none. */
  synsetIds: string[];
  isCore: boolean;
  /** Sexual or violent. */
  isSensitive: boolean;
}

export interface SourceSymbol extends SymbolDescription {
  /** A PNG or SVG file. */
  imageBytes: Uint8Array;
}

export interface SymbolSource {
  setId: SymbolSetId;
  /** The files and directories that readSymbols reads. The set is present when all of them exist. */
  inputPaths: string[];
  /** Of two symbols that rank equally, the earlier one is shown first. */
  readSymbols(lexicon: Lexicon): Promise<SourceSymbol[]>;
}

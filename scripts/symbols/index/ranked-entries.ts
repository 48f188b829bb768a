import { removeFillerWords, splitWords } from "@/domain/symbols/search-words";
import type { SymbolDescription } from "@/scripts/symbols/symbol-source";
import type { Lexicon } from "./lexicon";

/** Scores are in units of one power of ten of word frequency. */
const CORE_SYMBOL_BONUS = 1.5;
const MAIN_KEYWORD_BONUS = 1;
const WORD_PENALTY = 1.5;

/** One keyword of one symbol. */
export interface RankedEntry {
  entryIndex: number;
  imageIndex: number;
  symbol: SymbolDescription;
  keyword: string;
  words: string[];
  isMainKeyword: boolean;
}

/** Lists every keyword of `symbols`, with core symbols and short, frequent keywords first. */
export function rankEntries(symbols: SymbolDescription[], lexicon: Lexicon): RankedEntry[] {
  return symbols
    .flatMap((symbol, imageIndex) =>
      symbol.keywords.map((keyword, keywordIndex) => {
        const words = splitWords(keyword);
        const contentWords = removeFillerWords(words);
        const wordCounts = contentWords.map((word) => lexicon.wordCounts.get(word) ?? 1);
        const isMainKeyword = keywordIndex === 0;
        const score =
          (words.length === 0 ? 0 : Math.log10(Math.min(...wordCounts))) +
          (symbol.isCore ? CORE_SYMBOL_BONUS : 0) +
          (isMainKeyword ? MAIN_KEYWORD_BONUS : 0) -
          WORD_PENALTY * words.length;
        return { imageIndex, symbol, keyword, words, isMainKeyword, score };
      }),
    )
    .sort((first, second) => second.score - first.score)
    .map(({ score, ...entry }, entryIndex) => ({ ...entry, entryIndex }));
}

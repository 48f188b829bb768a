import { doubleMetaphone } from "double-metaphone";
import { distance as getEditDistance } from "fastest-levenshtein";
import type { SymbolIndex } from "./symbol-index";

const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];
const CORRECTABLE_WORD_PATTERN = /^[a-z]{3,20}$/;
const MAX_PHONETIC_EDIT_DISTANCE = 2;

export function getPhoneticCode(word: string): string {
  return doubleMetaphone(word)[0];
}

function isKnownWord(index: SymbolIndex, word: string): boolean {
  return index.wordRanks.has(word) || index.phrases.has(word);
}

/** Lists every string that one deletion, transposition, substitution or insertion makes of `word`. */
function listSingleEdits(word: string): string[] {
  const edits: string[] = [];
  for (let offset = 0; offset <= word.length; offset += 1) {
    const head = word.slice(0, offset);
    const tail = word.slice(offset);
    const shortenedTail = tail.slice(1);
    edits.push(head + shortenedTail, head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) {
      edits.push(head + letter + shortenedTail, head + letter + tail);
    }
  }
  return edits;
}

/** Lists the words that a misspelled `word` may stand for, most likely first. A known word has none. */
export function listCorrections(index: SymbolIndex, word: string): string[] {
  if (!CORRECTABLE_WORD_PATTERN.test(word) || isKnownWord(index, word) || index.synonyms.has(word)) {
    return [];
  }
  const singleEdits = listSingleEdits(word).filter((edit) => isKnownWord(index, edit));
  const homophones = (index.phoneticCodes.get(getPhoneticCode(word)) ?? []).filter(
    (candidate) => getEditDistance(word, candidate) <= MAX_PHONETIC_EDIT_DISTANCE,
  );

  function scoreCandidate(candidate: string): number {
    return (
      (singleEdits.includes(candidate) ? 3 : 0) +
      (index.phrases.has(candidate) ? 2 : 0) +
      (homophones.includes(candidate) ? 2 : 0) +
      (candidate[0] === word[0] || homophones.includes(candidate) ? 1 : 0)
    );
  }

  return [...new Set([...singleEdits, ...homophones])]
    .map((candidate) => ({
      candidate,
      score: scoreCandidate(candidate),
      rank: index.wordRanks.get(candidate) ?? index.wordRanks.size,
    }))
    .sort((first, second) => second.score - first.score || first.rank - second.rank)
    .map(({ candidate }) => candidate);
}

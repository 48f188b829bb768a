/** Letters, marks and digits, joined by inner apostrophes or hyphens: "don't", "T-shirt". */
export const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’-][\p{L}\p{M}\p{N}]+)*/gu;

interface CaptionParts {
  textBefore: string;
  word: string;
  textAfter: string;
}

export function listCaptionWords(caption: string): string[] {
  return caption.match(WORD_PATTERN) ?? [];
}

/** Splits `caption` at the first whole-word occurrence of `targetWord`. Returns null when there is none. */
export function splitAtTargetWord(caption: string, targetWord: string | null): CaptionParts | null {
  const match = [...caption.matchAll(WORD_PATTERN)].find(([word]) => word === targetWord);
  if (match === undefined) {
    return null;
  }
  const [word] = match;
  return { textBefore: caption.slice(0, match.index), word, textAfter: caption.slice(match.index + word.length) };
}

/** Returns `targetWord` as `caption` spells it, else the only word of a one-word caption, else null. */
export function resolveTargetWord(caption: string, targetWord: string | null): string | null {
  const words = listCaptionWords(caption);
  if (words.length === 1) {
    return words[0];
  }
  return (
    words.find((word) => word === targetWord) ??
    words.find((word) => word.toLowerCase() === targetWord?.toLowerCase()) ??
    null
  );
}

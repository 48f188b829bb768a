const FILLER_WORDS = new Set(
  [
    "a an the some any this that these those",
    "i me my you your he him his she her it its we us our they them their im ive hes shes",
    "am is are was were be been being will would",
    "to of for at in on with from by into about and or then so very really just please",
  ].flatMap((words) => words.split(" ")),
);

/** Splits `text` into lower-case words without accents or punctuation. Keywords and queries both pass through it. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'‘’`]/gu, "");
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns `words` unchanged when all of them are filler words, because "I" and "with" have symbols too. */
export function removeFillerWords(words: string[]): string[] {
  const contentWords = words.filter((word) => !FILLER_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

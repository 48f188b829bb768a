import misspellings from "./misspellings.json";

const CORRECT_SPELLINGS = new Map(Object.entries(misspellings));

/** Removes stray spaces and invisible characters such as soft hyphens, and corrects known misspellings. */
export function cleanKeyword(text: string): string {
  return text
    .normalize("NFC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[´`’]/g, "'")
    .replace(/[\s_]+/g, " ")
    .replace(/ ([?!,])/g, "$1")
    .replace(/\p{L}+/gu, (word) => CORRECT_SPELLINGS.get(word) ?? word)
    .trim();
}

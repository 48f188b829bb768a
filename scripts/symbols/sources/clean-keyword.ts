/** Removes invisible characters such as soft hyphens, and stray spaces. */
export function cleanKeyword(text: string): string {
  return text
    .normalize("NFC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[´`’]/g, "'")
    .replace(/[\s_]+/g, " ")
    .replace(/ ([?!,])/g, "$1")
    .trim();
}

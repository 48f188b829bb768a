/** Formats a count with a regular English noun: "1 picture", "3 pictures". */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Returns the lower-case extension of `path` without its dot, or "" when it has none. */
export function getFileExtension(path: string): string {
  return /\.([^./]+)$/.exec(path)?.[1].toLowerCase() ?? "";
}

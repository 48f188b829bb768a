/** Formats whole elapsed seconds as "m:ss". */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.floor(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}

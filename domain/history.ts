import * as z from "zod";

/** About 70 kB of JSON, and months of daily practice. */
export const MAX_HISTORY_ENTRY_COUNT = 500;

/** In the order of the Games hub. */
const ACTIVITY_IDS = ["order", "intruder", "listen", "name", "tell"] as const;

const outcomeCountsSchema = z.object({ aloneCount: z.int().nonnegative(), helpedCount: z.int().nonnegative() });

/** The totals of one activity on one story on one day. */
const historyEntrySchema = outcomeCountsSchema.extend({
  /** The local calendar date at the time of play, so an entry keeps its day when the time zone changes. */
  date: z.iso.date(),
  storyId: z.string().min(1),
  activityId: z.enum(ACTIVITY_IDS),
});

/** The most recently changed entry is first. */
export const historySchema = z.object({ entries: z.array(historyEntrySchema) });

export type ActivityId = (typeof ACTIVITY_IDS)[number];
/** The numbers of pictures that were done without and with help. */
export type OutcomeCounts = z.infer<typeof outcomeCountsSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Adds the counts of `newEntry` to the entry of its date, story and activity. Drops the oldest entry at the limit. */
export function addHistoryEntry(entries: readonly HistoryEntry[], newEntry: HistoryEntry): HistoryEntry[] {
  const existingEntry = entries.find(
    ({ date, storyId, activityId }) =>
      date === newEntry.date && storyId === newEntry.storyId && activityId === newEntry.activityId,
  );
  const mergedEntry = {
    ...newEntry,
    aloneCount: newEntry.aloneCount + (existingEntry?.aloneCount ?? 0),
    helpedCount: newEntry.helpedCount + (existingEntry?.helpedCount ?? 0),
  };
  return [mergedEntry, ...entries.filter((entry) => entry !== existingEntry)].slice(0, MAX_HISTORY_ENTRY_COUNT);
}

/** Formats the local calendar date of `time` as "YYYY-MM-DD". */
export function formatLocalDate(time: Date): string {
  return new Date(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate())).toISOString().slice(0, 10);
}

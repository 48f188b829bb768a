import dayjs from "dayjs";
import * as z from "zod";
import { ACTIVITY_IDS } from "./games/activity";
import type { Story } from "./story";

/** About 70 kB of JSON, and months of daily practice. */
export const MAX_HISTORY_ENTRY_COUNT = 500;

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

/** The numbers of pictures that were done without and with help. */
export type OutcomeCounts = z.infer<typeof outcomeCountsSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** The entries of one story on one day, in the order of the Games hub. */
export interface HistoryGroup {
  date: string;
  story: Story;
  entries: HistoryEntry[];
}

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

/** Whether the counts come from the user's own "I said it", which the app cannot check. */
export function isSelfReported({ activityId }: HistoryEntry): boolean {
  return activityId === "name" || activityId === "tell";
}

function compareActivities(first: HistoryEntry, second: HistoryEntry): number {
  return ACTIVITY_IDS.indexOf(first.activityId) - ACTIVITY_IDS.indexOf(second.activityId);
}

/** Returns the latest day first, and within a day the last story played. Omits entries without a story in `stories`. */
export function groupHistoryEntries(entries: readonly HistoryEntry[], stories: readonly Story[]): HistoryGroup[] {
  const storiesById = new Map(stories.map((story) => [story.id, story]));
  const groups = new Map<string, HistoryGroup>();
  for (const entry of entries) {
    const story = storiesById.get(entry.storyId);
    if (story !== undefined) {
      const key = `${entry.date}:${story.id}`;
      const groupEntries = [...(groups.get(key)?.entries ?? []), entry].sort(compareActivities);
      groups.set(key, { date: entry.date, story, entries: groupEntries });
    }
  }
  return [...groups.values()].sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
}

/** Formats the local calendar date of `time` as "YYYY-MM-DD". */
export function formatLocalDate(time: Date): string {
  return dayjs(time).format("YYYY-MM-DD");
}

/** Returns "Today", "Yesterday" or "Monday 4 January", with the year when it is not the year of `now`. */
export function formatDayHeading(date: string, now: Date): string {
  const day = dayjs(date);
  if (day.isSame(now, "day")) {
    return "Today";
  }
  if (day.add(1, "day").isSame(now, "day")) {
    return "Yesterday";
  }
  return day.format(day.isSame(now, "year") ? "dddd D MMMM" : "dddd D MMMM YYYY");
}

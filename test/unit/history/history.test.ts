import {
  addHistoryEntry,
  formatDayHeading,
  formatLocalDate,
  groupHistoryEntries,
  MAX_HISTORY_ENTRY_COUNT,
} from "@/domain/history";
import { buildHistoryEntry } from "@/test/support/practice-stories";
import { buildStory } from "@/test/support/stories";

test("adds up the answers of one day, story and activity", () => {
  const entries = addHistoryEntry([buildHistoryEntry({ aloneCount: 2 })], buildHistoryEntry({ helpedCount: 4 }));

  expect(entries).toEqual([buildHistoryEntry({ aloneCount: 3, helpedCount: 4 })]);
});

test.each([{ ageInDays: 1 }, { storyId: "cake" }, { activityId: "tell" }])("keeps an entry with %o apart", (fields) => {
  expect(addHistoryEntry([buildHistoryEntry(fields)], buildHistoryEntry())).toHaveLength(2);
});

test("drops the oldest entry at the limit", () => {
  const entries = Array.from({ length: MAX_HISTORY_ENTRY_COUNT }, (_, index) =>
    buildHistoryEntry({ ageInDays: index + 1 }),
  );

  expect(addHistoryEntry(entries, buildHistoryEntry())).toEqual([buildHistoryEntry(), ...entries.slice(0, -1)]);
});

test("groups by day, latest first, then by story, with the activities in the hub's order", () => {
  const entries = [
    { date: "2027-01-07", storyId: "walk", activityId: "name" },
    { date: "2027-01-08", storyId: "lunch", activityId: "tell" },
    { date: "2027-01-08", storyId: "walk", activityId: "listen" },
    { date: "2027-01-08", storyId: "lunch", activityId: "order" },
  ].map((entry) => buildHistoryEntry(entry));

  const groups = groupHistoryEntries(entries, [buildStory({ id: "walk" }), buildStory({ id: "lunch" })]);

  expect(groups.map((group) => group.entries)).toEqual([[entries[3], entries[1]], [entries[2]], [entries[0]]]);
});

test("shows no entry whose story is unknown", () => {
  expect(groupHistoryEntries([buildHistoryEntry()], [])).toEqual([]);
});

test("puts the first and the last minute of a local day on the same date", () => {
  const times = [new Date(2027, 0, 8, 0, 0), new Date(2027, 0, 8, 23, 59)];

  expect(times.map(formatLocalDate)).toEqual(["2027-01-08", "2027-01-08"]);
});

test.each([
  ["2027-01-08", "Today"],
  ["2027-01-07", "Yesterday"],
  ["2027-01-04", "Monday 4 January"],
  ["2026-12-31", "Thursday 31 December 2026"],
])("on 8 January 2027, heads %s with %s", (date, expectedHeading) => {
  expect(formatDayHeading(date, new Date(2027, 0, 8, 0, 5))).toBe(expectedHeading);
});

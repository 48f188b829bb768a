import dayjs from "dayjs";
import { formatLocalDate } from "@/domain/history";
import { buildRecording, buildStory } from "./stories";

/** Builds a user story of three pictures with recordings but no captions. */
export function buildUncaptionedStory() {
  const items = [buildRecording(1000), buildRecording(1000), buildRecording(1000)];
  return buildStory({ id: "uncaptioned", title: "Our walk", items });
}

/** Builds a history entry of "Name it" on the built-in story "Making jam", `ageInDays` before today. */
export function buildHistoryEntry({ ageInDays = 0, ...overrides } = {}) {
  const date = formatLocalDate(dayjs().subtract(ageInDays, "day").toDate());
  return { date, storyId: "strawberry-jam", activityId: "name", aloneCount: 1, helpedCount: 0, ...overrides };
}

import type { Story } from "@/domain/story";

export const ACTIVITY_IDS = ["order", "intruder", "listen", "name", "tell"] as const;

export type ActivityId = (typeof ACTIVITY_IDS)[number];

/** Returns why an activity cannot use `story`, as text for the user, or null when it can. */
export type EligibilityRule = (story: Story) => string | null | Promise<string | null>;

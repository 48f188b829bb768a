import { useEffect, useState } from "react";
import type { EligibilityRule } from "@/domain/games/activity";
import { drawIntruders, getIntruderIneligibilityReason } from "@/domain/games/intruder-selection";
import type { ItemContent, Story } from "@/domain/story";
import { useServices } from "@/store/services";
import { useStories } from "@/store/stories";

export function useIntruderEligibilityRule(): EligibilityRule {
  const { mediaStore } = useServices();
  const stories = useStories();

  return (story) => getIntruderIneligibilityReason(story, { stories, hasImage: mediaStore.hasMedia });
}

/** Draws up to `maxCount` intruders for `roundItems`. Returns null while their files are being checked. */
export function useIntruders(story: Story, roundItems: readonly ItemContent[], maxCount: number): ItemContent[] | null {
  const { mediaStore, storyRepository } = useServices();
  const [intruders, setIntruders] = useState<ItemContent[] | null>(null);

  useEffect(() => {
    // The library is read without a subscription, so that a change to another story does not draw again.
    const pool = { stories: storyRepository.stories.getValue(), hasImage: mediaStore.hasMedia };
    void drawIntruders(story, roundItems, maxCount, pool, Math.random).then(setIntruders);
  }, [story, roundItems, maxCount, mediaStore, storyRepository]);

  return intruders;
}

import { useEffect, useState } from "react";
import type { EligibilityRule } from "@/domain/games/activity";
import type { Story } from "@/domain/story";
import type { MediaStore } from "@/services/media-store";
import { useServices } from "@/store/services";

interface Eligibility {
  isChecking: boolean;
  /** Null while checking, and for an eligible story. */
  ineligibilityReason: string | null;
}

async function findIneligibilityReason(
  story: Story,
  eligibilityRule: EligibilityRule,
  mediaStore: MediaStore,
): Promise<string | null> {
  for (const item of story.items) {
    if (!(await mediaStore.hasMedia(item.imageUri))) {
      return "A picture is missing.";
    }
  }
  return eligibilityRule(story);
}

/** Checks one story's image files and then `eligibilityRule`, so a list pays only for its visible stories. */
export function useEligibility(story: Story, eligibilityRule: EligibilityRule): Eligibility {
  const { mediaStore } = useServices();
  // Holding the story with its result keeps the state correct in a recycled list cell.
  const [result, setResult] = useState<{ story: Story; reason: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void findIneligibilityReason(story, eligibilityRule, mediaStore).then((reason) => {
      if (isCurrent) {
        setResult({ story, reason });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [story, eligibilityRule, mediaStore]);

  return result?.story === story
    ? { isChecking: false, ineligibilityReason: result.reason }
    : { isChecking: true, ineligibilityReason: null };
}

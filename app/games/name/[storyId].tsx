import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ActivityStoryLoader } from "@/components/games/activity-story-loader";
import { NameRound } from "@/components/practice/name-round";
import { getNameIneligibilityReason } from "@/domain/practice/eligibility";

export default function NameRoute(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();

  return (
    <ActivityStoryLoader storyId={storyId} eligibilityRule={getNameIneligibilityReason}>
      {(roundProps) => <NameRound {...roundProps} />}
    </ActivityStoryLoader>
  );
}

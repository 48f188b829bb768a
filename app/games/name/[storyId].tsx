import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { ActivityStoryLoader } from "@/components/games/activity-story-loader";
import { NameRound } from "@/components/practice/name-round";
import { getNameIneligibilityReason } from "@/domain/practice/eligibility";

export default function NameRoute(): ReactNode {
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const [roundIndex, setRoundIndex] = useState(0);

  return (
    <ActivityStoryLoader storyId={storyId} eligibilityRule={getNameIneligibilityReason}>
      {(story) => <NameRound key={roundIndex} story={story} onPlayAgain={() => setRoundIndex(roundIndex + 1)} />}
    </ActivityStoryLoader>
  );
}

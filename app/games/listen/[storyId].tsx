import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { ActivityStoryLoader } from "@/components/games/activity-story-loader";
import { ListenRound } from "@/components/practice/listen-round";
import { getListenIneligibilityReason } from "@/domain/practice/eligibility";
import { DEFAULT_SETTINGS, settingsSchema } from "@/domain/settings";

const choiceCountSchema = settingsSchema.shape.listenChoiceCount.catch(DEFAULT_SETTINGS.listenChoiceCount);

export default function ListenRoute(): ReactNode {
  const { storyId, choiceCount } = useLocalSearchParams<{ storyId: string; choiceCount?: string }>();
  const [roundIndex, setRoundIndex] = useState(0);

  return (
    <ActivityStoryLoader storyId={storyId} eligibilityRule={getListenIneligibilityReason}>
      {(story) => (
        <ListenRound
          key={roundIndex}
          story={story}
          choiceCount={choiceCountSchema.parse(Number(choiceCount))}
          onPlayAgain={() => setRoundIndex(roundIndex + 1)}
        />
      )}
    </ActivityStoryLoader>
  );
}

import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ActivityStoryLoader } from "@/components/games/activity-story-loader";
import { ListenRoundLoader } from "@/components/practice/listen-round-loader";
import { getListenIneligibilityReason } from "@/domain/practice/eligibility";
import { DEFAULT_SETTINGS, settingsSchema } from "@/domain/settings";

const choiceCountSchema = settingsSchema.shape.listenChoiceCount.catch(DEFAULT_SETTINGS.listenChoiceCount);

export default function ListenRoute(): ReactNode {
  const { storyId, choiceCount } = useLocalSearchParams<{ storyId: string; choiceCount?: string }>();

  return (
    <ActivityStoryLoader storyId={storyId} eligibilityRule={getListenIneligibilityReason}>
      {(roundProps) => <ListenRoundLoader {...roundProps} choiceCount={choiceCountSchema.parse(Number(choiceCount))} />}
    </ActivityStoryLoader>
  );
}

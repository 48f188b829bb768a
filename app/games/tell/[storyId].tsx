import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ActivityStoryLoader } from "@/components/games/activity-story-loader";
import { TellRound } from "@/components/practice/tell-round";
import { TELL_ELIGIBILITY_RULES } from "@/domain/practice/eligibility";
import { DEFAULT_SETTINGS, settingsSchema } from "@/domain/settings";

const levelSchema = settingsSchema.shape.tellLevel.catch(DEFAULT_SETTINGS.tellLevel);

export default function TellRoute(): ReactNode {
  const params = useLocalSearchParams<{ storyId: string; level?: string }>();
  const level = levelSchema.parse(params.level);

  return (
    <ActivityStoryLoader storyId={params.storyId} eligibilityRule={TELL_ELIGIBILITY_RULES[level]}>
      {(roundProps) => <TellRound {...roundProps} level={level} />}
    </ActivityStoryLoader>
  );
}

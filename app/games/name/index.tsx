import { router } from "expo-router";
import type { ReactNode } from "react";
import { StoryChoiceScreen } from "@/components/games/story-choice-screen";
import { getNameIneligibilityReason } from "@/domain/practice/eligibility";

export default function NameStoryChoiceRoute(): ReactNode {
  return (
    <StoryChoiceScreen
      activityId="name"
      eligibilityRule={getNameIneligibilityReason}
      onChoose={({ id }) => router.push({ pathname: "/games/name/[storyId]", params: { storyId: id } })}
    />
  );
}

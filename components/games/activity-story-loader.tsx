import type { ReactNode } from "react";
import { StoryNotFoundScreen } from "@/components/story/story-not-found-screen";
import type { EligibilityRule } from "@/domain/games/activity";
import type { Story } from "@/domain/story";
import { useStory } from "@/store/stories";
import { EligibilityGuard } from "./eligibility-guard";

interface ActivityStoryLoaderProps {
  storyId: string;
  eligibilityRule: EligibilityRule;
  /** Its result is mounted only for a story that exists and is eligible. */
  children: (story: Story) => ReactNode;
}

/** Resolves an activity route's `storyId`, and repeats the story choice's check, whose result may be pending or stale. */
export function ActivityStoryLoader({ storyId, eligibilityRule, children }: ActivityStoryLoaderProps): ReactNode {
  const story = useStory(storyId);

  if (story === undefined) {
    return <StoryNotFoundScreen />;
  }
  return (
    <EligibilityGuard story={story} eligibilityRule={eligibilityRule}>
      {children(story)}
    </EligibilityGuard>
  );
}

import { Fragment, type ReactNode, useState } from "react";
import { StoryNotFoundScreen } from "@/components/story/story-not-found-screen";
import type { EligibilityRule } from "@/domain/games/activity";
import type { Story } from "@/domain/story";
import { useStory } from "@/store/stories";
import { EligibilityGuard } from "./eligibility-guard";

export interface RoundProps {
  story: Story;
  onPlayAgain: () => void;
}

interface ActivityStoryLoaderProps {
  storyId: string;
  eligibilityRule: EligibilityRule;
  /** Returns one round. It is mounted only for a story that exists and is eligible, and anew on Play again. */
  children: (roundProps: RoundProps) => ReactNode;
}

/** Resolves an activity route's `storyId`, and repeats the story choice's check, whose result may be pending or stale. */
export function ActivityStoryLoader({ storyId, eligibilityRule, children }: ActivityStoryLoaderProps): ReactNode {
  const story = useStory(storyId);
  const [roundIndex, setRoundIndex] = useState(0);

  if (story === undefined) {
    return <StoryNotFoundScreen />;
  }
  return (
    <EligibilityGuard story={story} eligibilityRule={eligibilityRule}>
      <Fragment key={roundIndex}>{children({ story, onPlayAgain: () => setRoundIndex(roundIndex + 1) })}</Fragment>
    </EligibilityGuard>
  );
}

import type { ReactNode } from "react";
import type { EligibilityRule } from "@/domain/games/activity";
import type { Story } from "@/domain/story";
import { useEligibility } from "@/hooks/games/use-eligibility";
import { ActivityLoadingScreen } from "./activity-loading-screen";
import { IneligibleStoryScreen } from "./ineligible-story-screen";

interface EligibilityGuardProps {
  story: Story;
  eligibilityRule: EligibilityRule;
  children: ReactNode;
}

export function EligibilityGuard({ story, eligibilityRule, children }: EligibilityGuardProps): ReactNode {
  const { isChecking, ineligibilityReason } = useEligibility(story, eligibilityRule);

  if (isChecking) {
    return <ActivityLoadingScreen />;
  }
  return ineligibilityReason === null ? children : <IneligibleStoryScreen reason={ineligibilityReason} />;
}

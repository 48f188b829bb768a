import type { ReactNode } from "react";
import { GameStoryChoice } from "@/components/games/game-story-choice";
import { useIntruderEligibilityRule } from "@/hooks/games/use-intruders";

export default function IntruderStoryChoiceRoute(): ReactNode {
  const eligibilityRule = useIntruderEligibilityRule();

  return <GameStoryChoice gameId="intruder" eligibilityRule={eligibilityRule} />;
}

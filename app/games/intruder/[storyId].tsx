import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ActivityStoryLoader } from "@/components/games/activity-story-loader";
import { GameSession } from "@/components/games/game-session";
import { IntruderGame } from "@/components/games/intruder/intruder-game";
import { gameOptionsSchema } from "@/domain/games/game-options";
import { useIntruderEligibilityRule } from "@/hooks/games/use-intruders";

export default function IntruderGameRoute(): ReactNode {
  const params = useLocalSearchParams<{ storyId: string }>();
  const eligibilityRule = useIntruderEligibilityRule();

  return (
    <ActivityStoryLoader storyId={params.storyId} eligibilityRule={eligibilityRule}>
      {(roundProps) => <GameSession {...roundProps} options={gameOptionsSchema.parse(params)} Game={IntruderGame} />}
    </ActivityStoryLoader>
  );
}

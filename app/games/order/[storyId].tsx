import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ActivityStoryLoader } from "@/components/games/activity-story-loader";
import { GameSession } from "@/components/games/game-session";
import { OrderGame } from "@/components/games/order/order-game";
import { gameOptionsSchema } from "@/domain/games/game-options";
import { getOrderIneligibilityReason } from "@/domain/games/order-round";

export default function OrderGameRoute(): ReactNode {
  const params = useLocalSearchParams<{ storyId: string }>();

  return (
    <ActivityStoryLoader storyId={params.storyId} eligibilityRule={getOrderIneligibilityReason}>
      {(roundProps) => <GameSession {...roundProps} options={gameOptionsSchema.parse(params)} Game={OrderGame} />}
    </ActivityStoryLoader>
  );
}

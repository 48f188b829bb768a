import type { ReactNode } from "react";
import { GameStoryChoice } from "@/components/games/game-story-choice";
import { getOrderIneligibilityReason } from "@/domain/games/order-round";

export default function OrderStoryChoiceRoute(): ReactNode {
  return <GameStoryChoice gameId="order" eligibilityRule={getOrderIneligibilityReason} />;
}

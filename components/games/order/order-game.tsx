import type { ReactNode } from "react";
import { ActivityScreen } from "@/components/games/activity-screen";
import type { GameProps } from "@/components/games/game-session";
import { SuccessScreen } from "@/components/games/success-screen";
import { useOrderStore } from "@/hooks/games/use-order-store";
import { useObservableSelector } from "@/store/use-observable";
import { OrderBoard } from "./order-board";
import { OrderFooter } from "./order-footer";

export function OrderGame({ story, roundItems, onPlayAgain }: GameProps): ReactNode {
  const store = useOrderStore(story.id, roundItems);
  const isSolved = useObservableSelector(store.round, (round) => round.isSolved);

  if (isSolved) {
    return (
      <SuccessScreen message="The story is in order." storyId={story.id} items={roundItems} onPlayAgain={onPlayAgain} />
    );
  }
  return (
    <ActivityScreen
      instruction="Put them in order"
      footer={<OrderFooter store={store} />}
      spokenInstruction="Put them in order. Tap a picture, then tap a number."
    >
      <OrderBoard store={store} />
    </ActivityScreen>
  );
}

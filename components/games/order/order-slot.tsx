import type { ReactNode } from "react";
import { RIGHT_BADGE } from "@/components/games/result-badges";
import { SpringInView } from "@/components/games/spring-in-view";
import { TileContent } from "@/components/games/tile-content";
import { BasePressable } from "@/components/ui/base-pressable";
import type { TileLayout } from "@/domain/games/grid-layout";
import { getSlotLabel } from "@/domain/games/order-text";
import type { OrderStore } from "@/hooks/games/use-order-store";
import { useObservableSelector } from "@/store/use-observable";
import { EmptySlot } from "./empty-slot";

interface OrderSlotProps {
  store: OrderStore;
  slotIndex: number;
  layout: TileLayout;
}

/** The slot is the same pressable whether empty or filled, so a screen reader keeps its focus after a move. */
export function OrderSlot({ store, slotIndex, layout }: OrderSlotProps): ReactNode {
  const { placedItem, result } = useObservableSelector(store.round, (round) => round.slots[slotIndex]);
  const label = useObservableSelector(store.round, (round) => getSlotLabel(round, slotIndex));
  const isCorrect = result === "correct";

  return (
    <BasePressable
      testID="order-slot"
      label={label}
      disabled={isCorrect}
      filtersRepeatedTaps
      onPress={() => store.dispatch({ type: placedItem === null ? "place" : "return", slotIndex })}
    >
      {placedItem === null ? (
        <EmptySlot number={slotIndex + 1} layout={layout} isWrong={result === "wrong"} />
      ) : (
        <SpringInView key={placedItem.id} motion="place">
          <TileContent
            item={placedItem}
            layout={layout}
            number={slotIndex + 1}
            badge={isCorrect ? RIGHT_BADGE : undefined}
          />
        </SpringInView>
      )}
    </BasePressable>
  );
}

import type { ReactNode } from "react";
import { TileScrollView } from "@/components/games/tile-scroll-view";
import type { GridLayout } from "@/domain/games/grid-layout";
import type { OrderStore } from "@/hooks/games/use-order-store";
import { useObservableSelector } from "@/store/use-observable";
import { OrderSlot } from "./order-slot";

export function OrderSlots({ store, layout }: { store: OrderStore; layout: GridLayout }): ReactNode {
  const slotCount = useObservableSelector(store.round, (round) => round.slots.length);
  const highlightedIndex = useObservableSelector(store.round, (round) => round.highlightedIndex);

  return (
    <TileScrollView layout={layout} highlightedIndex={highlightedIndex}>
      {Array.from({ length: slotCount }, (_slot, slotIndex) => (
        <OrderSlot key={slotIndex} store={store} slotIndex={slotIndex} layout={layout} />
      ))}
    </TileScrollView>
  );
}

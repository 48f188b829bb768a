import type { ReactNode } from "react";
import { View } from "react-native";
import { OUTLINE_PADDING, SCREEN_MARGIN } from "@/components/games/tile-scroll-view";
import { useTileMetrics } from "@/components/games/use-tile-metrics";
import { computeOrderLayout, computeSlotLayout } from "@/domain/games/order-layout";
import { areAllSlotsFilled } from "@/domain/games/order-round";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import type { OrderStore } from "@/hooks/games/use-order-store";
import { useShowsGameCaptions } from "@/hooks/games/use-shows-game-captions";
import { useObservableSelector } from "@/store/use-observable";
import { mergeClassNames } from "@/utils/merge-class-names";
import { OrderSlots } from "./order-slots";
import { OrderTray, useTrayChromeHeight } from "./order-tray";

export function OrderBoard({ store }: { store: OrderStore }): ReactNode {
  const items = useObservableSelector(store.round, (round) => round.shuffledItems);
  const trayTileCount = useObservableSelector(store.round, (round) => round.trayItems.length);
  const isTrayEmpty = useObservableSelector(store.round, areAllSlotsFilled);
  const { width, height, isMeasured, onLayout } = useMeasuredSize();
  const tileMetrics = useTileMetrics(useShowsGameCaptions(items));
  const trayChromeHeight = useTrayChromeHeight();
  const constraints = {
    tileCount: items.length,
    width: width - 2 * SCREEN_MARGIN,
    height: height - 2 * OUTLINE_PADDING - trayChromeHeight,
    ...tileMetrics,
  };
  const layout = computeOrderLayout(constraints, trayTileCount);
  // The slots take the space of an empty tray, so the user reviews the order on larger pictures.
  const slotLayout = isTrayEmpty ? computeSlotLayout(constraints) : layout.slotLayout;

  return (
    <View className={mergeClassNames("flex-1", !isMeasured && "opacity-0")} onLayout={onLayout}>
      <OrderSlots store={store} layout={slotLayout} />
      <OrderTray store={store} layout={layout} isEmpty={isTrayEmpty} />
    </View>
  );
}

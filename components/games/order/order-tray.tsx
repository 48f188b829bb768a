import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { TileRows } from "@/components/games/tile-rows";
import { OUTLINE_PADDING } from "@/components/games/tile-scroll-view";
import { useScaledTextMetrics } from "@/components/games/use-tile-metrics";
import { Card } from "@/components/ui/card";
import { GRID_GAP } from "@/domain/games/grid-layout";
import { type OrderLayout, TRAY_PADDING } from "@/domain/games/order-layout";
import { getPictureName } from "@/domain/games/picture-name";
import type { OrderStore } from "@/hooks/games/use-order-store";
import { useObservableSelector } from "@/store/use-observable";
import { CheckArrow } from "./check-arrow";
import { OrderPrompt } from "./order-prompt";
import { TrayTile } from "./tray-tile";

const CARD_STYLE = { marginTop: 4, paddingTop: 6 };
const TILE_AREA_STYLE = { paddingTop: OUTLINE_PADDING, paddingBottom: TRAY_PADDING };

/** Returns the tray's height without its grid. */
export function useTrayChromeHeight(): number {
  const { lineHeight } = useScaledTextMetrics("body");
  return CARD_STYLE.marginTop + CARD_STYLE.paddingTop + lineHeight + OUTLINE_PADDING + TRAY_PADDING;
}

interface OrderTrayProps {
  store: OrderStore;
  layout: OrderLayout;
  /** An empty tray shows only its prompt. */
  isEmpty: boolean;
}

export function OrderTray({ store, layout, isEmpty }: OrderTrayProps): ReactNode {
  const { trayLayout, isTrayScrollable } = layout;
  const shuffledItems = useObservableSelector(store.round, (round) => round.shuffledItems);
  const trayItems = useObservableSelector(store.round, (round) => round.trayItems);
  const tiles = trayItems.map((item) => (
    <TrayTile
      key={item.id}
      store={store}
      item={item}
      pictureName={getPictureName(item, shuffledItems.indexOf(item))}
      layout={trayLayout}
      hasPlaceholder={!isTrayScrollable}
    />
  ));

  return (
    <Card className="mx-4" style={CARD_STYLE}>
      <View className="flex-row items-center gap-2 px-3" style={isEmpty && { paddingBottom: CARD_STYLE.paddingTop }}>
        {isEmpty && <CheckArrow />}
        <View className="flex-1">
          <OrderPrompt store={store} />
        </View>
      </View>
      {!isEmpty && (
        <View
          role="radiogroup"
          aria-label="Pictures to put in order"
          style={{ height: OUTLINE_PADDING + trayLayout.gridHeight + TRAY_PADDING }}
        >
          {isTrayScrollable ? (
            <ScrollView
              horizontal
              persistentScrollbar
              contentContainerStyle={[TILE_AREA_STYLE, { paddingHorizontal: TRAY_PADDING, gap: GRID_GAP }]}
            >
              {tiles}
            </ScrollView>
          ) : (
            <View style={TILE_AREA_STYLE}>
              <TileRows layout={trayLayout}>{tiles}</TileRows>
            </View>
          )}
        </View>
      )}
    </Card>
  );
}

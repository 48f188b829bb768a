import type { ReactNode } from "react";
import { View } from "react-native";
import { PictureTile } from "@/components/games/picture-tile";
import { WRONG_BADGE } from "@/components/games/result-badges";
import { SpringInView } from "@/components/games/spring-in-view";
import type { TileLayout } from "@/domain/games/grid-layout";
import { getItemStatus } from "@/domain/games/order-round";
import type { ItemContent } from "@/domain/story";
import type { OrderStore } from "@/hooks/games/use-order-store";
import { useObservableSelector } from "@/store/use-observable";

interface TrayTileProps {
  store: OrderStore;
  item: ItemContent;
  pictureName: string;
  layout: TileLayout;
  /** Whether a placed picture leaves a blank, which keeps the other pictures where the user last saw them. */
  hasPlaceholder: boolean;
}

export function TrayTile({ store, item, pictureName, layout, hasPlaceholder }: TrayTileProps): ReactNode {
  const status = useObservableSelector(store.round, (round) => getItemStatus(round, item));
  const isRejected = status === "rejected";
  const isSelected = status === "selected";

  if (status === "placed") {
    const size = { width: layout.tileWidth, height: layout.imageHeight + layout.captionHeight };
    return hasPlaceholder && <View className="rounded-tile border-continuous bg-background" style={size} />;
  }
  return (
    <SpringInView motion={isRejected ? "bounce" : null}>
      <PictureTile
        role="radio"
        aria-checked={isSelected}
        label={isRejected ? `${WRONG_BADGE.label}: ${pictureName}` : pictureName}
        item={item}
        layout={layout}
        badge={isRejected ? WRONG_BADGE : undefined}
        outlineTone={isSelected ? "primary" : undefined}
        onPress={() => store.dispatch({ type: "select", item })}
      />
    </SpringInView>
  );
}

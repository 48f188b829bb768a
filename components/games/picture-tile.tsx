import type { ReactNode } from "react";
import { BasePressable, type BasePressableProps } from "@/components/ui/base-pressable";
import { TileContent, type TileContentProps } from "./tile-content";

type PictureTileProps = TileContentProps & Omit<BasePressableProps, "children">;

/** A picture that the user taps in a game or an exercise. */
export function PictureTile({
  item,
  layout,
  number,
  badge,
  outlineTone,
  ...pressableProps
}: PictureTileProps): ReactNode {
  return (
    <BasePressable testID="picture-tile" filtersRepeatedTaps {...pressableProps}>
      <TileContent item={item} layout={layout} number={number} badge={badge} outlineTone={outlineTone} />
    </BasePressable>
  );
}

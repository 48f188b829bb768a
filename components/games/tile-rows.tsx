import type { ReactNode } from "react";
import { View } from "react-native";
import { GRID_GAP, type GridLayout } from "@/domain/games/grid-layout";

/** Without it, rounding to physical pixels could wrap the last tile of a row. */
const ROUNDING_TOLERANCE = 1;

/** Wraps tiles into the centred columns of `layout`. */
export function TileRows({ layout, children }: { layout: GridLayout; children: ReactNode }): ReactNode {
  return (
    <View
      className="flex-row flex-wrap self-center"
      style={{ width: layout.gridWidth + ROUNDING_TOLERANCE, gap: GRID_GAP }}
    >
      {children}
    </View>
  );
}

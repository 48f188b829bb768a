import {
  computeGridLayout,
  createRowLayout,
  findFittingLayout,
  getUsefulArea,
  GRID_GAP,
  type GridConstraints,
  type GridLayout,
} from "./grid-layout";

/** The tray is a card, so its grid is narrower than the slots' by this much on each side. */
export const TRAY_PADDING = 10;

/** The shares of the height that are tried for the slots: 0.2 to 0.6. */
const SLOT_HEIGHT_FRACTIONS = Array.from({ length: 21 }, (_fraction, index) => 0.2 + index * 0.02);
/** A tile that is cut off at the edge shows that the tray scrolls. */
const PARTIAL_TILE_FRACTION = 0.7;

export interface OrderLayout {
  slotLayout: GridLayout;
  trayLayout: GridLayout;
  isTrayScrollable: boolean;
}

function getLayoutScore({ slotLayout, trayLayout }: OrderLayout): number {
  return getUsefulArea(slotLayout) * getUsefulArea(trayLayout);
}

function listFittingLayouts(constraints: GridConstraints, trayConstraints: GridConstraints): OrderLayout[] {
  return SLOT_HEIGHT_FRACTIONS.flatMap((fraction) => {
    const slotLayout = findFittingLayout({ ...constraints, height: constraints.height * fraction });
    if (slotLayout === null) {
      return [];
    }
    const trayHeight = constraints.height - slotLayout.gridHeight;
    const trayLayout = findFittingLayout({ ...trayConstraints, height: trayHeight });
    return trayLayout === null ? [] : { slotLayout, trayLayout, isTrayScrollable: false };
  });
}

function createScrollableTrayLayout(constraints: GridConstraints, trayConstraints: GridConstraints): OrderLayout {
  const { minTileWidth, width: trayWidth, height } = trayConstraints;
  const wholeTileCount = Math.max(
    1,
    Math.floor((trayWidth - PARTIAL_TILE_FRACTION * minTileWidth) / (minTileWidth + GRID_GAP)),
  );
  const tileWidth = Math.floor((trayWidth - wholeTileCount * GRID_GAP) / (wholeTileCount + PARTIAL_TILE_FRACTION));
  const trayLayout = createRowLayout(trayConstraints, tileWidth);
  const slotLayout = computeGridLayout({ ...constraints, height: height - trayLayout.gridHeight });
  return { slotLayout, trayLayout, isTrayScrollable: true };
}

/**
 * Divides `constraints.height` between the slots and the tray so that the pictures in both are as large as possible.
 * When both cannot be shown whole, the tray becomes one scrolling row, so that it stays in view below the slots.
 */
export function computeOrderLayout(constraints: GridConstraints, trayTileCount: number): OrderLayout {
  const trayConstraints = { ...constraints, tileCount: trayTileCount, width: constraints.width - 2 * TRAY_PADDING };
  const [bestLayout] = listFittingLayouts(constraints, trayConstraints).sort(
    (first, second) => getLayoutScore(second) - getLayoutScore(first),
  );
  return bestLayout ?? createScrollableTrayLayout(constraints, trayConstraints);
}

import {
  computeGridLayout,
  createGridLayout,
  findFittingLayout,
  getUsefulArea,
  GRID_GAP,
  type GridConstraints,
  type GridLayout,
  MIN_TILE_WIDTH,
  PHOTO_ASPECT_RATIO,
} from "./grid-layout";

/** The tray is a card, so its grid is narrower than the slots' by this much on each side. */
export const TRAY_PADDING = 10;

/** The shares of the height that are tried for the slots: 0.2 to 0.8. */
const SLOT_HEIGHT_FRACTIONS = Array.from({ length: 31 }, (_fraction, index) => 0.2 + index * 0.02);
/** A tile that is cut off at the edge shows that the tray scrolls. */
const PARTIAL_TILE_FRACTION = 0.2;
/** Each picture is seen in the tray and in a slot, so neither scores for being more than this much larger. */
const MAX_AREA_RATIO = 1.6;
const PREFERRED_TRAY_ROW_HEIGHT_FRACTION = 0.22;
const MAX_TRAY_ROW_HEIGHT_FRACTION = 0.45;
/** The minimum size of a touch target. */
const MIN_IMAGE_HEIGHT = 48;

export interface OrderLayout {
  slotLayout: GridLayout;
  trayLayout: GridLayout;
  isTrayScrollable: boolean;
}

/** Sums the logarithm of each picture's area, which favours even sizes over a few large pictures. */
function getLayoutScore({ slotLayout, trayLayout }: OrderLayout, slotCount: number, trayTileCount: number): number {
  const slotArea = getUsefulArea(slotLayout);
  const trayTileArea = getUsefulArea(trayLayout);
  const maxArea = MAX_AREA_RATIO * Math.min(slotArea, trayTileArea);
  return slotCount * Math.log(Math.min(slotArea, maxArea)) + trayTileCount * Math.log(Math.min(trayTileArea, maxArea));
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

function createTrayRowLayout(constraints: GridConstraints): GridLayout {
  const { tileCount, width, height, minTileWidth, captionHeight } = constraints;
  const visibleWidth = width + TRAY_PADDING;
  const preferredImageHeight = height * PREFERRED_TRAY_ROW_HEIGHT_FRACTION - captionHeight;
  const preferredWidth = Math.max(minTileWidth, Math.min(preferredImageHeight * PHOTO_ASPECT_RATIO, width / 3));
  const wholeTileCount = Math.max(
    1,
    Math.floor((visibleWidth - PARTIAL_TILE_FRACTION * preferredWidth) / (preferredWidth + GRID_GAP)),
  );
  const tileWidth = Math.floor((visibleWidth - wholeTileCount * GRID_GAP) / (wholeTileCount + PARTIAL_TILE_FRACTION));
  const maxImageHeight = Math.max(MIN_IMAGE_HEIGHT, height * MAX_TRAY_ROW_HEIGHT_FRACTION - captionHeight);
  const imageHeight = Math.floor(Math.min(tileWidth / PHOTO_ASPECT_RATIO, maxImageHeight));
  return createGridLayout(constraints, tileCount, tileWidth, imageHeight);
}

/** Where fewer than two rows of slots would be in view, the slots give up their captions. The tray keeps them. */
export function computeSlotLayout(constraints: GridConstraints): GridLayout {
  const layout = computeGridLayout(constraints);
  const requiredHeight = Math.min(layout.gridHeight, 2 * (layout.imageHeight + layout.captionHeight));
  return requiredHeight <= constraints.height
    ? layout
    : computeGridLayout({ ...constraints, minTileWidth: MIN_TILE_WIDTH, captionHeight: 0 });
}

function createScrollableTrayLayout(constraints: GridConstraints, trayConstraints: GridConstraints): OrderLayout {
  const trayLayout = createTrayRowLayout(trayConstraints);
  const slotLayout = computeSlotLayout({ ...constraints, height: constraints.height - trayLayout.gridHeight });
  return { slotLayout, trayLayout, isTrayScrollable: true };
}

/**
 * Divides `constraints.height` between the slots and the tray so that the pictures in both are as large as possible.
 * When both cannot be shown whole, the tray becomes one scrolling row, so that it stays in view below the slots.
 */
export function computeOrderLayout(constraints: GridConstraints, trayTileCount: number): OrderLayout {
  const trayConstraints = { ...constraints, tileCount: trayTileCount, width: constraints.width - 2 * TRAY_PADDING };
  const getScore = (layout: OrderLayout): number => getLayoutScore(layout, constraints.tileCount, trayTileCount);
  const [bestLayout] = listFittingLayouts(constraints, trayConstraints).sort(
    (first, second) => getScore(second) - getScore(first),
  );
  return bestLayout ?? createScrollableTrayLayout(constraints, trayConstraints);
}

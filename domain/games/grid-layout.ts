export const GRID_GAP = 10;
/** In a narrower tile, a photograph is hard to recognise. */
export const MIN_TILE_WIDTH = 80;

/** A photograph is cropped to fill its tile, so a tile's shape stays near the usual 4:3. */
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 1.7;
export const PHOTO_ASPECT_RATIO = 4 / 3;

/** All lengths are in dp. */
export interface GridConstraints {
  tileCount: number;
  width: number;
  height: number;
  minTileWidth: number;
  /** The height below each image. */
  captionHeight: number;
}

export interface TileLayout {
  tileWidth: number;
  imageHeight: number;
  /** 0 hides the caption. */
  captionHeight: number;
}

export interface GridLayout extends TileLayout {
  columnCount: number;
  gridWidth: number;
  /** Exceeds the available height when the grid has to scroll. */
  gridHeight: number;
}

function getCellLength(totalLength: number, cellCount: number): number {
  return Math.floor((totalLength - GRID_GAP * (cellCount - 1)) / cellCount);
}

function getTotalLength(cellLength: number, cellCount: number): number {
  return cellLength * cellCount + GRID_GAP * (cellCount - 1);
}

export function createGridLayout(
  { tileCount, captionHeight }: GridConstraints,
  columnCount: number,
  tileWidth: number,
  imageHeight: number,
): GridLayout {
  return {
    tileWidth,
    imageHeight,
    captionHeight,
    columnCount,
    gridWidth: getTotalLength(tileWidth, columnCount),
    gridHeight: getTotalLength(imageHeight + captionHeight, Math.ceil(tileCount / columnCount)),
  };
}

/** Leaves out the width beyond a photograph's shape, which only crops it further. */
export function getUsefulArea({ tileWidth, imageHeight }: GridLayout): number {
  return Math.min(tileWidth, imageHeight * PHOTO_ASPECT_RATIO) * imageHeight;
}

/** Returns the layout with the largest images that shows every tile, or null when they would be too small. */
export function findFittingLayout(constraints: GridConstraints): GridLayout | null {
  const { tileCount, width, height, minTileWidth, captionHeight } = constraints;
  let bestLayout: GridLayout | null = null;
  for (let columnCount = 1; columnCount <= tileCount; columnCount += 1) {
    const maxWidth = getCellLength(width, columnCount);
    const maxHeight = getCellLength(height, Math.ceil(tileCount / columnCount)) - captionHeight;
    const tileWidth = Math.min(maxWidth, Math.floor(maxHeight * MAX_ASPECT_RATIO));
    const imageHeight = Math.min(maxHeight, Math.floor(maxWidth / MIN_ASPECT_RATIO));
    const layout = createGridLayout(constraints, columnCount, tileWidth, imageHeight);
    const isLargeEnough = tileWidth >= minTileWidth && imageHeight >= minTileWidth / PHOTO_ASPECT_RATIO;
    if (isLargeEnough && (bestLayout === null || getUsefulArea(layout) > getUsefulArea(bestLayout))) {
      bestLayout = layout;
    }
  }
  return bestLayout;
}

/** Fills the width with as many columns as `minTileWidth` allows, whatever height that takes. */
function createScrollingLayout(constraints: GridConstraints): GridLayout {
  const { tileCount, width, minTileWidth } = constraints;
  const maxColumnCount = Math.max(1, Math.floor((width + GRID_GAP) / (minTileWidth + GRID_GAP)));
  const tileWidth = getCellLength(width, maxColumnCount);
  const imageHeight = Math.round(tileWidth / PHOTO_ASPECT_RATIO);
  return createGridLayout(constraints, Math.min(maxColumnCount, tileCount), tileWidth, imageHeight);
}

export function computeGridLayout(constraints: GridConstraints): GridLayout {
  return findFittingLayout(constraints) ?? createScrollingLayout(constraints);
}

/** Returns the distance from the top of the grid to the row of the tile at `tileIndex`. */
export function getRowOffset({ columnCount, imageHeight, captionHeight }: GridLayout, tileIndex: number): number {
  return Math.floor(tileIndex / columnCount) * (imageHeight + captionHeight + GRID_GAP);
}

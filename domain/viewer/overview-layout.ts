import { fitSize, type ImageSize } from "@/domain/image";
import type { ItemContent } from "@/domain/story";

const PICTURE_WIDTH_RATIO = 0.52;
/** Keeps about three rows on screen in landscape. */
const PICTURE_HEIGHT_RATIO = 0.34;
const MIN_PICTURE_WIDTH = 112;
const MAX_PICTURE_WIDTH = 240;
/** Holds the number badge above the sound badge on a panorama. */
const MIN_PICTURE_SIDE = 72;
const MAX_SHORT_CAPTION_LENGTH = 60;
/** In multiples of the font size: one long word a line for a short caption, several words for a long one. */
const MIN_CAPTION_WIDTHS = { short: 6.5, long: 14 };

interface OverviewRowLayout {
  /** True when the caption is below the picture because it has too little room beside it. */
  isStacked: boolean;
  pictureColumnWidth: number;
  /** The uncropped picture. */
  pictureSize: ImageSize;
}

/** Lays out a row of "Show all". `bounds` holds the row's content width and the list's visible height. */
export function getOverviewRowLayout(item: ItemContent, bounds: ImageSize, fontSize: number): OverviewRowLayout {
  const minCaptionWidth =
    fontSize * MIN_CAPTION_WIDTHS[item.caption.length > MAX_SHORT_CAPTION_LENGTH ? "long" : "short"];
  const preferredWidth = Math.min(
    bounds.width * PICTURE_WIDTH_RATIO,
    bounds.height * PICTURE_HEIGHT_RATIO,
    MAX_PICTURE_WIDTH,
  );
  const remainingWidth = bounds.width - minCaptionWidth;
  const isStacked = remainingWidth < MIN_PICTURE_WIDTH;
  const pictureColumnWidth = isStacked
    ? Math.min(bounds.width, MAX_PICTURE_WIDTH)
    : Math.min(preferredWidth, remainingWidth);
  const { width, height } = fitSize(
    { width: item.imageWidth, height: item.imageHeight },
    { width: pictureColumnWidth, height: preferredWidth },
  );
  const pictureSize = { width: Math.max(width, MIN_PICTURE_SIDE), height: Math.max(height, MIN_PICTURE_SIDE) };
  return { isStacked, pictureColumnWidth, pictureSize };
}

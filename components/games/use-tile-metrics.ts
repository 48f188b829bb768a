import { useWindowDimensions } from "react-native";
import { MAX_FONT_SIZE_MULTIPLIER, useTextStyle } from "@/components/ui/app-text";
import type { GridConstraints } from "@/domain/games/grid-layout";

export const CAPTION_LINE_COUNT = 2;
export const CAPTION_PADDING = 5;

/** In multiples of the font size: the width of a one-word badge, and of a caption line with a long word. */
const MIN_BADGE_WIDTH_EM = 4.8;
const MIN_CAPTION_WIDTH_EM = 7.2;

/** Returns the space that a tile's text needs at the current text size. */
export function useTileMetrics(showsCaptions: boolean): Pick<GridConstraints, "minTileWidth" | "captionHeight"> {
  const { fontSize, lineHeight } = useTextStyle("detail");
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SIZE_MULTIPLIER);
  const minWidthEm = showsCaptions ? MIN_CAPTION_WIDTH_EM : MIN_BADGE_WIDTH_EM;

  return {
    // A small system font must not shrink the touch target.
    minTileWidth: Math.ceil(minWidthEm * fontSize * Math.max(fontScale, 1)),
    captionHeight: showsCaptions ? CAPTION_PADDING + CAPTION_LINE_COUNT * Math.ceil(lineHeight * fontScale) : 0,
  };
}

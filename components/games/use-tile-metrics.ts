import { type TextVariant, useFontScale, useTextStyle } from "@/components/ui/app-text";
import { type GridConstraints, MIN_TILE_WIDTH } from "@/domain/games/grid-layout";

export const CAPTION_LINE_COUNT = 2;
export const CAPTION_PADDING = 5;

/** In multiples of the font size: the width of a one-word badge, and of a caption line with a long word. */
const MIN_BADGE_WIDTH_EM = 4.8;
const MIN_CAPTION_WIDTH_EM = 6.5;

/** Returns the size of text on screen, which includes the system font scale. */
export function useScaledTextMetrics(variant: TextVariant): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = useTextStyle(variant);
  const fontScale = useFontScale();
  return { fontSize: fontSize * fontScale, lineHeight: Math.ceil(lineHeight * fontScale) };
}

/** Returns the space that a tile needs at the current text size. */
export function useTileMetrics(showsCaptions: boolean): Pick<GridConstraints, "minTileWidth" | "captionHeight"> {
  const { fontSize, lineHeight } = useScaledTextMetrics("detail");
  const minWidthEm = showsCaptions ? MIN_CAPTION_WIDTH_EM : MIN_BADGE_WIDTH_EM;

  return {
    minTileWidth: Math.max(MIN_TILE_WIDTH, Math.ceil(minWidthEm * fontSize)),
    captionHeight: showsCaptions ? CAPTION_PADDING + CAPTION_LINE_COUNT * lineHeight : 0,
  };
}

import { useCaptionStyle } from "@/components/story/caption-text";
import { useFontScale } from "@/components/ui/app-text";
import { useWindowClass } from "@/hooks/use-window-class";

const MAX_FULL_SIZE_CAPTION_LENGTH = 60;
/** The mean width of a character in multiples of the font size, including the space lost to margins and line breaks. */
const CHARACTER_WIDTH_EM = 0.62;

export type CueSize = "full" | "compact";

/** Returns the caption size that leaves room for the pictures beside `caption`. */
export function useCueSize(caption: string): CueSize {
  const { isNarrow, isTablet } = useWindowClass();
  const isLongCaption = caption.length > MAX_FULL_SIZE_CAPTION_LENGTH;
  return isNarrow || (isLongCaption && !isTablet) ? "compact" : "full";
}

/** Estimates the height of `caption` in a view of `width`. A hidden caption is not rendered, so it cannot be measured. */
export function useCueHeight(caption: string, width: number): number {
  const { fontSize, lineHeight } = useCaptionStyle(useCueSize(caption));
  const fontScale = useFontScale();
  const lineCount = Math.ceil((caption.length * fontSize * fontScale * CHARACTER_WIDTH_EM) / width);
  return lineCount * lineHeight * fontScale;
}

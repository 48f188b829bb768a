import { useWindowClass } from "@/hooks/use-window-class";

const MAX_FULL_SIZE_CAPTION_LENGTH = 60;

export type CueSize = "full" | "compact";

/** Returns the caption size that leaves room for the picture beside `caption`. */
export function useCueSize(caption: string): CueSize {
  const { isNarrow, isTablet } = useWindowClass();
  const isLongCaption = caption.length > MAX_FULL_SIZE_CAPTION_LENGTH;
  return isNarrow || (isLongCaption && !isTablet) ? "compact" : "full";
}

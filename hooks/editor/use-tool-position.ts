import { useWindowDimensions } from "react-native";
import { useTextScale } from "@/hooks/use-text-scale";
import { useWindowClass } from "@/hooks/use-window-class";

/** At text scale 1, a narrower header cannot hold Back, Rotate and Replace in one row. */
const MIN_WIDTH_FOR_HEADER_TOOLS = 384;

/** Returns where the picture editor shows Rotate and Replace. On a small phone, their own row would hide Record. */
export function useToolPosition(): "header" | "besidePreview" | "ownRow" {
  const { width, fontScale } = useWindowDimensions();
  const { hasSideColumn } = useWindowClass();
  const textScale = useTextScale() * fontScale;

  if (hasSideColumn) {
    return "ownRow";
  }
  return width >= MIN_WIDTH_FOR_HEADER_TOOLS * textScale ? "header" : "besidePreview";
}

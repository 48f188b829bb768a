import type { Settings } from "@/domain/settings";
import { useSetting } from "@/store/settings";
import { useWindowClass } from "./use-window-class";

const TEXT_SCALES: Record<Settings["fontSize"], number> = { S: 0.94, M: 1, L: 1.12, XL: 1.24 };
/** Smaller steps keep three labelled buttons in one row of a narrow phone. */
const NARROW_TEXT_SCALES: Record<Settings["fontSize"], number> = { S: 0.9, M: 0.95, L: 1.02, XL: 1.08 };

/** Returns the factor by which the text size setting scales interface text and icons. */
export function useTextScale(): number {
  const fontSize = useSetting("fontSize");
  const { isNarrow } = useWindowClass();
  return isNarrow ? NARROW_TEXT_SCALES[fontSize] : TEXT_SCALES[fontSize];
}

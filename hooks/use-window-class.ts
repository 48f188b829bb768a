import { useWindowDimensions } from "react-native";

interface WindowClass {
  /** Narrower than 360 dp, as a 320×568 phone is. */
  isNarrow: boolean;
  /** A phone in landscape. Screen then puts its header and footer in a column beside the content. */
  hasSideColumn: boolean;
  /** Either of the above. Gaps and controls are smaller. */
  isCompact: boolean;
  isTablet: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  const isNarrow = width < 360;
  const hasSideColumn = width >= 560 && height < 500;
  return { isNarrow, hasSideColumn, isCompact: isNarrow || hasSideColumn, isTablet: Math.min(width, height) >= 600 };
}

import { useWindowDimensions } from "react-native";

interface WindowClass {
  /** Narrower than 360 dp, as a 320×568 phone is. */
  isNarrow: boolean;
  /** A phone in landscape. Screen then puts its header and footer in a column beside the content. */
  hasSideColumn: boolean;
  isTablet: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  return {
    isNarrow: width < 360,
    hasSideColumn: width >= 560 && height < 500,
    isTablet: Math.min(width, height) >= 600,
  };
}

import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

interface MeasuredSize {
  width: number;
  height: number;
  /** False until the first layout event; width and height are then the window's. */
  isMeasured: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

/** Tracks the size of the view that receives `onLayout`. */
export function useMeasuredSize(): MeasuredSize {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const { width, height } = size ?? windowSize;

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another screen covers can be laid out with no size.
    if (layout.width > 0) {
      setSize(layout);
    }
  }

  return { width, height, isMeasured: size !== null, onLayout };
}

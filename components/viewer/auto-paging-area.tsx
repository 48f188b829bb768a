import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useAutoPaging } from "@/hooks/viewer/use-auto-paging";

interface AutoPagingAreaProps {
  index: number;
  isEnabled: boolean;
  /** A swipe or a scroll cancels the touch events while the finger is still down, so it is reported separately. */
  isDragging: boolean;
  onAdvance: () => void;
  children: ReactNode;
}

/** Runs auto-paging, and suspends it while a finger or a mouse button is down on any of `children`. */
export function AutoPagingArea({ index, isEnabled, isDragging, onAdvance, children }: AutoPagingAreaProps): ReactNode {
  const [isTouching, setIsTouching] = useState(false);

  useAutoPaging({ index, isEnabled, isTouching: isTouching || isDragging, onAdvance });

  return (
    <View
      className="flex-1"
      onTouchStart={() => setIsTouching(true)}
      onTouchEnd={({ nativeEvent }) => setIsTouching(nativeEvent.touches.length > 0)}
      onTouchCancel={() => setIsTouching(false)}
      onPointerDown={() => setIsTouching(true)}
      onPointerUp={() => setIsTouching(false)}
      onPointerLeave={() => setIsTouching(false)}
    >
      {children}
    </View>
  );
}

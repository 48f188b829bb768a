import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

interface PageSlotProps {
  index: number;
  isCurrent: boolean;
  /** The fractional index of the page on screen. */
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
}

/** Positions one page of the pager, and hides it from screen readers unless it is the current one. */
export function PageSlot({ index, isCurrent, position, width, children }: PageSlotProps): ReactNode {
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * width }] }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
      <View aria-hidden={!isCurrent} collapsable={false} className="flex-1">
        {children}
      </View>
    </Animated.View>
  );
}

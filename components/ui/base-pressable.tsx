import { NavigationContext } from "expo-router/react-navigation";
import { type ReactNode, use, useRef } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useServices } from "@/store/services";

const PRESSED_STYLE = { opacity: 0.75 };
const PRESSED_SCALE_STYLE = { transform: [{ scale: 0.98 }] };

export interface BasePressableProps extends Omit<PressableProps, "onPress" | "style" | "children"> {
  /** The accessible name. */
  label: string;
  /** While a returned promise is pending, further presses are ignored, so a double tap never writes twice. */
  onPress: () => unknown;
  /** Set it for paging, playback and game moves: a press then starts the "Ignore repeated taps" interval. */
  filtersRepeatedTaps?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Every control is built on it. */
export function BasePressable({
  label,
  onPress,
  filtersRepeatedTaps = false,
  style,
  ...pressableProps
}: BasePressableProps): ReactNode {
  const { tapFilter } = useServices();
  const navigation = use(NavigationContext);
  const isMotionReduced = useReducedMotion();
  const isPendingRef = useRef(false);

  function handlePress(): void {
    // A screen loses focus at the first tap that navigates, so a double tap never navigates twice.
    if (isPendingRef.current || navigation?.isFocused() === false || tapFilter.isIgnoringTaps()) {
      return;
    }
    if (filtersRepeatedTaps) {
      tapFilter.startIgnoringTaps();
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      void result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, pressed && !isMotionReduced && PRESSED_SCALE_STYLE]}
      {...pressableProps}
    />
  );
}

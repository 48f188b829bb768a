import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useWindowClass } from "@/hooks/use-window-class";

/** Stacks rows of controls with the gap of a ButtonRow. */
export function ControlColumn(viewProps: Omit<ViewProps, "className">): ReactNode {
  const { isCompact } = useWindowClass();

  return <View className={isCompact ? "gap-2" : "gap-3"} {...viewProps} />;
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { useWindowClass } from "@/hooks/use-window-class";
import { mergeClassNames } from "@/utils/merge-class-names";

/** Buttons with `flex-1` share the row equally. Buttons with `grow` keep their text on one line and wrap instead. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { isCompact } = useWindowClass();

  return <View className={mergeClassNames("flex-row flex-wrap gap-3", isCompact && "gap-2")}>{children}</View>;
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";

/** The state of a radio option. The border around the tick keeps it visible on any colour swatch. */
export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  if (!isSelected) {
    return <View className="m-0.5 size-7 rounded-full border-2 border-outline" />;
  }
  return (
    <View className="size-8 items-center justify-center rounded-full border-2 border-card bg-primary">
      <Icon name="check" size={20} color="on-accent" />
    </View>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";

/** The tick of a chosen option. Its two colours keep it visible on any swatch. */
export function SelectionMark(): ReactNode {
  return (
    <View className="size-8 items-center justify-center rounded-full border-2 border-card bg-primary">
      <Icon name="check" size={20} color="on-accent" />
    </View>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";

export function RowDivider(): ReactNode {
  return <View className="mx-3.5 h-px bg-border" />;
}

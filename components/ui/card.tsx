import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClassNames } from "@/utils/merge-class-names";

export function Card({ className, ...viewProps }: ViewProps): ReactNode {
  return (
    <View className={mergeClassNames("rounded-card border-continuous bg-card shadow-card", className)} {...viewProps} />
  );
}

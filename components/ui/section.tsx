import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./app-text";

/** A heading above one or more cards. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <AppText role="heading" variant="label" color="muted" className="px-1">
        {title}
      </AppText>
      <View className="gap-3">{children}</View>
    </View>
  );
}

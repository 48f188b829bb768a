import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./app-text";

export function ScreenTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="muted">{subtitle}</AppText>}
    </View>
  );
}

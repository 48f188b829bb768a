import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { useTheme } from "@/store/theme";

/** A centred loading state that fills the free space. `label` is its accessible name. */
export function Spinner({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();

  return (
    <View className="grow items-center justify-center p-4">
      <ActivityIndicator accessible accessibilityLabel={label} size="large" color={colors.primary} />
    </View>
  );
}

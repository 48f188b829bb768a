import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";

/** A viewer control with an equal share of its ButtonRow. Its width does not depend on its variant's border. */
export function StackedButton(buttonProps: Omit<ComponentProps<typeof Button>, "size" | "className">): ReactNode {
  return (
    <View className="flex-1">
      <Button size="stacked" className="grow" filtersRepeatedTaps {...buttonProps} />
    </View>
  );
}

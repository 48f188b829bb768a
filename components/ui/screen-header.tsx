import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "./button";

interface ScreenHeaderProps {
  /** Defaults to returning to the previous screen. */
  onBack?: () => unknown;
  /** Buttons of size "pill". */
  children?: ReactNode;
}

export function ScreenHeader({ onBack, children }: ScreenHeaderProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-2">
      <Button label="Back" icon="arrowLeft" size="pill" className="mr-auto" onPress={onBack ?? router.back} />
      {children}
    </View>
  );
}

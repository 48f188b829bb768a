import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { useMeasuredSize } from "@/hooks/use-measured-size";

const MIN_SIDE_FOR_TEXT = 110;

/** Fills the space of a picture whose file is missing. A thumbnail shows the icon only. */
export function MissingPicture(): ReactNode {
  const { width, height, onLayout } = useMeasuredSize();

  return (
    <View className="absolute inset-0 items-center justify-center gap-1 bg-surface p-1" onLayout={onLayout}>
      <Icon name="missingPicture" size={36} color="muted" />
      {Math.min(width, height) >= MIN_SIDE_FOR_TEXT && (
        <AppText variant="detail" color="muted" className="text-center">
          Picture missing
        </AppText>
      )}
    </View>
  );
}

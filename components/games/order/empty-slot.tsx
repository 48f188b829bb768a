import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import type { TileLayout } from "@/domain/games/grid-layout";
import { mergeClassNames } from "@/utils/merge-class-names";

interface EmptySlotProps {
  number: number;
  layout: TileLayout;
  /** Whether the last Check emptied the slot. */
  isWrong: boolean;
}

export function EmptySlot({ number, layout, isWrong }: EmptySlotProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        "items-center justify-center rounded-tile border-3 border-dashed",
        isWrong ? "border-destructive bg-destructive-tint" : "border-primary bg-primary-tint",
      )}
      style={{ width: layout.tileWidth, height: layout.imageHeight + layout.captionHeight }}
    >
      <AppText variant="title" color={isWrong ? "destructive" : "primary"} maxFontSizeMultiplier={1.2}>
        {number}
      </AppText>
      {isWrong && (
        <View className="absolute top-0.5 right-0.5">
          <Icon name="close" size={20} color="destructive" />
        </View>
      )}
    </View>
  );
}

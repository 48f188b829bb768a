import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { NumberBadge } from "@/components/story/number-badge";
import { StoryImage } from "@/components/story/story-image";
import { AppText } from "@/components/ui/app-text";
import type { ItemContent } from "@/domain/story";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { useTextScale } from "@/hooks/use-text-scale";

/** At text scale 1. */
const MIN_CELL_WIDTH = 145;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;

interface ThumbnailGridProps {
  items: readonly ItemContent[];
  isNumbered: boolean;
}

export function ThumbnailGrid({ items, isNumbered }: ThumbnailGridProps): ReactNode {
  const { width, onLayout } = useMeasuredSize();
  const textScale = useTextScale() * useWindowDimensions().fontScale;
  const fittingCount = Math.floor(width / (MIN_CELL_WIDTH * textScale));
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.min(fittingCount, items.length, MAX_COLUMN_COUNT));

  return (
    <View className="-m-1.5 flex-row flex-wrap" onLayout={onLayout}>
      {items.map((item, index) => (
        // Rounding the width down keeps the last cell of a row from wrapping.
        <View key={item.id} className="gap-1 p-1.5" style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}>
          <StoryImage picture={item} className="aspect-4/3 w-full rounded-tile border border-border">
            {isNumbered && <NumberBadge number={index + 1} />}
          </StoryImage>
          {item.caption !== "" && (
            <AppText variant="detail" numberOfLines={2}>
              {item.caption}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

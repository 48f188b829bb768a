import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";
import { NumberBadge } from "@/components/story/number-badge";
import { StoryImage } from "@/components/story/story-image";
import { AppText } from "@/components/ui/app-text";
import { BasePressable, type BasePressableProps } from "@/components/ui/base-pressable";
import type { GridLayout } from "@/domain/games/grid-layout";
import type { ItemContent } from "@/domain/story";
import { TileBadge, type TileBadgeProps, type TileTone } from "./tile-badge";
import { CAPTION_LINE_COUNT, CAPTION_PADDING } from "./use-tile-metrics";

const getOutlineClassName = cva("absolute -inset-1.25 rounded-[19px] border-continuous border-4", {
  variants: {
    tone: {
      primary: "border-primary",
      correct: "border-correct",
      destructive: "border-destructive",
      warning: "border-dashed border-warning",
    },
  },
});

interface PictureTileProps extends Omit<BasePressableProps, "children" | "style"> {
  item: ItemContent;
  /** The caption is shown when `captionHeight` is above 0. */
  layout: Pick<GridLayout, "tileWidth" | "imageHeight" | "captionHeight">;
  /** 1-based. */
  number?: number;
  badge?: TileBadgeProps;
  /** Defaults to the badge's tone. */
  outlineTone?: TileTone;
}

/** A picture that the user taps in a game or an exercise. */
export function PictureTile({
  item,
  layout,
  number,
  badge,
  outlineTone,
  ...pressableProps
}: PictureTileProps): ReactNode {
  const tone = outlineTone ?? badge?.tone;

  return (
    <BasePressable testID="picture-tile" filtersRepeatedTaps style={{ width: layout.tileWidth }} {...pressableProps}>
      <View>
        {tone !== undefined && <View className={getOutlineClassName({ tone })} />}
        <StoryImage picture={item} className="rounded-tile" style={{ height: layout.imageHeight }} />
        {number !== undefined && <NumberBadge number={number} />}
        {badge !== undefined && <TileBadge {...badge} />}
      </View>
      {layout.captionHeight > 0 && (
        <View style={{ height: layout.captionHeight, paddingTop: CAPTION_PADDING }}>
          <AppText variant="detail" numberOfLines={CAPTION_LINE_COUNT} className="text-center">
            {item.caption}
          </AppText>
        </View>
      )}
    </BasePressable>
  );
}

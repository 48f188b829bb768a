import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";
import { NumberBadge } from "@/components/story/number-badge";
import { StoryImage } from "@/components/story/story-image";
import { AppText } from "@/components/ui/app-text";
import type { TileLayout } from "@/domain/games/grid-layout";
import type { ItemContent } from "@/domain/story";
import { TileBadge, type TileBadgeProps, type TileTone } from "./tile-badge";
import { CAPTION_LINE_COUNT, CAPTION_PADDING } from "./use-tile-metrics";

const getOutlineClassName = cva("absolute -inset-1 rounded-[18px] border-continuous border-4", {
  variants: {
    tone: {
      primary: "border-primary",
      correct: "border-correct",
      destructive: "border-destructive",
      warning: "border-dashed border-warning",
      neutral: "border-transparent",
    },
  },
});

/** In a narrower tile, the badges move outward to its corners. */
const MIN_WIDTH_FOR_INSET_BADGES = 130;

export interface TileContentProps {
  item: ItemContent;
  layout: TileLayout;
  /** 1-based. */
  number?: number;
  badge?: TileBadgeProps;
  /** Defaults to the badge's tone. */
  outlineTone?: TileTone;
}

export function TileContent({ item, layout, number, badge, outlineTone }: TileContentProps): ReactNode {
  const tone = outlineTone ?? badge?.tone;
  const isCompact = layout.tileWidth < MIN_WIDTH_FOR_INSET_BADGES;

  return (
    <View style={{ width: layout.tileWidth }}>
      <View>
        {tone !== undefined && <View className={getOutlineClassName({ tone })} />}
        <StoryImage picture={item} className="rounded-tile" style={{ height: layout.imageHeight }} />
        {number !== undefined && (
          <View pointerEvents="none" className={isCompact ? "absolute -inset-2.5" : "absolute inset-0"}>
            <NumberBadge number={number} />
          </View>
        )}
        {badge !== undefined && <TileBadge {...badge} isCompact={isCompact} />}
      </View>
      {layout.captionHeight > 0 && (
        <View style={{ height: layout.captionHeight, paddingTop: CAPTION_PADDING }}>
          <AppText variant="detail" numberOfLines={CAPTION_LINE_COUNT} className="text-center">
            {item.caption}
          </AppText>
        </View>
      )}
    </View>
  );
}

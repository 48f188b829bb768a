import type { ReactNode } from "react";
import { View } from "react-native";
import { CaptionText, useCaptionStyle } from "@/components/story/caption-text";
import { NumberBadge } from "@/components/story/number-badge";
import { StoryImage } from "@/components/story/story-image";
import { useFontScale } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import type { StoryItem } from "@/domain/story";
import { getOverviewRowLayout } from "@/domain/viewer/overview-layout";
import type { PlaybackFailure } from "@/hooks/viewer/use-story-viewer";
import { mergeClassNames } from "@/utils/merge-class-names";
import { FramePulse } from "./frame-pulse";
import { SoundBadge } from "./sound-badge";

/** The row's borders, padding and gap. */
const SPACING_WIDTH = 34;

interface OverviewRowProps {
  item: StoryItem;
  width: number;
  listHeight: number;
  isCurrent: boolean;
  playbackFailure: PlaybackFailure | null;
  onPress: () => void;
}

export function OverviewRow({
  item,
  width,
  listHeight,
  isCurrent,
  playbackFailure,
  onPress,
}: OverviewRowProps): ReactNode {
  const { fontSize } = useCaptionStyle("compact");
  const fontScale = useFontScale();
  const { isStacked, pictureColumnWidth, pictureSize } = getOverviewRowLayout(
    item,
    { width: width - SPACING_WIDTH, height: listHeight },
    fontSize * fontScale,
  );
  const pictureName = `Picture ${item.position + 1}`;
  const hasCaption = item.caption.trim() !== "";

  return (
    <BasePressable
      label={hasCaption ? `${pictureName}: ${item.caption}` : pictureName}
      accessibilityState={{ selected: isCurrent }}
      className={mergeClassNames(
        "items-center rounded-card border-3 border-continuous bg-card p-2 shadow-card",
        isStacked ? "gap-1" : "flex-row gap-3",
        isCurrent ? "border-primary" : "border-card",
      )}
      filtersRepeatedTaps
      onPress={onPress}
    >
      <View className="items-center" style={{ width: pictureColumnWidth }}>
        <FramePulse playbackFailure={playbackFailure} cornerRadius={14}>
          <StoryImage picture={item} fit="contain" className="rounded-tile" style={pictureSize}>
            <NumberBadge number={item.position + 1} />
            {isCurrent && <SoundBadge item={item} hasFailed={playbackFailure !== null} />}
          </StoryImage>
        </FramePulse>
      </View>
      {hasCaption && (
        <CaptionText item={item} size="compact" className={isStacked ? "self-stretch text-center" : "flex-1"} />
      )}
    </BasePressable>
  );
}

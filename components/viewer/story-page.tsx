import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { CaptionText } from "@/components/story/caption-text";
import { FramedPicture } from "@/components/story/framed-picture";
import { BasePressable } from "@/components/ui/base-pressable";
import { Button } from "@/components/ui/button";
import { hasSound, type StoryItem } from "@/domain/story";
import type { PlaybackFailure } from "@/hooks/use-story-viewer";
import { FramePulse } from "./frame-pulse";
import { PageScrollView } from "./page-scroll-view";
import { SoundBadge } from "./sound-badge";

const SIDE_MARGIN = 16;
/** The least space above the picture, and between the picture and the caption. It holds the frame's pulse. */
const MIN_GAP = 8;
/** The picture shrinks to make room for the caption, down to this share of the page. Then the page scrolls. */
const MIN_PICTURE_HEIGHT_RATIO = 0.42;

interface StoryPageProps {
  item: StoryItem;
  width: number;
  height: number;
  isCurrent: boolean;
  playbackFailure: PlaybackFailure | null;
  onPlay: () => void;
  /** Null for a story that cannot be edited. */
  onReplace: (() => Promise<void>) | null;
  onScrollingChange: (isScrolling: boolean) => void;
}

export function StoryPage(props: StoryPageProps): ReactNode {
  const { item, width, height, isCurrent, playbackFailure, onPlay, onReplace, onScrollingChange } = props;
  const [captionHeight, setCaptionHeight] = useState(0);
  const [missingUri, setMissingUri] = useState<string | null>(null);
  const freeHeight = height - captionHeight - 2 * MIN_GAP;
  const minPictureHeight = height * MIN_PICTURE_HEIGHT_RATIO;
  const pictureBounds = { width: width - 2 * SIDE_MARGIN, height: Math.max(freeHeight, minPictureHeight) };

  return (
    <PageScrollView
      isOverflowing={freeHeight < minPictureHeight}
      isCurrent={isCurrent}
      onScrollingChange={onScrollingChange}
    >
      <View className="grow" style={{ minHeight: MIN_GAP }} />
      <BasePressable
        label={`Picture ${item.position + 1}`}
        accessibilityHint={hasSound(item) ? "Plays its sound" : undefined}
        disabled={!isCurrent}
        className="self-center"
        filtersRepeatedTaps
        onPress={onPlay}
      >
        <FramePulse playbackFailure={playbackFailure} cornerRadius={26}>
          <FramedPicture picture={item} bounds={pictureBounds} onMissing={() => setMissingUri(item.imageUri)}>
            <SoundBadge item={item} hasFailed={playbackFailure !== null} />
          </FramedPicture>
        </FramePulse>
      </BasePressable>
      <View className="max-h-8 grow" style={{ minHeight: MIN_GAP }} />
      <View
        className="gap-2"
        style={{ marginHorizontal: SIDE_MARGIN }}
        onLayout={({ nativeEvent }) => setCaptionHeight(nativeEvent.layout.height)}
      >
        {missingUri === item.imageUri && onReplace !== null && (
          <Button
            label="Picture missing – replace"
            icon="replace"
            variant="tinted"
            size="pill"
            className="self-center"
            disabled={!isCurrent}
            onPress={onReplace}
          />
        )}
        {item.caption.trim() !== "" && <CaptionText item={item} className="text-center" />}
      </View>
      <View className="grow-2" />
    </PageScrollView>
  );
}

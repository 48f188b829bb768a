import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { CaptionText, useCaptionStyle } from "@/components/story/caption-text";
import { FramedPicture } from "@/components/story/framed-picture";
import { useFontScale } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Button } from "@/components/ui/button";
import { hasSound, type StoryItem } from "@/domain/story";
import { getPageLayout, PICTURE_GAP } from "@/domain/viewer/page-layout";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import type { PlaybackFailure } from "@/hooks/viewer/use-story-viewer";
import { FramePulse } from "./frame-pulse";
import { PageScrollView } from "./page-scroll-view";
import { SoundBadge } from "./sound-badge";

const SIDE_MARGIN = 16;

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
  const { height: captionHeight, isMeasured, onLayout: onCaptionLayout } = useMeasuredSize();
  const [missingUri, setMissingUri] = useState<string | null>(null);
  const lineHeight = useCaptionStyle().lineHeight * useFontScale();
  const { maxPictureHeight, scrollStep } = getPageLayout({
    pageHeight: height,
    captionHeight: isMeasured ? captionHeight : 0,
    lineHeight,
  });
  // Picture sizes S and M scale the room above one line of text, so a longer caption does not shrink them twice.
  const fullPictureHeight = Math.max(maxPictureHeight, height - lineHeight - 2 * PICTURE_GAP);
  const pictureBounds = { width: width - 2 * SIDE_MARGIN, height: fullPictureHeight };

  return (
    <PageScrollView
      scrollStep={scrollStep}
      isMeasured={isMeasured}
      isCurrent={isCurrent}
      onScrollingChange={onScrollingChange}
    >
      <View className="grow" style={{ minHeight: PICTURE_GAP }} />
      <View className="items-center justify-center" style={scrollStep !== null && { minHeight: maxPictureHeight }}>
        <BasePressable
          label={`Picture ${item.position + 1}`}
          accessibilityHint={hasSound(item) ? "Plays its sound" : undefined}
          disabled={!isCurrent}
          filtersRepeatedTaps
          onPress={onPlay}
        >
          <FramePulse playbackFailure={playbackFailure} cornerRadius={26}>
            <FramedPicture
              picture={item}
              bounds={pictureBounds}
              maxHeight={maxPictureHeight}
              onMissing={() => setMissingUri(item.imageUri)}
            >
              <SoundBadge item={item} hasFailed={playbackFailure !== null} />
            </FramedPicture>
          </FramePulse>
        </BasePressable>
      </View>
      <View className="max-h-8 grow" style={{ minHeight: PICTURE_GAP }} />
      <View className="gap-2" style={{ marginHorizontal: SIDE_MARGIN }} onLayout={onCaptionLayout}>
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

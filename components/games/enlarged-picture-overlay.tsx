import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { CaptionText } from "@/components/story/caption-text";
import { FramedPicture } from "@/components/story/framed-picture";
import { BasePressable } from "@/components/ui/base-pressable";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { Screen } from "@/components/ui/screen";
import { getPictureName } from "@/domain/games/picture-name";
import type { ItemContent } from "@/domain/story";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { useShowsGameCaptions } from "@/hooks/games/use-shows-game-captions";
import { SCREEN_MARGIN } from "./tile-scroll-view";

/** The share of the height that a picture above a caption may take. */
const CAPTIONED_HEIGHT_FRACTION = 0.7;

interface EnlargedPictureOverlayProps {
  /** In the game's shuffled order. */
  items: readonly ItemContent[];
  initialIndex: number;
  onPlay: (item: ItemContent) => void;
  onClose: () => void;
}

/** Shows a game's pictures one at a time, large and uncropped. */
export function EnlargedPictureOverlay({
  items,
  initialIndex,
  onPlay,
  onClose,
}: EnlargedPictureOverlayProps): ReactNode {
  const [index, setIndex] = useState(initialIndex);
  const { width, height, onLayout } = useMeasuredSize();
  const showsCaptions = useShowsGameCaptions(items);
  const item = items[index];
  const pictureName = getPictureName(item, index);
  const bounds = {
    width: width - 2 * SCREEN_MARGIN,
    height: showsCaptions ? height * CAPTIONED_HEIGHT_FRACTION : height,
  };
  useHardwareBack(onClose);
  useAnnouncement(pictureName);

  return (
    <View role="dialog" aria-modal aria-label="Large picture" onAccessibilityEscape={onClose} className="flex-1">
      <Screen
        footer={
          <>
            <DoubleTapGuard actionId="next" guardsOnMount>
              <Button
                label="Another picture"
                icon="arrowRight"
                size="medium"
                filtersRepeatedTaps
                onPress={() => setIndex((index + 1) % items.length)}
              />
            </DoubleTapGuard>
            <Button label="Close" icon="close" variant="primary" size="main" filtersRepeatedTaps onPress={onClose} />
          </>
        }
      >
        <ScrollView
          contentContainerClassName="grow justify-center px-4"
          alwaysBounceVertical={false}
          onLayout={onLayout}
        >
          <BasePressable label={pictureName} filtersRepeatedTaps onPress={() => onPlay(item)} className="gap-3">
            <FramedPicture picture={item} bounds={bounds} />
            {showsCaptions && <CaptionText item={item} size="compact" className="text-center" />}
          </BasePressable>
        </ScrollView>
      </Screen>
    </View>
  );
}

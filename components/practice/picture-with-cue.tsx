import type { ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import { SCREEN_MARGIN } from "@/components/games/tile-scroll-view";
import { FramedPicture } from "@/components/story/framed-picture";
import { BasePressable } from "@/components/ui/base-pressable";
import type { StoryItem } from "@/domain/story";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { mergeClassNames } from "@/utils/merge-class-names";
import { useCueHeight } from "./use-cue-size";

const VERTICAL_MARGINS = 24;
const MIN_PICTURE_HEIGHT_RATIO = 0.5;
/** A picture that is shorter than this share of the height is centred in it. */
const PICTURE_AREA_HEIGHT_RATIO = 0.58;

interface PictureWithCueProps {
  item: StoryItem;
  /** The height that `children` need in addition to the caption's. */
  extraHeight?: number;
  scrollViewRef?: Ref<ScrollView>;
  /** Whether a tap on the picture calls `onPlayCue`. */
  canPlayCue: boolean;
  onPlayCue: () => void;
  children: ReactNode;
}

/** A picture above a scrolling cue. Room for the caption is kept from the start, so a hint never moves the picture. */
export function PictureWithCue({
  item,
  extraHeight = 0,
  scrollViewRef,
  canPlayCue,
  onPlayCue,
  children,
}: PictureWithCueProps): ReactNode {
  const { width, height, isMeasured, onLayout } = useMeasuredSize();
  const freeHeight = height - VERTICAL_MARGINS - useCueHeight(item.caption, width) - extraHeight;
  const bounds = { width: width - 2 * SCREEN_MARGIN, height: Math.max(freeHeight, height * MIN_PICTURE_HEIGHT_RATIO) };

  return (
    <View className={mergeClassNames("flex-1 gap-2 pt-1", !isMeasured && "opacity-0")} onLayout={onLayout}>
      <BasePressable
        label={`Picture ${item.position + 1}`}
        disabled={!canPlayCue}
        filtersRepeatedTaps
        onPress={onPlayCue}
        className="justify-center"
        style={{ minHeight: Math.min(bounds.height, height * PICTURE_AREA_HEIGHT_RATIO) }}
      >
        <FramedPicture picture={item} bounds={bounds} />
      </BasePressable>
      <ScrollView
        key={item.id}
        ref={scrollViewRef}
        tabIndex={0}
        className="flex-1"
        contentContainerClassName="grow gap-1 px-4"
        alwaysBounceVertical={false}
        persistentScrollbar
      >
        {children}
      </ScrollView>
    </View>
  );
}

import type { ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import { FramedPicture } from "@/components/story/framed-picture";
import type { StoryItem } from "@/domain/story";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { mergeClassNames } from "@/utils/merge-class-names";
import { useCueHeight } from "./use-cue-size";

const HORIZONTAL_MARGINS = 32;
const VERTICAL_MARGINS = 24;
const MIN_PICTURE_HEIGHT_RATIO = 0.5;
/** A picture that is shorter than this share of the height is centred in it. */
const PICTURE_AREA_HEIGHT_RATIO = 0.58;

interface PictureWithCueProps {
  item: StoryItem;
  /** The height that `children` need in addition to the caption's. */
  extraHeight?: number;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A picture above a scrolling cue. Room for the caption is kept from the start, so a hint never moves the picture. */
export function PictureWithCue({ item, extraHeight = 0, scrollViewRef, children }: PictureWithCueProps): ReactNode {
  const { width, height, isMeasured, onLayout } = useMeasuredSize();
  const freeHeight = height - VERTICAL_MARGINS - useCueHeight(item.caption, width) - extraHeight;
  const bounds = { width: width - HORIZONTAL_MARGINS, height: Math.max(freeHeight, height * MIN_PICTURE_HEIGHT_RATIO) };

  return (
    <View className={mergeClassNames("flex-1 gap-2 pt-1", !isMeasured && "opacity-0")} onLayout={onLayout}>
      <View
        accessible
        role="img"
        className="justify-center"
        style={{ minHeight: Math.min(bounds.height, height * PICTURE_AREA_HEIGHT_RATIO) }}
        aria-label={`Picture ${item.position + 1}`}
      >
        <FramedPicture picture={item} bounds={bounds} />
      </View>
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

import type { ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import { useCaptionStyle } from "@/components/story/caption-text";
import { FramedPicture } from "@/components/story/framed-picture";
import type { StoryItem } from "@/domain/story";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { mergeClassNames } from "@/utils/merge-class-names";
import { useCueSize } from "./use-cue-size";

const HORIZONTAL_MARGINS = 32;
const VERTICAL_MARGINS = 24;
const MIN_PICTURE_HEIGHT_RATIO = 0.5;
/** The mean width of a character in multiples of the font size, including the space lost to line breaks. */
const CHARACTER_WIDTH_EM = 0.6;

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
  const { fontSize, lineHeight } = useCaptionStyle(useCueSize(item.caption));
  const contentWidth = width - HORIZONTAL_MARGINS;
  const captionLineCount = Math.ceil((item.caption.length * fontSize * CHARACTER_WIDTH_EM) / contentWidth);
  const freeHeight = height - VERTICAL_MARGINS - captionLineCount * lineHeight - extraHeight;
  const bounds = { width: contentWidth, height: Math.max(freeHeight, height * MIN_PICTURE_HEIGHT_RATIO) };

  return (
    <View className={mergeClassNames("flex-1 gap-1 pt-1", !isMeasured && "opacity-0")} onLayout={onLayout}>
      <View accessible role="img" aria-label={`Picture ${item.position + 1}`}>
        <FramedPicture picture={item} bounds={bounds} />
      </View>
      <ScrollView
        key={item.id}
        ref={scrollViewRef}
        tabIndex={0}
        className="flex-1"
        contentContainerClassName="grow gap-2 px-4 pt-2"
        alwaysBounceVertical={false}
        persistentScrollbar
      >
        {children}
      </ScrollView>
    </View>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";
import { CaptionText } from "@/components/story/caption-text";
import { FramedPicture } from "@/components/story/framed-picture";
import { Card } from "@/components/ui/card";
import { useWindowClass } from "@/hooks/use-window-class";
import { useStory } from "@/store/stories";
import { mergeClassNames } from "@/utils/merge-class-names";

const SAMPLE_STORY_ID = "cake";
const SAMPLE_CAPTION = { caption: "Bake the cake.", targetWord: "cake" };
const PICTURE_BOUNDS = {
  narrow: { width: 100, height: 84 },
  phone: { width: 136, height: 126 },
  tablet: { width: 264, height: 200 },
};

/** A built-in picture and its caption, drawn by the viewer's own components on the chosen background. */
export function PreviewCard(): ReactNode {
  const { isNarrow, hasSideColumn, isTablet } = useWindowClass();
  const picture = useStory(SAMPLE_STORY_ID)?.items.find((item) => item.targetWord === SAMPLE_CAPTION.targetWord);
  const phoneBounds = isNarrow ? PICTURE_BOUNDS.narrow : PICTURE_BOUNDS.phone;
  const bounds = isTablet ? PICTURE_BOUNDS.tablet : phoneBounds;

  return (
    <Card
      accessible
      role="img"
      aria-label={`Preview: ${SAMPLE_CAPTION.caption}`}
      className={mergeClassNames(
        "items-center gap-x-1 border-2 border-border bg-background px-2 py-1.5",
        !hasSideColumn && "flex-row",
      )}
    >
      {picture !== undefined && (
        <View className="justify-center" style={bounds}>
          <FramedPicture picture={picture} bounds={bounds} />
        </View>
      )}
      <CaptionText item={SAMPLE_CAPTION} className={mergeClassNames("text-center", !hasSideColumn && "flex-1")} />
    </Card>
  );
}

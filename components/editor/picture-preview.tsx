import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { NumberBadge } from "@/components/story/number-badge";
import { StoryImage } from "@/components/story/story-image";
import { getItemIndex } from "@/domain/draft";
import { fitSize } from "@/domain/image";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { useWindowClass } from "@/hooks/use-window-class";
import { useDraft, useDraftItem, useDraftPicture } from "@/store/draft";
import { ReplaceMissingButton } from "./replace-missing-button";

/** Leaves room for the number on a panorama. */
const MIN_IMAGE_SIDE = 48;
const PLACEHOLDER_SIZE = { width: 200, height: 140 };

/** Returns the fraction of the window's height that the picture may take, so that Record stays in view. */
function useHeightFraction(): number {
  const { hasSideColumn, isNarrow, isTablet } = useWindowClass();
  if (hasSideColumn) {
    return 0.52;
  }
  if (isTablet) {
    return 0.34;
  }
  return isNarrow ? 0.2 : 0.26;
}

/** `tools` are buttons to show in a column beside the picture. */
export function PicturePreview({ itemId, tools }: { itemId: string; tools?: ReactNode }): ReactNode {
  const picture = useDraftPicture(itemId);
  const imageWidth = useDraftItem(itemId, (item) => item.imageWidth);
  const imageHeight = useDraftItem(itemId, (item) => item.imageHeight);
  const number = useDraft((draft) => getItemIndex(draft, itemId) + 1);
  const itemCount = useDraft((draft) => draft.items.length);
  const [missingImageUri, setMissingImageUri] = useState<string | null>(null);
  const { width: maxWidth, onLayout } = useMeasuredSize();
  const maxHeight = useWindowDimensions().height * useHeightFraction();
  const isImageMissing = missingImageUri === picture.imageUri;
  const { width, height } = isImageMissing
    ? PLACEHOLDER_SIZE
    : fitSize({ width: imageWidth, height: imageHeight }, { width: maxWidth, height: maxHeight });

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1" onLayout={onLayout}>
          <StoryImage
            accessible
            role="img"
            aria-label={`Picture ${number} of ${itemCount}`}
            picture={picture}
            fit="contain"
            className="max-w-full self-center rounded-card"
            style={{
              width: Math.max(width, MIN_IMAGE_SIDE),
              height: Math.max(height, MIN_IMAGE_SIDE),
            }}
            onMissing={() => setMissingImageUri(picture.imageUri)}
          >
            <NumberBadge number={number} />
          </StoryImage>
        </View>
        {tools !== undefined && <View className="gap-2">{tools}</View>}
      </View>
      {isImageMissing && <ReplaceMissingButton itemId={itemId} />}
    </View>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { NumberBadge } from "@/components/story/number-badge";
import { StoryImage } from "@/components/story/story-image";
import { AppText } from "@/components/ui/app-text";
import { BasePressable } from "@/components/ui/base-pressable";
import { Icon } from "@/components/ui/icon";
import { useWindowClass } from "@/hooks/use-window-class";
import { useDraftItem, useDraftPicture } from "@/store/draft";
import { mergeClassNames } from "@/utils/merge-class-names";
import { RecordingStatus } from "./recording-status";

interface PictureSummaryProps {
  itemId: string;
  number: number;
  onImageMissing: (imageUri: string) => void;
}

/** The thumbnail, caption and recording of a row. It opens the picture editor. */
export function PictureSummary({ itemId, number, onImageMissing }: PictureSummaryProps): ReactNode {
  const picture = useDraftPicture(itemId);
  const caption = useDraftItem(itemId, (item) => item.caption.trim());
  const hasRecording = useDraftItem(itemId, (item) => item.audioUri !== null);
  const { isNarrow } = useWindowClass();
  const captionLabel = caption || "No caption";

  return (
    <BasePressable
      label={`Edit picture ${number}`}
      accessibilityHint={`${captionLabel}, ${hasRecording ? "with a recording" : "no recording"}`}
      className="flex-row items-center"
      onPress={() => router.push({ pathname: "/editor/picture/[itemId]", params: { itemId } })}
    >
      <StoryImage
        picture={picture}
        className={mergeClassNames("h-20 rounded-tile", isNarrow ? "w-20" : "w-26")}
        onMissing={() => onImageMissing(picture.imageUri)}
      >
        <NumberBadge number={number} />
      </StoryImage>
      <View className="flex-1 gap-0.5 pl-3">
        <AppText variant="label" color={caption === "" ? "muted" : "foreground"} numberOfLines={2}>
          {captionLabel}
        </AppText>
        <RecordingStatus itemId={itemId} />
      </View>
      <Icon name="chevronRight" />
    </BasePressable>
  );
}

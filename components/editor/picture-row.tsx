import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { useWindowClass } from "@/hooks/use-window-class";
import { useDraftItem } from "@/store/draft";
import { mergeClassNames } from "@/utils/merge-class-names";
import { PictureRowActions } from "./picture-row-actions";
import { PictureSummary } from "./picture-summary";
import { ReplaceMissingButton } from "./replace-missing-button";

interface PictureRowProps {
  itemId: string;
  /** 1-based. */
  number: number;
  isLast: boolean;
  missingImageUris: readonly string[];
  onImageMissing: (imageUri: string) => void;
}

export function PictureRow({ itemId, number, isLast, missingImageUris, onImageMissing }: PictureRowProps): ReactNode {
  const isImageMissing = useDraftItem(itemId, (item) => missingImageUris.includes(item.imageUri));
  const { isTablet } = useWindowClass();

  return (
    <Card className="gap-2 p-2.5" testID="picture-row">
      <View className={mergeClassNames("gap-2", isTablet && "flex-row items-center gap-3")}>
        <View className={mergeClassNames(isTablet && "flex-1")}>
          <PictureSummary itemId={itemId} number={number} onImageMissing={onImageMissing} />
        </View>
        <View className={mergeClassNames(isTablet && "w-2/5")}>
          <PictureRowActions itemId={itemId} number={number} isLast={isLast} />
        </View>
      </View>
      {isImageMissing && <ReplaceMissingButton itemId={itemId} />}
    </Card>
  );
}

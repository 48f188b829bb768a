import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { AppText } from "@/components/ui/app-text";
import { useMissingImages } from "@/hooks/editor/use-missing-images";
import { useDraftItemIds } from "@/store/draft";
import { formatCount } from "@/utils/format-count";
import { MissingPictureNotice } from "./missing-picture-notice";
import { PictureRow } from "./picture-row";
import { RecordAllButton } from "./record-all-button";

const ROW_TRANSITION = LinearTransition.duration(200);

export function PictureList(): ReactNode {
  const itemIds = useDraftItemIds();
  const { missingImageUris, reportMissingImage } = useMissingImages();

  return (
    <View className="gap-3">
      <MissingPictureNotice missingImageUris={missingImageUris} />
      <View className="-mb-1 flex-row flex-wrap items-center gap-2">
        <AppText role="heading" variant="label" color="muted" className="grow-[100] px-1">
          {formatCount(itemIds.length, "picture")}
        </AppText>
        <RecordAllButton />
      </View>
      {itemIds.map((itemId, index) => (
        <Animated.View key={itemId} layout={ROW_TRANSITION}>
          <PictureRow
            itemId={itemId}
            number={index + 1}
            isLast={index === itemIds.length - 1}
            missingImageUris={missingImageUris}
            onImageMissing={reportMissingImage}
          />
        </Animated.View>
      ))}
    </View>
  );
}

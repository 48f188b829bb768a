import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { ItemContent } from "@/domain/story";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { RevealedCaption } from "./revealed-caption";
import { useCueHeight } from "./use-cue-size";

/** Takes its space while it is hidden too, so revealing it never moves the pictures. */
export function ListenCaption({ item, isRevealed }: { item: ItemContent; isRevealed: boolean }): ReactNode {
  const { width, onLayout } = useMeasuredSize();
  const height = useCueHeight(item.caption, width);

  return (
    <View style={{ height, maxHeight: "35%" }} onLayout={onLayout}>
      {isRevealed && (
        <ScrollView tabIndex={0} contentContainerClassName="px-4" alwaysBounceVertical={false} persistentScrollbar>
          <RevealedCaption item={item} />
        </ScrollView>
      )}
    </View>
  );
}

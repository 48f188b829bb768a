import type { ReactNode } from "react";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { PictureTile } from "@/components/games/picture-tile";
import { RIGHT_BADGE } from "@/components/games/result-badges";
import type { TileLayout } from "@/domain/games/grid-layout";
import { getPictureName } from "@/domain/games/picture-name";
import type { ItemContent } from "@/domain/story";

const ELIMINATED_OPACITY = 0.12;

interface ListenChoiceProps {
  item: ItemContent;
  index: number;
  layout: TileLayout;
  isCorrect: boolean;
  isEliminated: boolean;
  onPress: () => void;
}

/** An eliminated picture fades out and keeps its space, so the others stay where the user saw them. */
export function ListenChoice({ item, index, layout, isCorrect, isEliminated, onPress }: ListenChoiceProps): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isEliminated ? ELIMINATED_OPACITY : 1) }));
  const name = getPictureName(item, index);

  return (
    <Animated.View style={fadeStyle}>
      <PictureTile
        item={item}
        layout={layout}
        label={isCorrect ? `${RIGHT_BADGE.label}: ${name}` : name}
        badge={isCorrect ? RIGHT_BADGE : undefined}
        disabled={isEliminated}
        onPress={onPress}
      />
    </Animated.View>
  );
}

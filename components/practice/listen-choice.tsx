import type { ReactNode } from "react";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { PictureTile } from "@/components/games/picture-tile";
import type { GridLayout } from "@/domain/games/grid-layout";
import type { StoryItem } from "@/domain/story";

const ELIMINATED_OPACITY = 0.12;
const CORRECT_BADGE = { icon: "check", label: "Right", tone: "correct" } as const;

interface ListenChoiceProps {
  item: StoryItem;
  index: number;
  layout: GridLayout;
  isCorrect: boolean;
  isEliminated: boolean;
  onPress: () => void;
}

/** An eliminated picture fades out and keeps its space, so the others stay where the user saw them. */
export function ListenChoice({ item, index, layout, isCorrect, isEliminated, onPress }: ListenChoiceProps): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isEliminated ? ELIMINATED_OPACITY : 1) }));
  const name = item.caption || `Picture ${index + 1}`;

  return (
    <Animated.View style={fadeStyle}>
      <PictureTile
        item={item}
        layout={layout}
        label={isCorrect ? `${CORRECT_BADGE.label}: ${name}` : name}
        badge={isCorrect ? CORRECT_BADGE : undefined}
        disabled={isEliminated}
        onPress={onPress}
      />
    </Animated.View>
  );
}

import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import type { ItemContent } from "@/domain/story";
import { useShowsGameCaptions } from "@/hooks/games/use-shows-game-captions";
import { ActivityScreen } from "./activity-screen";
import { StorySequenceGrid } from "./story-sequence-grid";

interface StudyScreenProps {
  items: readonly ItemContent[];
  onReady: () => void;
}

/** "See the story first": the round's pictures in their order, for as long as the user likes. */
export function StudyScreen({ items, onReady }: StudyScreenProps): ReactNode {
  const showsCaptions = useShowsGameCaptions(items);

  return (
    <ActivityScreen
      instruction="Look and remember"
      footer={
        <Button label="I am ready" icon="play" variant="primary" size="main" filtersRepeatedTaps onPress={onReady} />
      }
    >
      <StorySequenceGrid items={items} showsCaptions={showsCaptions} />
    </ActivityScreen>
  );
}

import type { ReactNode } from "react";
import { Text } from "react-native";
import { ActivityScreen } from "@/components/games/activity-screen";
import type { GameProps } from "@/components/games/game-session";
import { SuccessScreen } from "@/components/games/success-screen";
import { BOLD_FONT_FAMILY } from "@/components/ui/fonts";
import type { ItemContent } from "@/domain/story";
import { useIntruderStore } from "@/hooks/games/use-intruder-store";
import { useShowsGameCaptions } from "@/hooks/games/use-shows-game-captions";
import { useObservableSelector } from "@/store/use-observable";
import { formatCount } from "@/utils/format-count";
import { IntruderBoard } from "./intruder-board";
import { IntruderFooter } from "./intruder-footer";

interface IntruderRoundScreenProps extends GameProps {
  intruders: readonly ItemContent[];
}

export function IntruderRoundScreen({
  story,
  roundItems,
  intruders,
  onPlayAgain,
}: IntruderRoundScreenProps): ReactNode {
  const store = useIntruderStore(story.id, roundItems, intruders);
  const isSolved = useObservableSelector(store.round, (round) => round.phase === "solved");
  const showsCaptions = useShowsGameCaptions(roundItems);

  if (isSolved) {
    const message = intruders.length === 1 ? "You found the intruder." : "You found both intruders.";
    return <SuccessScreen message={message} storyId={story.id} items={roundItems} onPlayAgain={onPlayAgain} />;
  }
  return (
    <ActivityScreen
      instruction="Which does not belong?"
      spokenInstruction={`${story.title}. Which does not belong? Find ${formatCount(intruders.length, "picture")}.`}
      detail={
        <>
          {story.title} · Find&nbsp;<Text style={{ fontFamily: BOLD_FONT_FAMILY }}>{intruders.length}</Text>
        </>
      }
      footer={<IntruderFooter store={store} />}
    >
      <IntruderBoard store={store} showsCaptions={showsCaptions} />
    </ActivityScreen>
  );
}

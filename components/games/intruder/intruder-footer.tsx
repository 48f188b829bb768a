import type { ReactNode } from "react";
import { HelpButtons } from "@/components/games/help-buttons";
import { StepPrompt } from "@/components/games/step-prompt";
import { useEnlargedPicture } from "@/components/games/use-enlarged-picture";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { hasMarkedTile } from "@/domain/games/intruder-round";
import { getIntruderPrompt } from "@/domain/games/intruder-text";
import type { IntruderStore } from "@/hooks/games/use-intruder-store";
import { useObservableSelector } from "@/store/use-observable";

export function IntruderFooter({ store }: { store: IntruderStore }): ReactNode {
  const showsResults = useObservableSelector(store.round, (round) => round.phase === "checked");
  const canCheck = useObservableSelector(store.round, hasMarkedTile);
  const prompt = useObservableSelector(store.round, getIntruderPrompt);
  const showEnlargedPicture = useEnlargedPicture();
  const mainActionType = showsResults ? "retry" : "check";

  function enlargeLastTappedPicture(): Promise<void> {
    const { tiles, lastToggledItem } = store.round.getValue();
    const items = tiles.map((tile) => tile.item);
    return showEnlargedPicture(items, lastToggledItem);
  }

  return (
    <>
      <StepPrompt text={prompt} />
      <HelpButtons onHint={() => store.dispatch({ type: "hint" })} onEnlarge={enlargeLastTappedPicture} />
      <DoubleTapGuard actionId={mainActionType}>
        <Button
          label={showsResults ? "Try again" : "Check"}
          icon={showsResults ? "repeat" : "check"}
          variant="primary"
          size="main"
          disabled={!showsResults && !canCheck}
          filtersRepeatedTaps
          onPress={() => store.dispatch({ type: mainActionType })}
        />
      </DoubleTapGuard>
    </>
  );
}

import type { ReactNode } from "react";
import { HelpButtons } from "@/components/games/help-buttons";
import { useEnlargedPicture } from "@/components/games/use-enlarged-picture";
import { Button } from "@/components/ui/button";
import { areAllSlotsFilled } from "@/domain/games/order-round";
import type { OrderStore } from "@/hooks/games/use-order-store";
import { useObservableSelector } from "@/store/use-observable";

export function OrderFooter({ store }: { store: OrderStore }): ReactNode {
  const canCheck = useObservableSelector(store.round, areAllSlotsFilled);
  const showEnlargedPicture = useEnlargedPicture();

  function enlargeSelectedPicture(): Promise<void> {
    const { shuffledItems, selectedItem } = store.round.getValue();
    return showEnlargedPicture(shuffledItems, selectedItem);
  }

  return (
    <>
      <HelpButtons onHint={() => store.dispatch({ type: "hint" })} onEnlarge={enlargeSelectedPicture} />
      <Button
        label="Check"
        icon="check"
        variant="primary"
        size="main"
        disabled={!canCheck}
        filtersRepeatedTaps
        onPress={() => store.dispatch({ type: "check" })}
      />
    </>
  );
}

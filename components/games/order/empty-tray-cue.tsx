import type { ReactNode } from "react";
import { View } from "react-native";
import { IconChip } from "@/components/ui/icon-chip";
import { areAllSlotsFilled } from "@/domain/games/order-round";
import type { OrderStore } from "@/hooks/games/use-order-store";
import { useWindowClass } from "@/hooks/use-window-class";
import { useObservableSelector } from "@/store/use-observable";

/** Covers the emptied tray with an arrow towards Check, for a user who cannot read the prompt. */
export function EmptyTrayCue({ store }: { store: OrderStore }): ReactNode {
  const isTrayEmpty = useObservableSelector(store.round, areAllSlotsFilled);
  const { hasSideColumn } = useWindowClass();

  return (
    isTrayEmpty && (
      <View className="absolute inset-0 items-center justify-center rounded-card bg-card">
        <IconChip icon={hasSideColumn ? "arrowLeft" : "arrowDown"} />
      </View>
    )
  );
}

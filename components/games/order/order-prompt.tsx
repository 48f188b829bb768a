import type { ReactNode } from "react";
import { AppText } from "@/components/ui/app-text";
import { getOrderAnnouncement, getOrderPrompt } from "@/domain/games/order-text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { OrderStore } from "@/hooks/games/use-order-store";
import { useObservableSelector } from "@/store/use-observable";

/** Says what to do next. It stays on one line, so that a longer prompt never moves the pictures. */
export function OrderPrompt({ store }: { store: OrderStore }): ReactNode {
  const prompt = useObservableSelector(store.round, getOrderPrompt);
  useAnnouncement(useObservableSelector(store.round, getOrderAnnouncement));

  return (
    <AppText color="muted" numberOfLines={1} adjustsFontSizeToFit>
      {prompt}
    </AppText>
  );
}

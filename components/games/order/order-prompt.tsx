import type { ReactNode } from "react";
import { StepPrompt } from "@/components/games/step-prompt";
import { getOrderAnnouncement, getOrderPrompt } from "@/domain/games/order-text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { OrderStore } from "@/hooks/games/use-order-store";
import { useObservableSelector } from "@/store/use-observable";

export function OrderPrompt({ store }: { store: OrderStore }): ReactNode {
  const prompt = useObservableSelector(store.round, getOrderPrompt);
  useAnnouncement(useObservableSelector(store.round, getOrderAnnouncement));

  return <StepPrompt text={prompt} />;
}

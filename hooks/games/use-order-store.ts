import {
  countOrderOutcomes,
  createOrderRound,
  type OrderAction,
  type OrderRound,
  reduceOrderRound,
} from "@/domain/games/order-round";
import type { ItemContent } from "@/domain/story";
import { type GameStore, useGameStore } from "./use-game-store";

export type OrderStore = GameStore<OrderRound, OrderAction>;

export function useOrderStore(storyId: string, roundItems: readonly ItemContent[]): OrderStore {
  return useGameStore({
    activityId: "order",
    storyId,
    createRound: () => createOrderRound(roundItems, Math.random),
    reduceRound: reduceOrderRound,
    countOutcomes: countOrderOutcomes,
  });
}

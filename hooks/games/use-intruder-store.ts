import {
  countIntruderOutcomes,
  createIntruderRound,
  type IntruderAction,
  type IntruderRound,
  reduceIntruderRound,
} from "@/domain/games/intruder-round";
import type { ItemContent } from "@/domain/story";
import { type GameStore, useGameStore } from "./use-game-store";

export type IntruderStore = GameStore<IntruderRound, IntruderAction>;

export function useIntruderStore(
  storyId: string,
  roundItems: readonly ItemContent[],
  intruders: readonly ItemContent[],
): IntruderStore {
  return useGameStore({
    activityId: "intruder",
    storyId,
    createRound: () => createIntruderRound(roundItems, intruders, Math.random),
    reduceRound: reduceIntruderRound,
    countOutcomes: countIntruderOutcomes,
  });
}

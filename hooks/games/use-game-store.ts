import { useState } from "react";
import type { ActivityId } from "@/domain/games/activity";
import type { OutcomeCounts } from "@/domain/history";
import { usePlatform } from "@/store/services";
import { createObservable, type Observable } from "@/utils/observable";
import { useHistoryRecorder } from "./use-history-recorder";

const HAPTIC_ACTION_TYPES = ["place", "hint", "check"];

/** Each tile selects its own part of `round`, so that a move re-renders only the tiles that it changes. */
export interface GameStore<Round, Action> {
  round: Observable<Round>;
  dispatch(action: Action): void;
}

interface GameDefinition<Round, Action> {
  activityId: ActivityId;
  storyId: string;
  createRound(): Round;
  reduceRound(round: Round, action: Action): Round;
  /** Returns the totals of the round so far. No action decreases them. */
  countOutcomes(round: Round): OutcomeCounts;
}

/** Holds one round for the lifetime of the caller, and runs each action's side effects: haptics and history. */
export function useGameStore<Round, Action extends { type: string }>({
  activityId,
  storyId,
  createRound,
  reduceRound,
  countOutcomes,
}: GameDefinition<Round, Action>): GameStore<Round, Action> {
  const { haptics } = usePlatform();
  const recordOutcomes = useHistoryRecorder(activityId, storyId);
  const [round] = useState(() => createObservable(createRound()));

  function dispatch(action: Action): void {
    const previousRound = round.getValue();
    const nextRound = reduceRound(previousRound, action);
    if (nextRound === previousRound) {
      return;
    }
    round.setValue(nextRound);
    if (HAPTIC_ACTION_TYPES.includes(action.type)) {
      haptics.playLightImpact();
    }
    // Recording the difference after each action also counts a round that is left unfinished.
    const previousCounts = countOutcomes(previousRound);
    const nextCounts = countOutcomes(nextRound);
    recordOutcomes({
      aloneCount: nextCounts.aloneCount - previousCounts.aloneCount,
      helpedCount: nextCounts.helpedCount - previousCounts.helpedCount,
    });
  }

  return { round, dispatch };
}

import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import type { EligibilityRule } from "@/domain/games/activity";
import { DEFAULT_GAME_OPTIONS } from "@/domain/games/game-options";
import { GameOptionsCard } from "./game-options-card";
import { StoryChoiceScreen } from "./story-choice-screen";

interface GameStoryChoiceProps {
  gameId: "order" | "intruder";
  eligibilityRule: EligibilityRule;
}

export function GameStoryChoice({ gameId, eligibilityRule }: GameStoryChoiceProps): ReactNode {
  const [options, setOptions] = useState(DEFAULT_GAME_OPTIONS);

  return (
    <StoryChoiceScreen
      activityId={gameId}
      eligibilityRule={eligibilityRule}
      onChoose={(story) =>
        router.push({ pathname: `/games/${gameId}/[storyId]`, params: { storyId: story.id, ...options } })
      }
    >
      <GameOptionsCard options={options} onChange={setOptions} />
    </StoryChoiceScreen>
  );
}

import { type ComponentType, type ReactNode, useState } from "react";
import { type GameOptions, selectRoundItems } from "@/domain/games/game-options";
import type { ItemContent } from "@/domain/story";
import type { RoundProps } from "./activity-story-loader";
import { StudyScreen } from "./study-screen";

export interface GameProps extends RoundProps {
  /** The story's items that this round uses, in their order. */
  roundItems: readonly ItemContent[];
}

interface GameSessionProps extends RoundProps {
  options: GameOptions;
  Game: ComponentType<GameProps>;
}

/** Applies the options that both games share to one round: its length, and the study step before it. */
export function GameSession({ story, options, Game, onPlayAgain }: GameSessionProps): ReactNode {
  const [roundItems] = useState(() => selectRoundItems(story.items, options.roundLength, Math.random));
  const [step, setStep] = useState(options.firstStep);

  if (step === "study") {
    return <StudyScreen items={roundItems} onReady={() => setStep("play")} />;
  }
  return <Game story={story} roundItems={roundItems} onPlayAgain={onPlayAgain} />;
}

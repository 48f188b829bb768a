import { type ComponentType, type ReactNode, useState } from "react";
import { type GameOptions, selectRoundItems } from "@/domain/games/game-options";
import type { ItemContent, Story } from "@/domain/story";
import { StudyScreen } from "./study-screen";

export interface GameProps {
  story: Story;
  /** The story's items that this round uses, in their order. */
  roundItems: readonly ItemContent[];
  onPlayAgain: () => void;
}

interface GameSessionProps {
  story: Story;
  options: GameOptions;
  /** Plays one round. It is mounted anew for each. */
  Game: ComponentType<GameProps>;
}

interface SessionState {
  roundIndex: number;
  roundItems: readonly ItemContent[];
  step: GameOptions["firstStep"];
}

function createSessionState(story: Story, options: GameOptions, roundIndex: number): SessionState {
  const roundItems = selectRoundItems(story.items, options.roundLength, Math.random);
  return { roundIndex, roundItems, step: options.firstStep };
}

/** Applies the options that both games share to each round: its length, and the study step before it. */
export function GameSession({ story, options, Game }: GameSessionProps): ReactNode {
  const [session, setSession] = useState(() => createSessionState(story, options, 0));
  const { roundIndex, roundItems, step } = session;

  if (step === "study") {
    return <StudyScreen items={roundItems} onReady={() => setSession({ ...session, step: "play" })} />;
  }
  return (
    <Game
      key={roundIndex}
      story={story}
      roundItems={roundItems}
      onPlayAgain={() => setSession(createSessionState(story, options, roundIndex + 1))}
    />
  );
}

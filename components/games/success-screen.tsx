import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { ItemContent } from "@/domain/story";
import { useWindowClass } from "@/hooks/use-window-class";
import { StorySequenceGrid } from "./story-sequence-grid";
import { SuccessMessage } from "./success-message";

interface SuccessScreenProps {
  /** One short sentence below "Well done". */
  message: string;
  storyId: string;
  /** The round's pictures, in the story's order. */
  items: readonly ItemContent[];
  onPlayAgain: () => void;
}

export function SuccessScreen({ message, storyId, items, onPlayAgain }: SuccessScreenProps): ReactNode {
  const { isNarrow, hasSideColumn } = useWindowClass();
  const buttonClassName = isNarrow || hasSideColumn ? "grow" : "min-w-[48%] grow";

  return (
    <Screen
      header={
        <>
          <ScreenHeader />
          <SuccessMessage message={message} />
        </>
      }
      footer={
        <>
          <DoubleTapGuard actionId="playAgain" guardsOnMount>
            <Button
              label="Play again"
              icon="repeat"
              variant="primary"
              size="main"
              filtersRepeatedTaps
              onPress={onPlayAgain}
            />
          </DoubleTapGuard>
          <DoubleTapGuard actionId="leave" guardsOnMount>
            <ButtonRow>
              <Button
                label="View story"
                icon="story"
                className={buttonClassName}
                onPress={() => router.push({ pathname: "/story/[storyId]", params: { storyId } })}
              />
              <Button label="Home" icon="home" className={buttonClassName} onPress={() => router.dismissTo("/")} />
            </ButtonRow>
          </DoubleTapGuard>
        </>
      }
    >
      <StorySequenceGrid items={items} />
    </Screen>
  );
}

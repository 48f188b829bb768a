import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { usePlayback } from "@/hooks/use-playback";
import { AnswerButton } from "./answer-button";
import { ControlColumn } from "./control-column";
import { ListenerCard } from "./listener-card";

/** Half of the row, or a whole row when a large font needs it. */
const HALF_ROW_CLASS_NAME = "min-h-16 min-w-[48%] grow px-2";

interface TalkPanelProps {
  isCardShown: boolean;
  onToggleCard: () => void;
  onClose: () => void;
}

/** Spoken answers and a card for the listener. It replaces the paging controls, so the picture stays visible. */
export function TalkPanel({ isCardShown, onToggleCard, onClose }: TalkPanelProps): ReactNode {
  const { speakText } = usePlayback();

  useHardwareBack(onClose);
  useAnnouncement(isCardShown ? "My card" : "Answers");

  function startSpeech(text: string): void {
    void speakText(text);
  }

  return (
    <ControlColumn collapsable={false} onAccessibilityEscape={onClose}>
      {isCardShown ? (
        <ListenerCard onSpeak={startSpeech} />
      ) : (
        <>
          <ButtonRow>
            <AnswerButton text="Yes" icon="thumbUp" tone="correct" onSpeak={startSpeech} />
            <AnswerButton text="No" icon="thumbDown" tone="destructive" onSpeak={startSpeech} />
          </ButtonRow>
          <ButtonRow>
            <AnswerButton text="Not sure" icon="help" onSpeak={startSpeech} />
            <AnswerButton text="Please wait" icon="wait" onSpeak={startSpeech} />
            <AnswerButton text="Say it again" icon="repeat" onSpeak={startSpeech} />
          </ButtonRow>
        </>
      )}
      <ButtonRow>
        <Button
          label={isCardShown ? "Answers" : "My card"}
          icon={isCardShown ? "talk" : "card"}
          variant="tinted"
          size="medium"
          className={HALF_ROW_CLASS_NAME}
          filtersRepeatedTaps
          onPress={onToggleCard}
        />
        <Button
          label="Close"
          icon="close"
          variant="tinted"
          size="medium"
          className={HALF_ROW_CLASS_NAME}
          filtersRepeatedTaps
          onPress={onClose}
        />
      </ButtonRow>
    </ControlColumn>
  );
}

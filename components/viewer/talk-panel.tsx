import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { usePlayback } from "@/hooks/use-playback";
import { AnswerButton } from "./answer-button";
import { ListenerCard } from "./listener-card";

/** Spoken answers and a card for the listener. It replaces the paging controls, so the picture stays visible. */
export function TalkPanel({ onClose }: { onClose: () => void }): ReactNode {
  const { speakText } = usePlayback();
  const [isCardShown, setIsCardShown] = useState(false);

  useHardwareBack(onClose);
  useAnnouncement(isCardShown ? "My card" : "Answers");

  function startSpeech(text: string): void {
    void speakText(text);
  }

  return (
    <>
      {isCardShown ? (
        <ListenerCard onSpeak={startSpeech} />
      ) : (
        <>
          <ButtonRow>
            <AnswerButton text="Yes" icon="thumbUp" tone="correct" onSpeak={startSpeech} />
            <AnswerButton text="No" icon="thumbDown" tone="destructive" onSpeak={startSpeech} />
          </ButtonRow>
          {/* This row appears under the finger that pressed Talk. */}
          <DoubleTapGuard actionId="answers" guardsOnMount>
            <ButtonRow>
              <AnswerButton text="Not sure" icon="help" onSpeak={startSpeech} />
              <AnswerButton text="Please wait" icon="wait" onSpeak={startSpeech} />
              <AnswerButton text="Say it again" icon="repeat" onSpeak={startSpeech} />
            </ButtonRow>
          </DoubleTapGuard>
        </>
      )}
      <ButtonRow>
        <Button
          label={isCardShown ? "Answers" : "My card"}
          icon={isCardShown ? "talk" : "card"}
          variant="tinted"
          className="flex-1"
          filtersRepeatedTaps
          onPress={() => setIsCardShown(!isCardShown)}
        />
        <Button label="Close" icon="close" variant="tinted" className="flex-1" filtersRepeatedTaps onPress={onClose} />
      </ButtonRow>
    </>
  );
}

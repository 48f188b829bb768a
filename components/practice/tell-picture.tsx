import { type ReactNode, useEffect, useRef } from "react";
import { type ScrollView, View } from "react-native";
import type { TellCue, TellQuestion } from "@/domain/practice/tell-exercise";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { PictureWithCue } from "./picture-with-cue";
import { RevealedCaption } from "./revealed-caption";
import { SentencePrompts } from "./sentence-prompts";

interface TellPictureProps {
  question: TellQuestion;
  cue: TellCue;
  isRecording: boolean;
}

/** The picture to tell, with its cue and the sentence prompts. */
export function TellPicture({ question: { item, targetWord }, cue, isRecording }: TellPictureProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { height: promptsHeight, isMeasured, onLayout } = useMeasuredSize();
  const shownWord = cue === "word" ? targetWord : null;
  useAnnouncement(shownWord);

  // On a small screen, the user may have scrolled past the cue to reach the prompts.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [cue]);

  return (
    <PictureWithCue item={item} extraHeight={isMeasured ? promptsHeight : 0} scrollViewRef={scrollViewRef}>
      <View className="grow justify-center">
        {cue === "sentence" && item.caption !== "" && <RevealedCaption item={item} />}
        {shownWord !== null && <RevealedCaption item={{ caption: shownWord, targetWord }} />}
      </View>
      <View onLayout={onLayout}>
        <SentencePrompts disabled={isRecording} />
      </View>
    </PictureWithCue>
  );
}

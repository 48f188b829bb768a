import { type ReactNode, useEffect, useRef } from "react";
import { type ScrollView, View } from "react-native";
import { hasCaption } from "@/domain/games/picture-name";
import type { TellCue, TellQuestion } from "@/domain/practice/tell-exercise";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { PictureWithCue } from "./picture-with-cue";
import { SentencePrompts } from "./sentence-prompts";
import { SpeakableCaption } from "./speakable-caption";

interface TellPictureProps {
  question: TellQuestion;
  cue: TellCue;
  isRecording: boolean;
  onPlayCue: () => void;
}

/** The picture to tell, with its cue and the sentence prompts. */
export function TellPicture({
  question: { item, targetWord },
  cue,
  isRecording,
  onPlayCue,
}: TellPictureProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { height: promptsHeight, isMeasured, onLayout } = useMeasuredSize();
  const shownWord = cue === "word" ? targetWord : null;
  useAnnouncement(shownWord);

  // On a small screen, the user may have scrolled past the cue to reach the prompts.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [cue]);

  return (
    <PictureWithCue
      item={item}
      extraHeight={isMeasured ? promptsHeight : 0}
      scrollViewRef={scrollViewRef}
      canPlayCue={cue !== "picture" && !isRecording}
      onPlayCue={onPlayCue}
    >
      <View className="grow justify-center">
        {cue !== "picture" && hasCaption(item) && (
          <SpeakableCaption
            item={{ caption: shownWord ?? item.caption, targetWord }}
            disabled={isRecording}
            onPress={onPlayCue}
          />
        )}
      </View>
      <View onLayout={onLayout}>
        <SentencePrompts disabled={isRecording} />
      </View>
    </PictureWithCue>
  );
}

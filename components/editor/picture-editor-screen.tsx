import { type ReactNode, useRef } from "react";
import { type ScrollView, View } from "react-native";
import { ButtonRow } from "@/components/ui/button-row";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { useBlockedWrite } from "@/hooks/editor/use-blocked-write";
import { useFieldScroll } from "@/hooks/editor/use-field-scroll";
import { useItemRecording } from "@/hooks/editor/use-item-recording";
import { useToolPosition } from "@/hooks/editor/use-tool-position";
import { useWindowClass } from "@/hooks/use-window-class";
import { CaptionField } from "./caption-field";
import { EditorScrollView } from "./editor-scroll-view";
import { IntruderCard } from "./intruder-card";
import { PictureEditorFooter } from "./picture-editor-footer";
import { PicturePreview } from "./picture-preview";
import { PictureTools } from "./picture-tools";
import { TargetWordCard } from "./target-word-card";
import { VoiceSection } from "./voice-section";

interface PictureEditorScreenProps {
  itemId: string;
  /** Each picture starts recording when it appears. */
  isRecordingAll: boolean;
}

export function PictureEditorScreen({ itemId, isRecordingAll }: PictureEditorScreenProps): ReactNode {
  const recording = useItemRecording(itemId, isRecordingAll);
  const scrollViewRef = useRef<ScrollView>(null);
  const { onScrollViewLayout, fieldEvents } = useFieldScroll(scrollViewRef);
  const { hasSideColumn } = useWindowClass();
  const toolPosition = useToolPosition();
  // The side column cannot hold both the preview and the notice of a blocked write.
  const hasSidePreview = useBlockedWrite() === null && hasSideColumn;
  const preview = <PicturePreview itemId={itemId} />;
  const voiceSection = <VoiceSection itemId={itemId} recording={recording} />;

  return (
    <Screen
      header={
        <>
          <ScreenHeader>
            {toolPosition === "header" && <PictureTools itemId={itemId} buttonClassName="px-3" />}
          </ScreenHeader>
          {hasSidePreview && <View className="grow justify-center px-4">{preview}</View>}
        </>
      }
      footer={<PictureEditorFooter itemId={itemId} isRecordingAll={isRecordingAll} />}
    >
      <EditorScrollView key={itemId} ref={scrollViewRef} onLayout={onScrollViewLayout}>
        {toolPosition === "header" && preview}
        {toolPosition === "besidePreview" && (
          <PicturePreview itemId={itemId} tools={<PictureTools itemId={itemId} />} />
        )}
        {/* A recording that starts by itself must be in view without scrolling. */}
        {isRecordingAll && voiceSection}
        {toolPosition === "ownRow" && (
          <ButtonRow>
            <PictureTools itemId={itemId} buttonClassName="grow" />
          </ButtonRow>
        )}
        <CaptionField itemId={itemId} events={fieldEvents} />
        {!isRecordingAll && voiceSection}
        <Section title="Games">
          <TargetWordCard itemId={itemId} />
          <IntruderCard itemId={itemId} />
        </Section>
      </EditorScrollView>
    </Screen>
  );
}

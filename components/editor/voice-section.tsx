import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { RecordingMeter } from "@/components/recording/recording-meter";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { PermissionNotice } from "@/components/ui/permission-notice";
import { Section } from "@/components/ui/section";
import type { ItemRecording } from "@/hooks/editor/use-item-recording";
import { useBlockedWrite } from "@/hooks/editor/use-blocked-write";
import { useDraftItem } from "@/store/draft";
import { DeleteRecordingButton } from "./delete-recording-button";
import { PlayRecordingButton } from "./play-recording-button";
import { RecordingStatus } from "./recording-status";

export function VoiceSection({ itemId, recording }: { itemId: string; recording: ItemRecording }): ReactNode {
  const { isRecording, isMicrophoneDenied, startRecording, stopRecording } = recording;
  const audioUri = useDraftItem(itemId, (item) => item.audioUri);
  // A retry of the blocked recording would overwrite a newer one.
  const isWriteBlocked = useBlockedWrite() !== null;
  // The second tap of a double tap on Stop would land on Record, and replace what was just said.
  const [wasStopPressed, setWasStopPressed] = useState(false);

  function handleStop(): void {
    setWasStopPressed(true);
    stopRecording();
  }

  return (
    <Section title="Voice">
      {isMicrophoneDenied && (
        <PermissionNotice
          icon="microphoneOff"
          title="The microphone is not allowed"
          message="To record, allow it in the phone's settings. Captions still work."
        />
      )}
      {isRecording ? (
        <Card className="px-3.5 pt-1 pb-3.5">
          <View className="min-h-13 justify-center">
            <RecordingMeter />
          </View>
          <Button label="Stop" icon="stop" variant="destructive" onPress={handleStop} />
        </Card>
      ) : (
        <Card className="px-3.5 pt-1 pb-3.5">
          <View className="min-h-13 flex-row flex-wrap content-center items-center justify-between">
            <RecordingStatus itemId={itemId} />
            {audioUri !== null && <DeleteRecordingButton itemId={itemId} />}
          </View>
          <DoubleTapGuard actionId="record" guardsOnMount={wasStopPressed}>
            <ButtonRow>
              {audioUri !== null && <PlayRecordingButton audioUri={audioUri} />}
              <Button
                label="Record"
                accessibilityHint={audioUri === null ? undefined : "Replaces this recording"}
                icon="microphone"
                variant={audioUri === null ? "tinted" : "subtle"}
                className="grow"
                disabled={isMicrophoneDenied || isWriteBlocked}
                onPress={startRecording}
              />
            </ButtonRow>
          </DoubleTapGuard>
        </Card>
      )}
    </Section>
  );
}

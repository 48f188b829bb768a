import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { useDraftItem } from "@/store/draft";
import { formatDuration } from "@/utils/format-duration";

/** A recording of under a second would read as "0:00". */
const MIN_SHOWN_DURATION_MS = 1000;

export function RecordingStatus({ itemId }: { itemId: string }): ReactNode {
  const hasRecording = useDraftItem(itemId, (item) => item.audioUri !== null);
  const durationMs = useDraftItem(itemId, (item) => item.audioDurationMs);
  // An imported recording can lack a duration.
  const recordingLabel = durationMs === null ? "Recorded" : formatDuration(Math.max(durationMs, MIN_SHOWN_DURATION_MS));

  return (
    <View className="flex-row items-center gap-1">
      <Icon name={hasRecording ? "microphone" : "microphoneOff"} size={20} color={hasRecording ? "primary" : "muted"} />
      <AppText variant="detail" color="muted" className="shrink">
        {hasRecording ? recordingLabel : "No recording"}
      </AppText>
    </View>
  );
}

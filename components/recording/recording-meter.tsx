import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { MAX_RECORDING_DURATION_MS } from "@/domain/story";
import { useServices } from "@/store/services";
import { useObservable } from "@/store/use-observable";
import { formatDuration } from "@/utils/format-duration";

/** Each bar's height at full level, as a fraction of the tallest. */
const BAR_WEIGHTS = [0.35, 0.65, 1, 0.55, 0.9, 0.5, 0.8, 0.4];
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

/** The level and timer of the running recording. It is the only component that a meter update re-renders. */
export function RecordingMeter(): ReactNode {
  const { durationMs, level } = useObservable(useServices().recordingService.meter);

  return (
    <View className="min-h-8 flex-row flex-wrap items-center gap-x-1.5">
      <View className="size-2.5 rounded-full bg-destructive" />
      <AppText variant="label" color="destructive">
        Recording
      </AppText>
      <View className="h-8 flex-1 flex-row items-center gap-0.75 overflow-hidden pl-1">
        {BAR_WEIGHTS.map((weight, index) => (
          <View
            key={index}
            className="w-1 rounded-full bg-destructive"
            style={{ height: Math.max(MIN_BAR_HEIGHT, level * weight * MAX_BAR_HEIGHT) }}
          />
        ))}
      </View>
      <AppText variant="label" className="tabular-nums">
        {formatDuration(durationMs)}
      </AppText>
      <AppText variant="detail" color="muted">{`/ ${formatDuration(MAX_RECORDING_DURATION_MS)}`}</AppText>
    </View>
  );
}

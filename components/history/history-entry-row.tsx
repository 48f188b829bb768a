import type { ReactNode } from "react";
import { View } from "react-native";
import { ACTIVITIES } from "@/components/games/activities";
import { AppText } from "@/components/ui/app-text";
import { IconChip } from "@/components/ui/icon-chip";
import { type HistoryEntry, isSelfReported } from "@/domain/history";
import { useWindowClass } from "@/hooks/use-window-class";
import { OutcomeCount } from "./outcome-count";

export function HistoryEntryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { activityId, aloneCount, helpedCount } = entry;
  const { title, icon, tone } = ACTIVITIES[activityId];
  const { isNarrow } = useWindowClass();

  return (
    <View accessible testID="history-entry" className="flex-row items-center gap-3 border-t border-border py-2.5">
      {!isNarrow && <IconChip icon={icon} tone={tone} size="small" />}
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="label">{title}</AppText>
          {isSelfReported(entry) && (
            <AppText variant="detail" color="muted">
              Self-reported
            </AppText>
          )}
        </View>
        <View className="h-2 flex-row gap-0.5">
          {aloneCount > 0 && <View className="rounded-full bg-correct" style={{ flexGrow: aloneCount }} />}
          {helpedCount > 0 && (
            <View className="rounded-full border border-warning bg-warning-tint" style={{ flexGrow: helpedCount }} />
          )}
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <OutcomeCount count={aloneCount} label="alone" icon="checkCircle" tone="correct" />
          <OutcomeCount count={helpedCount} label="with help" icon="hint" tone="warning" />
        </View>
      </View>
    </View>
  );
}

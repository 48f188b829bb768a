import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./app-text";
import { Card } from "./card";
import { IconChip } from "./icon-chip";
import type { IconName } from "./icon-glyphs";

interface ProgressCardProps {
  icon: IconName;
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressCard({ icon, label, completedCount, totalCount }: ProgressCardProps): ReactNode {
  const percentage = totalCount === 0 ? 0 : (100 * completedCount) / totalCount;

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      className="flex-row items-center gap-3 p-3.5"
    >
      <IconChip icon={icon} size="small" />
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <AppText variant="label">{label}</AppText>
          <AppText variant="detail" color="muted">{`${completedCount} of ${totalCount}`}</AppText>
        </View>
        <View className="h-2 overflow-hidden rounded-full bg-surface">
          <View className="h-2 rounded-full bg-primary" style={{ width: `${percentage}%` }} />
        </View>
      </View>
    </Card>
  );
}

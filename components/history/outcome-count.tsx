import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-glyphs";

interface OutcomeCountProps {
  count: number;
  label: string;
  icon: IconName;
  tone: "correct" | "warning";
}

/** A count of 0 is muted, so that the counts that matter stand out. */
export function OutcomeCount({ count, label, icon, tone }: OutcomeCountProps): ReactNode {
  const color = count === 0 ? "muted" : tone;

  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={18} color={color} />
      <AppText variant={count === 0 ? "detail" : "label"} color={color}>{`${count} ${label}`}</AppText>
    </View>
  );
}

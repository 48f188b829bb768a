import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./app-text";
import { BasePressable } from "./base-pressable";
import { Icon } from "./icon";
import { type ChipTone, IconChip } from "./icon-chip";
import type { IconName } from "./icon-glyphs";

interface LinkRowProps {
  label: string;
  description?: string;
  icon: IconName;
  tone?: ChipTone;
  chipSize?: "small" | "large";
  onPress: () => unknown;
}

/** A row of a Card that opens another screen. */
export function LinkRow({ label, description, icon, tone, chipSize = "small", onPress }: LinkRowProps): ReactNode {
  return (
    <BasePressable
      label={label}
      accessibilityHint={description}
      onPress={onPress}
      className="flex-row items-center gap-3 p-3.5"
    >
      <IconChip icon={icon} tone={tone} size={chipSize} />
      <View className="flex-1">
        <AppText variant={chipSize === "large" ? "subheading" : "label"}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="detail" color="muted">
            {description}
          </AppText>
        )}
      </View>
      <Icon name="chevronRight" />
    </BasePressable>
  );
}

import type { ReactNode } from "react";
import { BasePressable } from "./base-pressable";
import { Icon } from "./icon";
import { type ChipTone, IconChip } from "./icon-chip";
import type { IconName } from "./icon-glyphs";
import { RowText } from "./row-text";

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
      <RowText label={label} description={description} labelVariant={chipSize === "large" ? "subheading" : "label"} />
      <Icon name="chevronRight" />
    </BasePressable>
  );
}

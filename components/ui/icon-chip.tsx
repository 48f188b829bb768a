import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import type { IconName } from "./icon-glyphs";

const getChipClassName = cva("items-center justify-center border-continuous", {
  variants: {
    tone: {
      primary: "bg-primary-tint",
      correct: "bg-correct-tint",
      destructive: "bg-destructive-tint",
      warning: "bg-warning-tint",
      purple: "bg-purple-tint",
      teal: "bg-teal-tint",
      pink: "bg-pink-tint",
    },
    size: { small: "size-11 rounded-xl", large: "size-15 rounded-2xl" },
  },
});

export type ChipTone = NonNullable<VariantProps<typeof getChipClassName>["tone"]>;

interface IconChipProps {
  icon: IconName;
  tone?: ChipTone;
  size?: "small" | "large";
}

export function IconChip({ icon, tone = "primary", size = "large" }: IconChipProps): ReactNode {
  return (
    <View className={getChipClassName({ tone, size })}>
      <Icon name={icon} color={tone} size={size === "large" ? 32 : 24} />
    </View>
  );
}
